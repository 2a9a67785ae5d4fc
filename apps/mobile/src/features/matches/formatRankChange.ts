import { formatOrdinal } from "@/format/numbers";

/** Describes a move on the leaderboard. A null rank means that the player is not ranked. */
export function formatRankChange(before: number | null, after: number | null): string | undefined {
  if (after === null) return before === null ? undefined : "no longer ranked";
  const ordinal = formatOrdinal(after);
  if (before === null) return `enters ${ordinal}`;
  if (before === after) return `stays ${ordinal}`;
  return `${after < before ? "up" : "down"} to ${ordinal}`;
}
