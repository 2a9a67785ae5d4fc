import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Match } from "@/api/generated/types.gen";
import { formatDayHeading, formatTime } from "@/format/dates";
import { joinDetails } from "@/format/text";
import { spacing } from "@/theme";
import { Panel } from "@/ui/Panel";
import { Text } from "@/ui/Text";
import { formatOutcome, formatScoreline, isStruckThrough } from "../matchTexts";
import { StatusChip } from "../StatusChip";

export function MatchPanel({ match }: { match: Match }): ReactElement {
  const isStruck = isStruckThrough(match);
  const scoreline = formatScoreline(match.sides);
  const resultStyle = [styles.result, isStruck && styles.struckThrough];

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
        style={resultStyle}
      >
        {formatOutcome(match.sides)}
      </Text>
      {scoreline !== null && (
        <Text
          variant="numberLarge"
          color={isStruck ? "textMuted" : "accentText"}
          align="center"
          style={resultStyle}
        >
          {scoreline}
        </Text>
      )}
      <StatusChip match={match} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", gap: spacing.sm },
  result: { alignSelf: "stretch" },
  struckThrough: { textDecorationLine: "line-through" },
});
