import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { updateCompetitionMutation } from "@/api/generated/@tanstack/react-query.gen";
import type { Competition } from "@/api/generated/types.gen";
import { Header } from "@/ui/Header";
import { showSuccessToast } from "@/ui/Toast";
import { CompetitionGate } from "../CompetitionGate";
import { CompetitionForm } from "./CompetitionForm";
import { FormSkeleton } from "./FormSkeleton";
import { toParamTexts } from "./formValues";
import { LockedRatingSystem } from "./LockedRatingSystem";
import { useStoreCompetition } from "./useStoreCompetition";

const TITLE = "Edit competition";

export function EditCompetitionScreen(): ReactElement {
  return (
    <CompetitionGate
      header={<Header navigation="close" title={TITLE} />}
      skeleton={<FormSkeleton />}
    >
      {(competition) => <EditForm competition={competition} />}
    </CompetitionGate>
  );
}

function EditForm({ competition }: { competition: Competition }): ReactElement {
  const { id, locked } = competition;
  const storeCompetition = useStoreCompetition();
  const update = useMutation({ ...updateCompetitionMutation(), onSuccess: storeCompetition });

  return (
    <CompetitionForm
      title={TITLE}
      submitLabel="Save"
      initialValues={{
        name: competition.name,
        description: competition.description ?? "",
        system: competition.system,
        params: toParamTexts(competition.params),
        mode: competition.mode,
        reportingPolicy: competition.reportingPolicy,
      }}
      lockedRatingSystem={
        locked ? (
          <LockedRatingSystem
            config={competition}
            onDuplicate={() => router.replace(`/competitions/${id}/duplicate`)}
          />
        ) : undefined
      }
      save={({ system, params, ...settings }, callbacks) =>
        update.mutateAsync(
          {
            path: { competitionId: id },
            body: locked ? settings : { ...settings, system, params },
          },
          callbacks,
        )
      }
      onSaved={() => {
        showSuccessToast("Changes saved");
        router.dismissTo(`/competitions/${id}/leaderboard`);
      }}
    />
  );
}
