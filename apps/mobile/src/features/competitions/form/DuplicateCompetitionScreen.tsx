import { LIMITS, type SystemName } from "@laurel/core";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { duplicateCompetitionMutation } from "@/api/generated/@tanstack/react-query.gen";
import type { Competition } from "@/api/generated/types.gen";
import { useApiForm } from "@/api/useApiForm";
import { formatCount } from "@/format/numbers";
import { bindTextField } from "@/ui/bindTextField";
import { Header } from "@/ui/Header";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { Section } from "@/ui/Section";
import { Switch } from "@/ui/Switch";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { showSuccessToast } from "@/ui/Toast";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { CompetitionGate } from "../CompetitionGate";
import { FormFooter } from "./FormFooter";
import { FormSkeleton } from "./FormSkeleton";
import { duplicateFormSchema, toParamTexts, type DuplicateFormValues } from "./formValues";
import { RatingSystemFields } from "./RatingSystemFields";
import { suggestDuplicateName } from "./suggestDuplicateName";
import { useStoreCompetition } from "./useStoreCompetition";

export function DuplicateCompetitionScreen(): ReactElement {
  const header = <Header navigation="close" title="Duplicate competition" />;
  return (
    <CompetitionGate header={header} skeleton={<FormSkeleton />}>
      {(competition) => <DuplicateForm header={header} original={competition} />}
    </CompetitionGate>
  );
}

function getInitialValues(original: Competition): DuplicateFormValues {
  const system = original.system === "glicko2" ? "elo" : "glicko2";
  return {
    name: suggestDuplicateName(original.name, system),
    system,
    params: toParamTexts(original.params),
    includeMatches: original.matchCount > 0,
    inviteMembers: false,
  };
}

type DuplicateFormProps = { header: ReactElement; original: Competition };

function DuplicateForm({ header, original }: DuplicateFormProps): ReactElement {
  // A retry sends the same id, so it cannot create a second copy.
  const [id] = useState(() => randomUUID());
  const storeCompetition = useStoreCompetition();
  const duplication = useMutation({
    ...duplicateCompetitionMutation(),
    onSuccess: storeCompetition,
  });
  const apiForm = useApiForm({
    initialValues: getInitialValues(original),
    schema: duplicateFormSchema,
    onSubmit: async (settings) => {
      await duplication.mutateAsync(
        { path: { competitionId: original.id }, body: { ...settings, id } },
        { onSuccess: openCopy },
      );
    },
  });
  const { form } = apiForm;
  const { values } = form;
  const leaveGuard = useLeaveGuard(form.dirty);

  function openCopy(): void {
    leaveGuard.allowLeave();
    showSuccessToast("Competition duplicated");
    router.dismissTo("/");
    router.push(`/competitions/${id}/leaderboard`);
  }

  function changeSystem(system: SystemName): void {
    const isNameSuggested = values.name === suggestDuplicateName(original.name, values.system);
    const name = isNameSuggested ? suggestDuplicateName(original.name, system) : values.name;
    void form.setValues({ ...values, system, name });
  }

  return (
    <Screen header={header} footer={<FormFooter label="Duplicate" apiForm={apiForm} />}>
      <ScrollContent>
        <Text color="textMuted">
          The copy gets the same players and settings, with you as its owner. The original stays as
          it is.
        </Text>
        <TextField
          label="Name"
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={LIMITS.competitionNameLength}
          hasCounter
          {...bindTextField(form, "name")}
        />
        <RatingSystemFields form={form} mode={original.mode} onChangeSystem={changeSystem} />
        <Section label="Bring along">
          {original.matchCount > 0 && (
            <Switch
              label="Match history"
              description={`${formatCount(original.matchCount, "match", "matches")}, rated afresh under the new system.`}
              value={values.includeMatches}
              onChange={(value) => void form.setFieldValue("includeMatches", value)}
            />
          )}
          <Switch
            label="Invite the members"
            description="Everyone with an account is invited to their own player."
            value={values.inviteMembers}
            onChange={(value) => void form.setFieldValue("inviteMembers", value)}
          />
        </Section>
      </ScrollContent>
      {leaveGuard.sheet}
    </Screen>
  );
}
