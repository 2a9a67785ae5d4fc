import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createThemedStyles, radii, spacing } from "@/theme";

type CardProps = {
  /** Makes a screen reader read the card as one element, so it must not contain controls. */
  accessibilityLabel?: string;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({
  accessibilityLabel,
  isHighlighted = false,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={[styles.card, isHighlighted && styles.highlighted, style]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.accent },
}));
