import { LIMITS } from "@laurel/core";
import type { FormikErrors } from "formik";
import type { ReactElement } from "react";
import { useApiForm } from "@/api/useApiForm";
import { bindTextField } from "@/ui/bindTextField";
import { FieldError } from "@/ui/FieldError";
import { Header } from "@/ui/Header";
import { RadioList } from "@/ui/RadioList";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { Section } from "@/ui/Section";
import { TextField } from "@/ui/TextField";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { FormFooter } from "./FormFooter";
import {
  competitionFormSchema,
  type CompetitionFormOutput,
  type CompetitionFormValues,
} from "./formValues";
import { MODE_OPTIONS, REPORTING_POLICY_OPTIONS } from "./options";
import { RatingSystemFields } from "./RatingSystemFields";

type CompetitionFormProps = {
  title: string;
  submitLabel: string;
  initialValues: CompetitionFormValues;
  /** Replaces the rating system's fields when those cannot be changed. */
  lockedRatingSystem?: ReactElement;
  /** Passes `callbacks` to mutateAsync, which skips them if the user has left meanwhile. */
  save: (output: CompetitionFormOutput, callbacks: { onSuccess: () => void }) => Promise<unknown>;
  onSaved: () => void;
};

/** The server refuses `params` as a whole when a result locked them after the form opened. */
function getParamsError({ params }: FormikErrors<CompetitionFormValues>): string | undefined {
  return typeof params === "string" ? params : undefined;
}

export function CompetitionForm({
  title,
  submitLabel,
  initialValues,
  lockedRatingSystem,
  save,
  onSaved,
}: CompetitionFormProps): ReactElement {
  const apiForm = useApiForm({
    initialValues,
    schema: competitionFormSchema,
    onSubmit: async (output) => {
      await save(output, {
        onSuccess: () => {
          leaveGuard.allowLeave();
          onSaved();
        },
      });
    },
  });
  const { form } = apiForm;
  const leaveGuard = useLeaveGuard(form.dirty);

  return (
    <Screen
      header={<Header navigation="close" title={title} />}
      footer={<FormFooter label={submitLabel} apiForm={apiForm} />}
    >
      <ScrollContent>
        <TextField
          label="Name"
          placeholder="Office Table Tennis"
          autoFocus={initialValues.name === ""}
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={LIMITS.competitionNameLength}
          hasCounter
          {...bindTextField(form, "name")}
        />
        <TextField
          label="Description"
          placeholder="Optional, such as house rules"
          multiline
          maxLength={LIMITS.descriptionLength}
          hasCounter={form.values.description !== ""}
          {...bindTextField(form, "description")}
        />
        {lockedRatingSystem ?? (
          <RatingSystemFields
            form={form}
            mode={form.values.mode}
            onChangeSystem={(system) => void form.setFieldValue("system", system)}
          />
        )}
        <FieldError message={form.errors.system ?? getParamsError(form.errors)} />
        <Section label="Who plays">
          <RadioList
            label="Who plays"
            options={MODE_OPTIONS}
            value={form.values.mode}
            onChange={(mode) => void form.setFieldValue("mode", mode)}
          />
          <FieldError message={form.errors.mode} />
        </Section>
        <Section label="Who enters results">
          <RadioList
            label="Who enters results"
            options={REPORTING_POLICY_OPTIONS}
            value={form.values.reportingPolicy}
            onChange={(policy) => void form.setFieldValue("reportingPolicy", policy)}
          />
        </Section>
      </ScrollContent>
      {leaveGuard.sheet}
    </Screen>
  );
}
