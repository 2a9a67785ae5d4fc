import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatNumber } from "@/format/numbers";
import { spacing } from "@/theme";
import { RatingDelta } from "@/ui/RatingDelta";
import { Text } from "@/ui/Text";
import type { Participant } from "./participants";
import { PlacementLabel } from "./PlacementLabel";

type ParticipantLineProps = {
  participant: Participant;
  isStruckThrough: boolean;
  /** Lets a long name take two lines. Enlarged text always does. */
  isExpanded?: boolean;
  detail?: string;
};

export function ParticipantLine({
  participant: { name, placement, score, change, isFirstOfSide },
  isStruckThrough,
  isExpanded = false,
  detail,
}: ParticipantLineProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const color = isStruckThrough ? "textMuted" : "text";
  const decoration = isStruckThrough && styles.struckThrough;

  return (
    <View style={styles.line}>
      <PlacementLabel placement={isFirstOfSide ? placement : null} isMuted={isStruckThrough} />
      <View style={styles.player}>
        <Text
          variant="name"
          color={color}
          numberOfLines={isExpanded || fontScale > 1.2 ? 2 : 1}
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
