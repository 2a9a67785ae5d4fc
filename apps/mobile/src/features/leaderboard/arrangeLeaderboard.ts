import { rankPlayers } from "@laurel/core";
import type { LeaderboardEntry } from "@/api/generated/types.gen";

type Arrangement = {
  /** Null when first place is shared, or when nobody has a rank. */
  leader: LeaderboardEntry | null;
  rows: LeaderboardEntry[];
};

/** Splits the ranked `entries` into the panel and the rows. Hiding players re-ranks the rest. */
export function arrangeLeaderboard(
  entries: LeaderboardEntry[],
  hidesProvisional: boolean,
): Arrangement {
  const visibleEntries = hidesProvisional
    ? rankPlayers(entries.filter(({ provisional }) => !provisional))
    : entries;
  const [first, ...others] = visibleEntries;

  return first?.rank === 1 && others[0]?.rank !== 1
    ? { leader: first, rows: others }
    : { leader: null, rows: visibleEntries };
}
