import { getNameKey } from "@laurel/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { deleteCompetition } from "@/api/generated/sdk.gen";
import type { Competition } from "@/api/generated/types.gen";
import { useApiForm } from "@/api/useApiForm";
import { useExitCompetition } from "@/features/competitions/useExitCompetition";
import { formatCount } from "@/format/numbers";
import { spacing } from "@/theme";
import { bindTextField } from "@/ui/bindTextField";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

type DeleteSheetProps = { competition: Competition; onClose: () => void };

export function DeleteSheet({ competition, onClose }: DeleteSheetProps): ReactElement {
  const players = formatCount(competition.playerCount, "player");
  const matches = formatCount(competition.matchCount, "match", "matches");
  return (
    <Sheet
      title="Delete this competition?"
      message={`Its ${players} and ${matches} are deleted for everyone. This can’t be undone.`}
      onClose={onClose}
    >
      <DeleteForm competition={competition} onClose={onClose} />
    </Sheet>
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
      <View style={styles.buttons}>
        <Button
          label="Delete for everyone"
          variant="danger"
          isDisabled={!isCompetitionName(form.values.name)}
          isLoading={form.isSubmitting}
          requiresConnection
          onPress={submit}
        />
        <Button label="Keep it" variant="text" isDisabled={form.isSubmitting} onPress={onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
