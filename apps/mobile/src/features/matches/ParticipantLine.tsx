import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatNumber } from "@/format/numbers";
import { spacing } from "@/theme";
import { RatingDelta } from "@/ui/RatingDelta";
import { Text } from "@/ui/Text";
import type { Participant } from "./participants";
import { PlacementLabel } from "./PlacementLabel";

type ParticipantLineProps = {
  participant: Participant;
  isStruckThrough: boolean;
  /** A second line. With it, a long name wraps instead of being cut off. */
  detail?: string;
};

export function ParticipantLine({
  participant: { name, placement, score, change, isFirstOfSide },
  isStruckThrough,
  detail,
}: ParticipantLineProps): ReactElement {
  const color = isStruckThrough ? "textMuted" : "text";
  const decoration = isStruckThrough && styles.struckThrough;

  return (
    <View style={styles.line}>
      <PlacementLabel placement={isFirstOfSide ? placement : null} isMuted={isStruckThrough} />
      <View style={styles.player}>
        <Text
          variant="name"
          color={color}
          numberOfLines={detail === undefined ? 1 : undefined}
          style={decoration}
        >
          {name}
        </Text>
        {detail ? (
          <Text variant="meta" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {isFirstOfSide && score !== null && (
        <Text variant="number" color={color} style={decoration}>
          {formatNumber(score)}
        </Text>
      )}
      <RatingDelta change={change} style={styles.change} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  player: { flex: 1 },
  struckThrough: { textDecorationLine: "line-through" },
  change: { minWidth: 40 },
});
