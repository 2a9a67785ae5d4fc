import { useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Line } from "react-native-svg";
import type { RatingPoint } from "@/api/generated/types.gen";
import { spacing, useColors } from "@/theme";
import { playSelectionHaptic } from "@/ui/haptics";
import { findNearestIndex, findPeakIndex, getChartGeometry } from "./chartGeometry";
import { ChartPlot } from "./ChartPlot";
import { describeHistory, formatPeak, formatPoint } from "./chartTexts";
import { ChartTooltip } from "./ChartTooltip";

const svgHeight = 176;
const tooltipHeight = 22;
const markerRadius = 5;

export const chartHeight = svgHeight + tooltipHeight;

export function RatingChart({ points }: { points: RatingPoint[] }): ReactElement {
  const colors = useColors();
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  const plot = { left: 40, right: width - markerRadius - 1, top: 12, bottom: svgHeight - 26 };
  const geometry = getChartGeometry(points, plot);

  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const selectedIndex = Math.min(touchedIndex ?? findPeakIndex(points), points.length - 1);
  const selectedPoint = points[selectedIndex];
  const selectedX = geometry.scaleX(selectedIndex);

  function selectPoint({ x }: { x: number }): void {
    setTouchedIndex(findNearestIndex(geometry, x));
  }

  // A drag that starts vertically fails the pan, which leaves it to the scroll view.
  const pan = Gesture.Pan()
    .withTestId("rating-chart-pan")
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onStart(playSelectionHaptic)
    .onUpdate(selectPoint);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(6).onStart(selectPoint);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View accessible role="img" aria-label={describeHistory(points)} collapsable={false}>
        {selectedPoint && (
          <ChartTooltip
            text={
              touchedIndex === null
                ? formatPeak(selectedPoint)
                : formatPoint(selectedPoint, selectedIndex)
            }
            position={selectedX / width}
          />
        )}
        <Svg width={width} height={svgHeight}>
          <ChartPlot points={points} plot={plot} geometry={geometry} />
          <Line
            x1={selectedX}
            x2={selectedX}
            y1={0}
            y2={plot.bottom}
            stroke={colors.textMuted}
            strokeDasharray="2 3"
          />
          {selectedPoint && (
            <Circle
              cx={selectedX}
              cy={geometry.scaleY(selectedPoint.rating)}
              r={markerRadius}
              fill={colors.background}
              stroke={colors.accentText}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}
