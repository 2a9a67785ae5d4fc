import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createThemedStyles, radii, spacing } from "@/theme";
import { Pressable } from "./Pressable";

type CardProps = {
  /** Makes the whole card one button. Such a card must not contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({
  onPress,
  accessibilityLabel,
  isHighlighted = false,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];

  return onPress ? (
    <Pressable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Pressable>
  ) : (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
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
