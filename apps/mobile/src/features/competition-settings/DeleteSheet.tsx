import { getNameKey } from "@laurel/core";
import type { ReactElement } from "react";
import { z } from "zod";
import { deleteCompetition } from "@/api/generated/sdk.gen";
import type { Competition } from "@/api/generated/types.gen";
import { useApiForm } from "@/api/useApiForm";
import { useExitCompetition } from "@/features/competitions/useExitCompetition";
import { bindTextField } from "@/ui/bindTextField";
import { FormSheet, FormSheetButtons } from "@/ui/FormSheet";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

type DeleteSheetProps = { competition: Competition; onClose: () => void };

export function DeleteSheet({ competition, onClose }: DeleteSheetProps): ReactElement {
  return (
    <FormSheet
      title="Delete this competition?"
      message="Its players, matches and ratings are deleted for everyone. This can’t be undone."
      onClose={onClose}
    >
      <DeleteForm competition={competition} onClose={onClose} />
    </FormSheet>
  );
}

function DeleteForm({ competition, onClose }: DeleteSheetProps): ReactElement {
  const exitCompetition = useExitCompetition(competition.id);
  const isCompetitionName = (text: string) => getNameKey(text) === getNameKey(competition.name);
  const { form, submit, submitError } = useApiForm({
    initialValues: { name: "" },
    schema: z.object({ name: z.string().refine(isCompetitionName, "That isn’t its name") }),
    onSubmit: () => exitCompetition(deleteCompetition, `${competition.name} was deleted`),
  });

  return (
    <>
      <Text>
        To confirm, type{" "}
        <Text variant="bodyStrong" color="negative">
          {competition.name}
        </Text>
      </Text>
      <TextField
        label="Competition name"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        {...bindTextField(form, "name")}
      />
      <SubmitErrorNotice error={submitError} onRetry={submit} />
      <FormSheetButtons
        form={form}
        submitButton={{
          label: "Delete",
          variant: "danger",
          isDisabled: !isCompetitionName(form.values.name),
          onPress: submit,
        }}
        cancelLabel="Keep it"
        onCancel={onClose}
      />
    </>
  );
}
