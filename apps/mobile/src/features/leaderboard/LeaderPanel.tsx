import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount, formatRating, formatRd, formatRecord } from "@/format/numbers";
import { joinDetails } from "@/format/text";
import { spacing } from "@/theme";
import { Chip } from "@/ui/Chip";
import { getHeadingVariant } from "@/ui/getHeadingVariant";
import { Panel } from "@/ui/Panel";
import { Pressable } from "@/ui/Pressable";
import { RatingDelta } from "@/ui/RatingDelta";
import { Text } from "@/ui/Text";
import { useIsNarrow } from "@/ui/useIsNarrow";
import { Wreath } from "@/ui/Wreath";
import { describeEntry, formatLastPlayed } from "./entryTexts";
import type { EntryProps } from "./LeaderboardRow";
import { RdTarget } from "./RdTarget";

export function LeaderPanel({ entry, isOwn, onOpen, onExplainRd }: EntryProps): ReactElement {
  const isNarrow = useIsNarrow();
  const lastPlayed = formatLastPlayed(entry);
  const games = formatCount(entry.played, "game");
  const heading = (
    <>
      <Text variant="label" color="accentText">
        {joinDetails("Leader", isOwn && "you")}
      </Text>
      <Text variant={getHeadingVariant(entry.name, "heading")} numberOfLines={3}>
        {entry.name}
      </Text>
    </>
  );

  return (
    <Pressable aria-label={describeEntry(entry, isOwn)} onPress={() => onOpen(entry)}>
      <Panel contentStyle={styles.content}>
        {/* Beside the rating, a long word would have to break. */}
        {isNarrow && heading}
        <View style={styles.row}>
          {!isNarrow && <Wreath size={60} symbol="1" />}
          <View style={styles.player}>
            {!isNarrow && heading}
            <Text variant="meta" color="textMuted">
              {isNarrow
                ? `${games}\n${formatRecord(entry)}`
                : joinDetails(games, formatRecord(entry))}
            </Text>
            {lastPlayed !== null && (
              <Text variant="meta" color="textMuted">
                {lastPlayed}
              </Text>
            )}
            {entry.provisional && (
              <View style={styles.provisional}>
                <RdTarget onPress={() => onExplainRd(entry)}>
                  <Chip label="Provisional" />
                </RdTarget>
              </View>
            )}
          </View>
          <View style={styles.rating}>
            <View style={isNarrow ? styles.changeBesideRating : styles.rating}>
              <RatingDelta change={entry.lastChange} />
              <Text variant="numberLarge" color="accentText">
                {formatRating(entry.rating)}
              </Text>
            </View>
            {entry.rd !== null && (
              <RdTarget onPress={() => onExplainRd(entry)}>
                <Text variant="meta" color="textMuted">
                  {formatRd(entry.rd)}
                </Text>
              </RdTarget>
            )}
          </View>
        </View>
      </Panel>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { padding: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  player: { flex: 1 },
  provisional: { alignSelf: "flex-start", marginTop: 6 },
  changeBesideRating: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
  rating: { alignItems: "flex-end" },
});
