import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useIsOnline } from "@/services/network";
import { createThemedStyles, radii, sizes, spacing, useColors, type ColorName } from "@/theme";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

const CONTENT_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  accent: "accentText",
  danger: "onPrimary",
  text: "text",
  dangerText: "negative",
} satisfies Record<string, ColorName>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Disables the button while offline. Set it on every write. */
  requiresConnection?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  requiresConnection = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresConnection && !isOnline);
  const isFilled = variant === "primary" || variant === "danger";
  const color = isUnavailable && isFilled ? "textMuted" : CONTENT_COLORS[variant];

  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isUnavailable && (isFilled ? styles.unavailableFill : styles.unavailable),
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon icon={icon} color={color} size={sizes.iconSmall} />}
        <Text
          variant="button"
          color={color}
          align="center"
          style={[styles.label, isCompact && styles.compactLabel]}
        >
          {label}
        </Text>
      </View>
      {isLoading && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.control,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.border },
  accent: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.accentBackground },
  danger: { backgroundColor: colors.negative },
  text: { minHeight: sizes.touchTarget },
  dangerText: { minHeight: sizes.touchTarget },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  unavailable: { opacity: 0.4 },
  unavailableFill: { backgroundColor: colors.border },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 12, letterSpacing: 1.5 },
}));
