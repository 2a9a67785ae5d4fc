import type { ReactElement } from "react";
import { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";
import type { RatingPoint } from "@/api/generated/types.gen";
import { formatRating } from "@/format/numbers";
import { fonts, useColors } from "@/theme";
import type { ChartGeometry } from "./chartGeometry";
import { getDateTicks } from "./chartTexts";

const LABEL_FONT_SIZE = 11;
const MAX_DOTTED_POINT_COUNT = 16;

type ChartPlotProps = { points: RatingPoint[]; geometry: ChartGeometry };

/** The part of the chart that scrubbing leaves unchanged: axes, band and line. */
export function ChartPlot({ points, geometry }: ChartPlotProps): ReactElement {
  const colors = useColors();
  const { plot, scaleX, scaleY, gridRatings, linePath, trendPath, bandPath } = geometry;
  const lineProps = { fill: "none", stroke: colors.accentText, strokeLinejoin: "round" } as const;
  const labelProps = { fontFamily: fonts.mono, fontSize: LABEL_FONT_SIZE, fill: colors.textMuted };

  function getTextAnchor(index: number): "start" | "middle" | "end" {
    if (index === 0) return "start";
    return index === points.length - 1 ? "end" : "middle";
  }

  return (
    <G>
      {gridRatings.map((rating) => (
        <G key={rating}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={scaleY(rating)}
            y2={scaleY(rating)}
            stroke={colors.border}
          />
          <SvgText {...labelProps} x={0} y={scaleY(rating) + LABEL_FONT_SIZE / 3}>
            {formatRating(rating)}
          </SvgText>
        </G>
      ))}
      {getDateTicks(points).map(({ index, label }) => (
        <SvgText
          key={index}
          {...labelProps}
          x={scaleX(index)}
          y={plot.bottom + 2 * LABEL_FONT_SIZE}
          textAnchor={getTextAnchor(index)}
        >
          {label}
        </SvgText>
      ))}
      {bandPath !== null && <Path d={bandPath} fill={colors.accent} fillOpacity={0.16} />}
      {trendPath !== null && (
        <Path {...lineProps} d={linePath} strokeWidth={1} strokeOpacity={0.3} />
      )}
      <Path {...lineProps} d={trendPath ?? linePath} strokeWidth={2} />
      {points.length <= MAX_DOTTED_POINT_COUNT &&
        points.map(({ rating }, index) => (
          <Circle
            key={index}
            cx={scaleX(index)}
            cy={scaleY(rating)}
            r={3}
            fill={colors.accentText}
          />
        ))}
    </G>
  );
}
