import { LIMITS } from "@laurel/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { useApiForm } from "@/api/useApiForm";
import { spacing } from "@/theme";
import { bindTextField } from "@/ui/bindTextField";
import { Button } from "@/ui/Button";
import { useReportDirty } from "@/ui/FormSheet";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { TextField } from "@/ui/TextField";
import { reasonSchema } from "./reasonSchema";

const voidSchema = z.object({ reason: reasonSchema });

type VoidFormProps = {
  onVoid: (reason: string) => Promise<void>;
  onCorrect: (reason: string) => void;
  onCancel: () => void;
};

export function VoidForm({ onVoid, onCorrect, onCancel }: VoidFormProps): ReactElement {
  const { form, submit, submitError } = useApiForm({
    initialValues: { reason: "" },
    schema: voidSchema,
    onSubmit: ({ reason }) => onVoid(reason),
  });
  useReportDirty(form.dirty);

  return (
    <View style={styles.form}>
      <TextField
        label="Reason"
        placeholder="e.g. entered twice"
        maxLength={LIMITS.voidReasonLength}
        returnKeyType="done"
        {...bindTextField(form, "reason")}
      />
      <SubmitErrorNotice error={submitError} onRetry={submit} />
      <View style={styles.buttons}>
        <Button
          label="Void match"
          variant="danger"
          isLoading={form.isSubmitting}
          requiresConnection
          onPress={submit}
        />
        <View style={styles.alternatives}>
          <Button
            label="Keep it"
            variant="text"
            isCompact
            isDisabled={form.isSubmitting}
            onPress={onCancel}
            style={styles.alternative}
          />
          <Button
            label="Correct it instead"
            variant="text"
            isCompact
            isDisabled={form.isSubmitting}
            requiresConnection
            onPress={() => onCorrect(form.values.reason.trim())}
            style={styles.alternative}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  buttons: { gap: spacing.xs },
  alternatives: { flexDirection: "row", flexWrap: "wrap" },
  alternative: { flexGrow: 1 },
});
