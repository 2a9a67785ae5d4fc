import type { ReactElement } from "react";
import { View } from "react-native";
import type { LeaderboardEntry } from "@/api/generated/types.gen";
import { formatRating, formatRd, formatRecord } from "@/format/numbers";
import { joinDetails } from "@/format/text";
import { createThemedStyles, spacing } from "@/theme";
import { Chip } from "@/ui/Chip";
import { Pressable } from "@/ui/Pressable";
import { RatingDelta } from "@/ui/RatingDelta";
import { Text } from "@/ui/Text";
import { useIsNarrow } from "@/ui/useIsNarrow";
import { describeEntry, formatLastPlayed } from "./entryTexts";
import { RdTarget } from "./RdTarget";

const PODIUM_SIZE = 3;

export type EntryProps = {
  entry: LeaderboardEntry;
  isOwn: boolean;
  onOpen: (entry: LeaderboardEntry) => void;
  onExplainRd: (entry: LeaderboardEntry) => void;
};

export function LeaderboardRow({ entry, isOwn, onOpen, onExplainRd }: EntryProps): ReactElement {
  const styles = useStyles();
  const { rank, rd, played, lastChange } = entry;
  const isNarrow = useIsNarrow();
  const lastPlayed = formatLastPlayed(entry);
  const delta = lastChange !== null && <RatingDelta change={lastChange} />;

  return (
    <Pressable
      aria-label={describeEntry(entry, isOwn)}
      feedback="highlight"
      onPress={() => onOpen(entry)}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <Text
        variant="delta"
        color={rank !== null && rank <= PODIUM_SIZE ? "accentText" : "textMuted"}
        style={styles.rank}
      >
        {rank ?? "–"}
      </Text>
      <View style={styles.player}>
        <View style={styles.line}>
          <Text variant="name" numberOfLines={3} style={styles.name}>
            {entry.name}
          </Text>
          {isOwn && <Chip label="You" tone="accent" />}
        </View>
        <View style={styles.line}>
          <Text variant="meta" color="textMuted">
            {played === 0 ? "No games yet" : joinDetails(String(played), formatRecord(entry))}
          </Text>
          {entry.provisional && (
            <RdTarget onPress={() => onExplainRd(entry)}>
              <Chip label="Provisional" />
            </RdTarget>
          )}
        </View>
        {lastPlayed !== null && (
          <Text variant="meta" color="textMuted">
            {lastPlayed}
          </Text>
        )}
      </View>
      {!isNarrow && delta}
      <View style={styles.rating}>
        {isNarrow && delta}
        <Text variant="number" color={rank === null ? "textMuted" : "text"}>
          {formatRating(entry.rating)}
        </Text>
        {rd !== null && (
          <RdTarget onPress={() => onExplainRd(entry)}>
            <Text variant="meta" color="textMuted">
              {formatRd(rd)}
            </Text>
          </RdTarget>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  ownRow: { backgroundColor: colors.accentBackground },
  rank: { minWidth: 26, fontSize: 14 },
  player: { flex: 1, gap: 2 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: 2,
  },
  name: { maxWidth: "100%" },
  rating: { minWidth: 54, alignItems: "flex-end" },
}));
