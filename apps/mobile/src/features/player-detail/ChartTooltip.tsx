import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, radii, spacing } from "@/theme";
import { Text } from "@/ui/Text";

type ChartTooltipProps = {
  text: string;
  /** From 0 at the chart's left edge to 1 at its right edge. */
  position: number;
};

/** Spacers share the free width, which keeps it inside the chart and over its point unmeasured. */
export function ChartTooltip({ text, position }: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={{ flexGrow: position }} />
      <View style={styles.tooltip}>
        <Text variant="meta" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: "row" },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.primary,
  },
}));
