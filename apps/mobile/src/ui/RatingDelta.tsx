import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";
import { describeChange, formatChange } from "@/format/numbers";
import type { ColorName } from "@/theme";
import { Text } from "./Text";

type RatingDeltaProps = {
  /** A whole number from getDisplayedChange, or null for a result that is not rated. */
  change: number | null;
  style?: StyleProp<TextStyle>;
};

function getChangeColor(change: number | null): ColorName {
  if (change === null || change === 0) return "textMuted";
  return change > 0 ? "positive" : "negative";
}

export function RatingDelta({ change, style }: RatingDeltaProps): ReactElement {
  return (
    <Text
      aria-label={change === null ? "not rated" : describeChange(change)}
      variant="delta"
      color={getChangeColor(change)}
      align="right"
      style={style}
    >
      {change === null ? "–" : formatChange(change)}
    </Text>
  );
}
