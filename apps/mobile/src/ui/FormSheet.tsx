import { createContext, use, useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Button, type ButtonProps } from "./Button";
import { DiscardSheet } from "./DiscardSheet";
import { Sheet, type SheetProps } from "./Sheet";

const SetDirtyContext = createContext<(isDirty: boolean) => void>(() => {});

type FormSheetProps = Pick<SheetProps, "title" | "message" | "footer" | "onClose" | "children">;

/**
 * A Sheet for a form that ends in FormSheetButtons or calls useReportDirty. While the form is
 * dirty, a swipe or a tap outside is ignored and Android's back button asks first.
 */
export function FormSheet({ footer, children, ...sheetProps }: FormSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        isDismissible={!isDirty}
        onBlockedBack={() => setIsConfirmingDiscard(true)}
        footer={footer && <SetDirtyContext value={setIsDirty}>{footer}</SetDirtyContext>}
      >
        <SetDirtyContext value={setIsDirty}>{children}</SetDirtyContext>
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardSheet
          onDiscard={sheetProps.onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

/** Tells the enclosing FormSheet whether its form has unsaved input. */
export function useReportDirty(isDirty: boolean): void {
  const setIsDirty = use(SetDirtyContext);
  useEffect(() => setIsDirty(isDirty), [isDirty, setIsDirty]);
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
  useReportDirty(form.dirty);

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
