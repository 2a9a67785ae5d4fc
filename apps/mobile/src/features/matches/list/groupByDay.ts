import { startOfDay } from "date-fns/startOfDay";
import type { Match } from "@/api/generated/types.gen";

export type MatchListItem =
  { type: "day"; key: string; day: Date } | { type: "match"; key: string; match: Match };

/** Puts the local day before its first match. `matches` are sorted by time. */
export function groupByDay(matches: Match[]): MatchListItem[] {
  const items: MatchListItem[] = [];
  let currentDayKey: string | undefined;
  for (const match of matches) {
    const day = startOfDay(match.playedAt);
    const dayKey = String(day.getTime());
    if (dayKey !== currentDayKey) items.push({ type: "day", key: dayKey, day });
    currentDayKey = dayKey;
    items.push({ type: "match", key: match.id, match });
  }
  return items;
}
