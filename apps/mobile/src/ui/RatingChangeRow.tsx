import { getDisplayedChange } from "@laurel/core";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { describeChange, formatRating } from "@/format/numbers";
import { joinDetails, joinLabelParts } from "@/format/text";
import { createThemedStyles, spacing } from "@/theme";
import { RatingDelta } from "./RatingDelta";
import { Text } from "./Text";
import { useIsNarrow } from "./useIsNarrow";

type RatingChangeRowProps = {
  name: string;
  leading?: ReactNode;
  /** A line such as "stays 3rd · RD 64". */
  detail?: string;
  before: number;
  after: number;
};

export function RatingChangeRow({
  name,
  leading,
  detail,
  before,
  after,
}: RatingChangeRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const secondLine = joinDetails(
    isNarrow && `${formatRating(before)} → ${formatRating(after)}`,
    detail,
  );
  const change = getDisplayedChange(before, after);
  const label = joinLabelParts(
    name,
    `${formatRating(before)} to ${formatRating(after)}`,
    describeChange(change),
    detail,
  );

  return (
    <View accessible aria-label={label} style={styles.row}>
      {leading}
      <View style={styles.player}>
        <Text variant="name" numberOfLines={2}>
          {name}
        </Text>
        {secondLine ? (
          <Text variant="meta" color="textMuted">
            {secondLine}
          </Text>
        ) : null}
      </View>
      <View style={styles.ratings}>
        {!isNarrow && (
          <>
            <Text variant="meta" color="textMuted">
              {formatRating(before)} →
            </Text>
            <Text variant="number">{formatRating(after)}</Text>
          </>
        )}
        <RatingDelta change={change} style={styles.change} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  player: { flex: 1 },
  ratings: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  change: { minWidth: 36 },
}));
