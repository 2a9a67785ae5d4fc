import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { PlayerDetail } from "@/api/generated/types.gen";
import { describeRecord, formatCount, formatRating, formatRecord } from "@/format/numbers";
import { joinLabelParts } from "@/format/text";
import { spacing } from "@/theme";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { describeStreak, formatStreak } from "./playerTexts";

// In text-scaled points: peak and streak with all padding, and one character of a value.
const RESERVED_WIDTH = 210;
const CHARACTER_WIDTH = 10.5;

export function PlayerStats({ player }: { player: PlayerDetail }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { played, peak, streak } = player;
  const record = formatRecord(player);
  const games = played.toLocaleString("en-US");
  const fitsOneRow =
    RESERVED_WIDTH + (games + record).length * CHARACTER_WIDTH <= width / fontScale;
  const stats = [
    { label: played === 1 ? "Game" : "Games", value: games },
    { label: "W–D–L", value: record },
    { label: "Peak", value: peak === null ? "–" : formatRating(peak) },
    { label: "Streak", value: streak ? formatStreak(streak) : "–" },
  ];

  return (
    <Card
      accessibilityLabel={joinLabelParts(
        formatCount(played, "game"),
        describeRecord(player),
        peak !== null && `Peak ${formatRating(peak)}`,
        streak && describeStreak(streak),
      )}
      style={styles.card}
    >
      {stats.map(({ label, value }, index) => (
        <View key={label} style={fitsOneRow ? styles.rowCell : GRID_COLUMN_STYLES[index % 2]}>
          <Text variant="number" align="center">
            {value}
          </Text>
          <Text variant="label" color="textMuted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  rowCell: { flexGrow: 1 },
  narrowColumn: { width: "40%" },
  wideColumn: { width: "60%" },
});

const GRID_COLUMN_STYLES = [styles.narrowColumn, styles.wideColumn];
