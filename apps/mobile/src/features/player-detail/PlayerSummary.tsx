import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { PlayerDetail } from "@/api/generated/types.gen";
import { RdSheet } from "@/features/leaderboard/RdSheet";
import { describeChange, formatRating, formatRd } from "@/format/numbers";
import { joinDetails, joinLabelParts } from "@/format/text";
import { sizes, spacing } from "@/theme";
import { Chip } from "@/ui/Chip";
import { Pressable } from "@/ui/Pressable";
import { RatingDelta } from "@/ui/RatingDelta";
import { Text } from "@/ui/Text";
import { formatStanding } from "./playerTexts";

const maxTitleLength = 20;

type PlayerSummaryProps = { player: PlayerDetail; isOwn: boolean };

export function PlayerSummary({ player, isOwn }: PlayerSummaryProps): ReactElement {
  const [isExplainingRd, setIsExplainingRd] = useState(false);
  const { name, rating, rd, lastChange, provisional } = player;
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
          <Text variant="meta" color="textMuted" maxFontSizeMultiplier={1.5}>
            {lastChange === null ? formatRd(rd) : `${formatRd(rd)} · `}
          </Text>
        )}
        {lastChange !== null && <RatingDelta change={lastChange} />}
      </View>
      {provisional && <Chip label="Provisional" />}
    </>
  );

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Text variant="label" color="accentText">
          {joinDetails(formatStanding(player), isOwn && "you")}
        </Text>
        <Text role="heading" variant={name.length > maxTitleLength ? "heading" : "title"}>
          {name}
        </Text>
      </View>
      {rd === null ? (
        <View accessible aria-label={ratingLabel} style={styles.ratingBlock}>
          {ratingBlock}
        </View>
      ) : (
        <Pressable
          aria-label={ratingLabel}
          accessibilityHint="Explains RD"
          onPress={() => setIsExplainingRd(true)}
          style={styles.ratingBlock}
        >
          {ratingBlock}
        </Pressable>
      )}
      {isExplainingRd && <RdSheet player={player} onClose={() => setIsExplainingRd(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  identity: { flex: 1, paddingTop: spacing.xs },
  ratingBlock: { minHeight: sizes.touchTarget, alignItems: "flex-end", gap: 2 },
  rating: { fontSize: 34, lineHeight: 36 },
  details: { flexDirection: "row", alignItems: "baseline" },
});
