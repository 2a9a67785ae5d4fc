import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getVoidPreviewOptions } from "@/api/generated/@tanstack/react-query.gen";
import { formatCount } from "@/format/numbers";
import { useIsOnline } from "@/services/network";
import { spacing } from "@/theme";
import { Notice } from "@/ui/Notice";
import { RatingChangeRow } from "@/ui/RatingChangeRow";
import { Text } from "@/ui/Text";
import { TextLink } from "@/ui/TextLink";
import { formatRankChange } from "../formatRankChange";
import { RatingChangeSkeleton } from "../RatingChangeSkeleton";

const INITIAL_ROW_COUNT = 8;
const ROWS_PER_STEP = 50;

type VoidEffectsProps = { competitionId: string; matchId: string };

/** Everyone whose rating or rank a void would change. */
export function VoidEffects({ competitionId, matchId }: VoidEffectsProps): ReactElement {
  const isOnline = useIsOnline();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { data, error, isFetching, refetch } = useQuery({
    ...getVoidPreviewOptions({ path: { competitionId, matchId } }),
    gcTime: 0,
    // Each fetch is a replay, so the invalidation that follows a void must not start another.
    staleTime: "static",
  });

  if (!data) {
    if (!isOnline) return <Notice message="This shows when you are back online." />;
    if (!error || isFetching) return <RatingChangeSkeleton rowCount={2} />;
    const message = "Couldn’t work out what changes. You can still void the match.";
    return <Notice message={message} onRetry={() => void refetch()} />;
  }

  const hiddenCount = data.items.length - rowCount;
  return (
    <View>
      {data.laterMatchCount > 0 && (
        <Text variant="caption" color="textMuted" style={styles.laterMatches}>
          {formatCount(data.laterMatchCount, "later match", "later matches")} will be rated again.
        </Text>
      )}
      {data.items.slice(0, rowCount).map((effect) => (
        <RatingChangeRow
          key={effect.playerId}
          name={effect.name}
          detail={formatRankChange(effect.rank, effect.rankAfter)}
          before={effect.rating}
          after={effect.ratingAfter}
        />
      ))}
      {hiddenCount > 0 && (
        <TextLink
          label={`Show ${formatCount(Math.min(hiddenCount, ROWS_PER_STEP), "more player")}`}
          onPress={() => setRowCount(rowCount + ROWS_PER_STEP)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  laterMatches: { paddingBottom: spacing.xs },
});
