import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { PlayerDetail } from "@/api/generated/types.gen";
import { RdSheet } from "@/features/leaderboard/RdSheet";
import { describeChange, formatRating, formatRd } from "@/format/numbers";
import { joinDetails, joinLabelParts } from "@/format/text";
import { sizes, spacing } from "@/theme";
import { Chip } from "@/ui/Chip";
import { getHeadingVariant } from "@/ui/getHeadingVariant";
import { Pressable } from "@/ui/Pressable";
import { RatingDelta } from "@/ui/RatingDelta";
import { Text } from "@/ui/Text";
import { formatStanding } from "./playerTexts";

// In text-scaled points: the rating and the gutters, and one character of a title.
const RESERVED_WIDTH = 150;
const TITLE_CHARACTER_WIDTH = 14;

type PlayerSummaryProps = { player: PlayerDetail; isOwn: boolean };

export function PlayerSummary({ player, isOwn }: PlayerSummaryProps): ReactElement {
  const [isExplainingRd, setIsExplainingRd] = useState(false);
  const { name, rating, rd, lastChange, provisional } = player;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = name.length * TITLE_CHARACTER_WIDTH > width / fontScale - RESERVED_WIDTH;
  const ratingStyle = isStacked ? styles.ratingRow : styles.ratingColumn;
  const ratingLabel = joinLabelParts(
    `Rating ${formatRating(rating)}`,
    lastChange !== null && describeChange(lastChange),
    rd !== null && formatRd(rd),
    provisional && "provisional",
  );

  const ratingBlock = (
    <>
      <Text variant="numberLarge" style={styles.rating}>
        {formatRating(rating)}
      </Text>
      <View style={styles.details}>
        {rd !== null && (
          <Text variant="meta" color="textMuted">
            {lastChange === null ? formatRd(rd) : `${formatRd(rd)} · `}
          </Text>
        )}
        {lastChange !== null && <RatingDelta change={lastChange} />}
      </View>
      {provisional && <Chip label="Provisional" />}
    </>
  );

  return (
    <View style={isStacked ? styles.stacked : styles.sideBySide}>
      <View style={[styles.identity, !isStacked && styles.flexible]}>
        <Text variant="label" color="accentText">
          {joinDetails(formatStanding(player), isOwn && "you")}
        </Text>
        <Text role="heading" variant={getHeadingVariant(name, "title")}>
          {name}
        </Text>
      </View>
      {rd === null ? (
        <View accessible aria-label={ratingLabel} style={ratingStyle}>
          {ratingBlock}
        </View>
      ) : (
        <Pressable
          aria-label={ratingLabel}
          accessibilityHint="Explains RD"
          onPress={() => setIsExplainingRd(true)}
          style={ratingStyle}
        >
          {ratingBlock}
        </Pressable>
      )}
      {isExplainingRd && <RdSheet player={player} onClose={() => setIsExplainingRd(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: spacing.xs },
  sideBySide: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  identity: { paddingTop: spacing.xs },
  flexible: { flex: 1 },
  ratingRow: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  ratingColumn: { minHeight: sizes.touchTarget, alignItems: "flex-end", gap: 2 },
  rating: { fontSize: 34, lineHeight: 36 },
  details: { flexDirection: "row", alignItems: "baseline" },
});
