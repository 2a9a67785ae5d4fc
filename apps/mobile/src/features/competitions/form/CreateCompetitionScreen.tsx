import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { createCompetitionMutation } from "@/api/generated/@tanstack/react-query.gen";
import { CompetitionForm } from "./CompetitionForm";
import { toParamTexts, type CompetitionFormValues } from "./formValues";
import { useStoreCompetition } from "./useStoreCompetition";

const INITIAL_VALUES: CompetitionFormValues = {
  name: "",
  description: "",
  system: "elo",
  params: toParamTexts({}),
  mode: "individual",
  reportingPolicy: "open",
};

export function CreateCompetitionScreen(): ReactElement {
  // A retry sends the same id, so it cannot create a second competition.
  const [id] = useState(() => randomUUID());
  const storeCompetition = useStoreCompetition();
  const creation = useMutation({ ...createCompetitionMutation(), onSuccess: storeCompetition });

  return (
    <CompetitionForm
      title="New competition"
      submitLabel="Create competition"
      initialValues={INITIAL_VALUES}
      save={(settings, callbacks) => creation.mutateAsync({ body: { ...settings, id } }, callbacks)}
      onSaved={() => router.replace(`/competitions/${id}/leaderboard`)}
    />
  );
}
