import { scaleLinear, type ScaleLinear } from "d3-scale";
import { area, line } from "d3-shape";
import type { RatingPoint } from "@/api/generated/types.gen";

// Keeps a run of draws from filling the chart with noise, and the gridlines on whole numbers.
const MIN_RATING_SPAN = 40;
const GRIDLINE_COUNT = 4;
const MIN_DENSE_POINT_COUNT = 150;
const TREND_RADIUS = 4;

type PlotArea = { left: number; right: number; top: number; bottom: number };

export type ChartGeometry = {
  plot: PlotArea;
  /** Maps a point's index to x. */
  scaleX: ScaleLinear<number, number>;
  /** Maps a rating to y. */
  scaleY: ScaleLinear<number, number>;
  gridRatings: number[];
  linePath: string;
  /** A moving average, for a line too dense to follow. Null otherwise. */
  trendPath: string | null;
  /** Null without RDs. */
  bandPath: string | null;
};

/** Leaves room for the narrowest band only. A newcomer's RD would flatten the whole line. */
function getRatingDomain(points: RatingPoint[]): [number, number] {
  const ratings = points.map(({ rating }) => rating);
  const lowest = Math.min(...ratings);
  const highest = Math.max(...ratings);
  const lowestRd = Math.min(...points.map(({ rd }) => rd ?? 0));
  const padding = Math.max(lowestRd, (MIN_RATING_SPAN - (highest - lowest)) / 2);
  return [lowest - padding, highest + padding];
}

function getMovingAverage(points: RatingPoint[]): RatingPoint[] {
  return points.map((point, index) => {
    const neighbours = points.slice(Math.max(0, index - TREND_RADIUS), index + TREND_RADIUS + 1);
    const ratingSum = neighbours.reduce((sum, { rating }) => sum + rating, 0);
    return { ...point, rating: ratingSum / neighbours.length };
  });
}

/**
 * Spaces the points evenly, not by time: ratings move per match, and an evening's matches would
 * otherwise collapse into one vertical line.
 */
export function getChartGeometry(points: RatingPoint[], plot: PlotArea): ChartGeometry {
  const scaleX = scaleLinear([0, points.length - 1], [plot.left, plot.right]).clamp(true);
  const scaleY = scaleLinear(getRatingDomain(points), [plot.bottom, plot.top]).nice().clamp(true);

  const drawLine = line<RatingPoint>()
    .x((_point, index) => scaleX(index))
    .y(({ rating }) => scaleY(rating));
  const drawBand = area<RatingPoint>()
    .defined(({ rd }) => rd !== null)
    .x((_point, index) => scaleX(index))
    .y0(({ rating, rd }) => scaleY(rating - (rd ?? 0)))
    .y1(({ rating, rd }) => scaleY(rating + (rd ?? 0)));

  // A reduced history alternates between highs and lows, and a second pass removes that ripple.
  const trend =
    points.length < MIN_DENSE_POINT_COUNT ? null : getMovingAverage(getMovingAverage(points));

  return {
    plot,
    scaleX,
    scaleY,
    gridRatings: scaleY.ticks(GRIDLINE_COUNT),
    linePath: drawLine(points) ?? "",
    trendPath: trend && drawLine(trend),
    bandPath: drawBand(trend ?? points),
  };
}

/** The index of the highest rating. Null if only index 0, which precedes every match, has it. */
export function findPeakIndex(points: RatingPoint[]): number | null {
  const ratings = points.map(({ rating }) => rating);
  const peakIndex = ratings.lastIndexOf(Math.max(...ratings));
  return peakIndex > 0 ? peakIndex : null;
}

export function findNearestIndex({ scaleX }: ChartGeometry, x: number): number {
  return Math.round(scaleX.invert(x));
}
