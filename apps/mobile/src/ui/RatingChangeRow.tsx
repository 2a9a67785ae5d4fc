import { getDisplayedChange } from "@laurel/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { describeChange, formatRating } from "@/format/numbers";
import { joinLabelParts } from "@/format/text";
import { createThemedStyles, spacing } from "@/theme";
import { RatingDelta } from "./RatingDelta";
import { Text } from "./Text";

type RatingChangeRowProps = {
  name: string;
  /** A line such as "stays 3rd · RD 64". */
  detail?: string;
  before: number;
  after: number;
};

export function RatingChangeRow({
  name,
  detail,
  before,
  after,
}: RatingChangeRowProps): ReactElement {
  const styles = useStyles();
  const change = getDisplayedChange(before, after);
  const label = joinLabelParts(
    name,
    `${formatRating(before)} to ${formatRating(after)}`,
    describeChange(change),
    detail,
  );

  return (
    <View accessible aria-label={label} style={styles.row}>
      <View style={styles.player}>
        <Text variant="name" numberOfLines={2}>
          {name}
        </Text>
        {detail ? (
          <Text variant="meta" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.ratings}>
        <Text variant="meta" color="textMuted">
          {formatRating(before)} →
        </Text>
        <Text variant="number">{formatRating(after)}</Text>
        <RatingDelta change={change} style={styles.change} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.sm,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  player: { flexGrow: 1, flexBasis: 120 },
  ratings: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm, marginLeft: "auto" },
  change: { minWidth: 36 },
}));
