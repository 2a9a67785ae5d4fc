import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

type PillProps = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isSelected?: boolean;
  accessibilityLabel?: string;
};

/** A tappable choice in a wrapping row, such as a recent player. */
export function Pill({
  label,
  onPress,
  icon,
  isSelected = false,
  accessibilityLabel = label,
}: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.pill, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} color="textMuted" size={sizes.iconSmall} />}
      <Text
        variant="name"
        color={icon ? "textMuted" : "text"}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
  label: { flexShrink: 1, fontSize: 16 },
}));
