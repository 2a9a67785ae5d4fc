import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { useColors } from "@/theme";

const width = 92;
const height = 36;
const padding = 4;

/** Draws `ratings`, oldest first, with a dot on the last. Needs at least two. */
export function Sparkline({ ratings }: { ratings: number[] }): ReactElement | null {
  const { accent } = useColors();
  const lastRating = ratings.at(-1);
  if (lastRating === undefined || ratings.length < 2) return null;

  const getX = scaleLinear([0, ratings.length - 1], [padding, width - padding]);
  const getY = scaleLinear(
    [Math.min(...ratings), Math.max(...ratings)],
    [height - padding, padding],
  );

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Polyline
          points={ratings.map((rating, index) => `${getX(index)},${getY(rating)}`).join(" ")}
          fill="none"
          stroke={accent}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={width - padding} cy={getY(lastRating)} r={2.75} fill={accent} />
      </Svg>
    </View>
  );
}
