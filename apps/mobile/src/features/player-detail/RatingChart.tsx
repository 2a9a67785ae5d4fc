import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import type { RatingPoint } from "@/api/generated/types.gen";
import { spacing } from "@/theme";
import { getChartGeometry } from "./chartGeometry";
import { ChartPlot } from "./ChartPlot";
import { ChartScrubber, MARKER_RADIUS } from "./ChartScrubber";

const SVG_HEIGHT = 176;
const TOOLTIP_HEIGHT = 22;

export const CHART_HEIGHT = SVG_HEIGHT + TOOLTIP_HEIGHT;

export function RatingChart({ points }: { points: RatingPoint[] }): ReactElement {
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  const plot = { left: 40, right: width - MARKER_RADIUS - 1, top: 12, bottom: SVG_HEIGHT - 26 };
  const geometry = getChartGeometry(points, plot);

  return (
    <ChartScrubber points={points} geometry={geometry} width={width} height={SVG_HEIGHT}>
      <ChartPlot points={points} geometry={geometry} />
    </ChartScrubber>
  );
}
