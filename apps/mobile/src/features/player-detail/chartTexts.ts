import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import type { RatingPoint } from "@/api/generated/types.gen";
import { formatShortDate } from "@/format/dates";
import { formatRating, formatRd } from "@/format/numbers";
import { joinDetails } from "@/format/text";

// Beyond this, a day and month alone could be mistaken for another year's.
const MAX_DAY_COUNT_WITHOUT_YEAR = 300;

type DateTick = { index: number; label: string };

/** Longer labels get fewer ticks, so that they never touch on a narrow screen. */
function getTickStyle(dayCount: number): { pattern: string; tickCount: number } {
  if (dayCount === 0) return { pattern: "HH:mm", tickCount: 4 };
  if (dayCount <= MAX_DAY_COUNT_WITHOUT_YEAR) return { pattern: "d MMM", tickCount: 4 };
  return { pattern: "MMM yyyy", tickCount: 3 };
}

/** Labels a few evenly spaced points with their local date or time, and no two in a row alike. */
export function getDateTicks(points: RatingPoint[]): DateTick[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return [];

  const { pattern, tickCount } = getTickStyle(
    differenceInCalendarDays(last.playedAt, first.playedAt),
  );
  const step = (points.length - 1) / (tickCount - 1);
  const tickIndexes = Array.from({ length: tickCount }, (_, count) => Math.round(count * step));
  const ticks = points
    .map(({ playedAt }, index) => ({ index, playedAt }))
    .filter(({ index }) => tickIndexes.includes(index))
    .map(({ index, playedAt }) => ({ index, label: format(playedAt, pattern) }));

  return ticks.flatMap((tick, tickIndex) => {
    if (tick.label !== ticks[tickIndex + 1]?.label) return [tick];
    return tickIndex === 0 ? [{ ...tick, label: "Start" }] : [];
  });
}

/** The tooltip's text until the user touches the chart. */
export function formatPeak({ rating, playedAt }: RatingPoint, now = new Date()): string {
  return joinDetails(`Peak ${formatRating(rating)}`, formatShortDate(playedAt, now));
}

/** The tooltip's text for a touched point. Index 0 is the rating before the first match shown. */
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
