import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Line } from "react-native-svg";
import type { RatingPoint } from "@/api/generated/types.gen";
import { useColors } from "@/theme";
import { playSelectionHaptic } from "@/ui/haptics";
import { findNearestIndex, findPeakIndex, type ChartGeometry } from "./chartGeometry";
import { describeHistory, formatPeak, formatPoint } from "./chartTexts";
import { ChartTooltip } from "./ChartTooltip";

export const MARKER_RADIUS = 5;

type ChartScrubberProps = {
  points: RatingPoint[];
  geometry: ChartGeometry;
  width: number;
  height: number;
  /** The plot. As a child, it does not render again when the selection changes. */
  children: ReactNode;
};

/** Marks the touched point. Until a touch it marks the peak, or without one the latest point. */
export function ChartScrubber({
  points,
  geometry,
  width,
  height,
  children,
}: ChartScrubberProps): ReactElement {
  const colors = useColors();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const lastIndex = points.length - 1;
  const peakIndex = findPeakIndex(points);
  const selectedIndex = Math.min(touchedIndex ?? peakIndex ?? lastIndex, lastIndex);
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
              touchedIndex === null && peakIndex !== null
                ? formatPeak(selectedPoint)
                : formatPoint(selectedPoint, selectedIndex)
            }
            position={selectedX / width}
          />
        )}
        <Svg width={width} height={height}>
          {children}
          <Line
            x1={selectedX}
            x2={selectedX}
            y1={0}
            y2={geometry.plot.bottom}
            stroke={colors.textMuted}
            strokeDasharray="2 3"
          />
          {selectedPoint && (
            <Circle
              cx={selectedX}
              cy={geometry.scaleY(selectedPoint.rating)}
              r={MARKER_RADIUS}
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
