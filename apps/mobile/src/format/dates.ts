import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** A Date or an ISO 8601 instant. Every function here formats it in the device's time zone. */
type Instant = Date | string;

/** "2027-01-08": equal for two instants on the same local day. */
export function getLocalDayKey(instant: Instant): string {
  return format(instant, "yyyy-MM-dd");
}

/** "17:30" */
export function formatTime(instant: Instant): string {
  return format(instant, "HH:mm");
}

/** "8 Jan", or "8 Jan 2025" in another year. */
export function formatShortDate(instant: Instant, now = new Date()): string {
  return format(instant, isSameYear(instant, now) ? "d MMM" : "d MMM yyyy");
}

/** "Today", "Yesterday", "Friday 8 January", with the year when it differs. */
export function formatDayHeading(instant: Instant, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return format(instant, isSameYear(instant, now) ? "EEEE d MMMM" : "EEEE d MMMM yyyy");
}

/** For use inside a sentence: "today", "yesterday", "Friday" within a week, then "8 Jan". */
export function formatRelativeDay(instant: Instant, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) return "today";
  if (dayCount === 1) return "yesterday";
  if (dayCount > 1 && dayCount < 7) return format(instant, "EEEE");
  return formatShortDate(instant, now);
}

/** For use inside a sentence: "today 12:15", "8 Jan 17:30". */
export function formatRelativeDateTime(instant: Instant, now = new Date()): string {
  return `${formatRelativeDay(instant, now)} ${formatTime(instant)}`;
}

/** "Today 12:15", "8 Jan 17:30". */
export function formatDateTime(instant: Instant, now = new Date()): string {
  const text = formatRelativeDateTime(instant, now);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
