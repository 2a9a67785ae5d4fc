import type { Match } from "@/api/generated/types.gen";
import { formatDayHeading, getLocalDayKey } from "@/format/dates";

export type MatchListItem =
  { type: "day"; key: string; heading: string } | { type: "match"; key: string; match: Match };

/** Puts a heading before the first match of each local day. `matches` are sorted by time. */
export function groupByDay(matches: Match[], now = new Date()): MatchListItem[] {
  const items: MatchListItem[] = [];
  let currentDayKey: string | undefined;
  for (const match of matches) {
    const dayKey = getLocalDayKey(match.playedAt);
    if (dayKey !== currentDayKey) {
      items.push({ type: "day", key: dayKey, heading: formatDayHeading(match.playedAt, now) });
      currentDayKey = dayKey;
    }
    items.push({ type: "match", key: match.id, match });
  }
  return items;
}
