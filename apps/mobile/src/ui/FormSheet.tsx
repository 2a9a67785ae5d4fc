import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Button, type ButtonProps } from "./Button";
import { Sheet } from "./Sheet";

const SetDirtyContext = createContext<(isDirty: boolean) => void>(() => {});

type FormSheetProps = { title: string; message: string; onClose: () => void; children: ReactNode };

/**
 * A Sheet for a form that ends in FormSheetButtons. Once the form is dirty, a swipe or a tap
 * outside no longer closes it, so typed text is lost only through Cancel.
 */
export function FormSheet({ children, ...sheetProps }: FormSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet {...sheetProps} isDismissible={!isDirty}>
      <SetDirtyContext value={setIsDirty}>{children}</SetDirtyContext>
    </Sheet>
  );
}

type FormSheetButtonsProps = {
  form: { dirty: boolean; isSubmitting: boolean };
  submitButton: Pick<
    ButtonProps,
    "label" | "onPress" | "variant" | "isDisabled" | "accessibilityLabel"
  >;
  cancelLabel?: string;
  onCancel: () => void;
};

/** Side by side, so that both fit above the keyboard on a small phone. */
export function FormSheetButtons({
  form,
  submitButton,
  cancelLabel = "Cancel",
  onCancel,
}: FormSheetButtonsProps): ReactElement {
  const setIsDirty = use(SetDirtyContext);
  useEffect(() => setIsDirty(form.dirty), [form.dirty, setIsDirty]);

  return (
    <View style={styles.row}>
      <Button
        label={cancelLabel}
        variant="secondary"
        isDisabled={form.isSubmitting}
        onPress={onCancel}
        style={styles.button}
      />
      <Button
        {...submitButton}
        isLoading={form.isSubmitting}
        requiresConnection
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
});
