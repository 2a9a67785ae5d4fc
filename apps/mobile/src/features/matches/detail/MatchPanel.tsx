import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Match } from "@/api/generated/types.gen";
import { formatDayHeading, formatTime } from "@/format/dates";
import { joinDetails } from "@/format/text";
import { spacing } from "@/theme";
import { Panel } from "@/ui/Panel";
import { Text } from "@/ui/Text";
import { formatHeadline, isStruckThrough } from "../matchTexts";
import { StatusChip } from "../StatusChip";

export function MatchPanel({ match }: { match: Match }): ReactElement {
  const isStruck = isStruckThrough(match);
  return (
    <Panel contentStyle={styles.content}>
      <Text variant="label" color="accentText" align="center">
        {joinDetails(formatDayHeading(match.playedAt), formatTime(match.playedAt))}
      </Text>
      <Text
        role="heading"
        variant="heading"
        color={isStruck ? "textMuted" : "text"}
        align="center"
        style={[styles.headline, isStruck && styles.struckThrough]}
      >
        {formatHeadline(match.sides)}
      </Text>
      <StatusChip match={match} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.gutter },
  headline: { alignSelf: "stretch", marginBottom: spacing.xs },
  struckThrough: { textDecorationLine: "line-through" },
});
