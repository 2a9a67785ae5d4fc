import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { useColors } from "@/theme";

const WIDTH = 92;
const HEIGHT = 36;
const PADDING = 4;

/** Draws `ratings`, oldest first, with a dot on the last. Needs at least two. */
export function Sparkline({ ratings }: { ratings: number[] }): ReactElement | null {
  const { accent } = useColors();
  const lastRating = ratings.at(-1);
  if (lastRating === undefined || ratings.length < 2) return null;

  const getX = scaleLinear([0, ratings.length - 1], [PADDING, WIDTH - PADDING]);
  const getY = scaleLinear(
    [Math.min(...ratings), Math.max(...ratings)],
    [HEIGHT - PADDING, PADDING],
  );

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={ratings.map((rating, index) => `${getX(index)},${getY(rating)}`).join(" ")}
          fill="none"
          stroke={accent}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={WIDTH - PADDING} cy={getY(lastRating)} r={2.75} fill={accent} />
      </Svg>
    </View>
  );
}
