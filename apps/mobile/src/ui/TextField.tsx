import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

export type TextFieldProps = TextInputProps & {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows the length against maxLength beside the label. */
  hasCounter?: boolean;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
};

export function TextField({
  label,
  hint,
  error,
  hasCounter = false,
  isPassword = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.labelRow}>
        <Text variant="label" color="textMuted" style={styles.label}>
          {label}
        </Text>
        {hasCounter && (
          <Text variant="meta" color="textMuted">
            {inputProps.value.length}/{inputProps.maxLength}
          </Text>
        )}
      </View>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: "none", autoCorrect: false })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? "Hide password" : "Show password"}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  input: {
    flex: 1,
    minHeight: sizes.control - spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 72, maxHeight: 160, textAlignVertical: "top" },
  revealButton: { marginRight: spacing.xs },
}));
