import type { LeaderboardEntry } from "@/api/generated/types.gen";
import { formatShortDate } from "@/format/dates";
import {
  describeChange,
  describeRecord,
  formatCount,
  formatOrdinal,
  formatRating,
  formatRd,
} from "@/format/numbers";
import { joinLabelParts } from "@/format/text";

/** Null unless the player is idle. */
export function formatLastPlayed({ idle, lastPlayedAt }: LeaderboardEntry): string | null {
  return idle && lastPlayedAt ? `Last played ${formatShortDate(lastPlayedAt)}` : null;
}

/** The sentence that a screen reader reads for a row or for the leader's panel. */
export function describeEntry(entry: LeaderboardEntry, isOwn: boolean): string {
  return joinLabelParts(
    entry.rank === null ? "Unranked" : formatOrdinal(entry.rank),
    entry.name,
    isOwn && "you",
    `rating ${formatRating(entry.rating)}`,
    entry.lastChange !== null && describeChange(entry.lastChange),
    entry.rd !== null && formatRd(entry.rd),
    entry.provisional && "provisional",
    formatCount(entry.played, "game"),
    entry.played > 0 && describeRecord(entry),
    formatLastPlayed(entry),
  );
}
