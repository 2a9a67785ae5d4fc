import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { updateCompetitionMutation } from "@/api/generated/@tanstack/react-query.gen";
import type { Competition } from "@/api/generated/types.gen";
import { Header } from "@/ui/Header";
import { showSuccessToast } from "@/ui/Toast";
import { CompetitionGate } from "../CompetitionGate";
import { CompetitionForm } from "./CompetitionForm";
import { FormSkeleton } from "./FormSkeleton";
import { toParamTexts } from "./formValues";
import { getCompetitionChanges } from "./getCompetitionChanges";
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
  // The form keeps the values it opened with, while a refetch may replace `competition`.
  const [original] = useState(competition);
  const storeCompetition = useStoreCompetition();
  const update = useMutation({ ...updateCompetitionMutation(), onSuccess: storeCompetition });

  return (
    <CompetitionForm
      title={TITLE}
      submitLabel="Save"
      initialValues={{
        name: original.name,
        description: original.description ?? "",
        system: original.system,
        params: toParamTexts(original.params),
        mode: original.mode,
        reportingPolicy: original.reportingPolicy,
      }}
      lockedRatingSystem={
        locked ? (
          <LockedRatingSystem
            config={competition}
            onDuplicate={() => router.replace(`/competitions/${id}/duplicate`)}
          />
        ) : undefined
      }
      save={(edited, callbacks) => {
        const changes = getCompetitionChanges(original, edited);
        const { system, params, ...unlockedChanges } = changes;
        const body = locked ? unlockedChanges : changes;
        return update.mutateAsync({ path: { competitionId: id }, body }, callbacks);
      }}
      onSaved={() => {
        showSuccessToast("Changes saved");
        router.dismissTo(`/competitions/${id}/leaderboard`);
      }}
    />
  );
}
