import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import type { RatingPoint } from "@/api/generated/types.gen";
import { formatShortDate, formatTime } from "@/format/dates";
import { formatRating, formatRd } from "@/format/numbers";
import { joinDetails } from "@/format/text";

const maxTickCount = 4;

export type DateTick = { index: number; label: string };

/** Chooses the coarsest unit that still tells the two ends apart. */
function getTickFormatter(
  firstPlayedAt: string,
  lastPlayedAt: string,
): (instant: string) => string {
  const dayCount = differenceInCalendarDays(lastPlayedAt, firstPlayedAt);
  if (dayCount === 0) return formatTime;
  return (instant) => format(instant, dayCount < 300 ? "d MMM" : "MMM yyyy");
}

/** Labels up to four evenly spaced points with their local date, and no two in a row alike. */
export function getDateTicks(points: RatingPoint[]): DateTick[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return [];

  const formatTick = getTickFormatter(first.playedAt, last.playedAt);
  const step = (points.length - 1) / (maxTickCount - 1);
  const tickIndexes = Array.from({ length: maxTickCount }, (_, tickIndex) =>
    Math.round(tickIndex * step),
  );
  // The first point shares the first match's time, so next to that match it needs another label.
  const isFirstMatchLabelled = tickIndexes.includes(1);

  return points
    .map(({ playedAt }, index) => ({ playedAt, index }))
    .filter(({ index }) => tickIndexes.includes(index))
    .map(({ playedAt, index }) => ({
      index,
      label: index === 0 && isFirstMatchLabelled ? "Start" : formatTick(playedAt),
    }))
    .filter(({ label }, tickIndex, ticks) => label !== ticks[tickIndex - 1]?.label);
}

/** The tooltip's text. The point at index 0 is the rating before the first match shown. */
export function formatPoint(
  { rating, rd, playedAt }: RatingPoint,
  index: number,
  now = new Date(),
): string {
  const date = formatShortDate(playedAt, now);
  return joinDetails(
    formatRating(rating),
    rd !== null && formatRd(rd),
    index === 0 ? `before ${date}` : date,
  );
}

/** The screen-reader form of the chart. */
export function describeHistory(points: RatingPoint[], now = new Date()): string {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return "Rating chart, empty";

  const ratings = points.map(({ rating }) => rating);
  const describePoint = ({ rating, playedAt }: RatingPoint) =>
    `${formatRating(rating)} on ${formatShortDate(playedAt, now)}`;
  return [
    `Rating chart, from ${describePoint(first)} to ${describePoint(last)}.`,
    `Highest ${formatRating(Math.max(...ratings))}, lowest ${formatRating(Math.min(...ratings))}.`,
  ].join(" ");
}
