import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { PlayerDetail } from "@/api/generated/types.gen";
import { describeRecord, formatCount, formatRating, formatRecord } from "@/format/numbers";
import { joinLabelParts } from "@/format/text";
import { spacing } from "@/theme";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { describeStreak, formatStreak } from "./playerTexts";

export function PlayerStats({ player }: { player: PlayerDetail }): ReactElement {
  const { played, peak, streak } = player;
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
      <View style={styles.pair}>
        <Stat label={played === 1 ? "Game" : "Games"} value={played.toLocaleString("en-US")} />
        <Stat label="W–D–L" value={formatRecord(player)} />
      </View>
      <View style={styles.pair}>
        {peak !== null && <Stat label="Peak" value={formatRating(peak)} />}
        {streak && <Stat label="Streak" value={formatStreak(streak)} />}
      </View>
    </Card>
  );
}

function Stat({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.stat}>
      <Text variant="number">{value}</Text>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Long records and large text wrap as two rows of two.
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  pair: { flexGrow: 1, flexDirection: "row" },
  stat: { flexGrow: 1, alignItems: "center", paddingHorizontal: 6 },
});
