import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, radii, type ColorName } from "@/theme";
import { Text } from "./Text";

const TEXT_COLORS = {
  neutral: "textMuted",
  accent: "accentText",
  positive: "positive",
  negative: "negative",
} satisfies Record<string, ColorName>;

export type ChipTone = keyof typeof TEXT_COLORS;

type ChipProps = { label: string; tone?: ChipTone };

/** A read-only status or role. */
export function Chip({ label, tone = "neutral" }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.chip, styles[tone]]}>
      <Text variant="label" color={TEXT_COLORS[tone]} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: { paddingHorizontal: 6, paddingVertical: 2, borderWidth: 1, borderRadius: radii.sm },
  neutral: { borderColor: colors.border },
  accent: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
  positive: { borderColor: colors.border },
  negative: { borderColor: colors.negative },
  label: { fontSize: 10.5, letterSpacing: 1 },
}));
