import { getParticipantIds } from "@laurel/core";
import { ApiError } from "@/api/ApiError";
import { getLeaderboard, getMatch, getRatings, listMatches } from "@/api/generated/sdk.gen";
import type { LeaderboardEntry, Match, MatchInput, PlayerRating } from "@/api/generated/types.gen";

export type PreviewData = {
  ratings: PlayerRating[];
  laterMatchCount: number;
  /** Empty when the ranks after this match cannot be known without a replay. */
  leaderboard: LeaderboardEntry[];
  recentMatches: Match[];
};

/** Whether replacing `original` changes the ratings of `match`'s own participants only. */
function hasSameTimeAndPlayers(original: Match, match: MatchInput): boolean {
  const playerIds = new Set(getParticipantIds(match));
  return (
    match.playedAt === original.playedAt &&
    original.sides.every(({ members }) => members.every(({ playerId }) => playerIds.has(playerId)))
  );
}

/** Bypasses the cache, since a preview from stale ratings would differ from what is saved. */
export async function fetchPreviewData(
  competitionId: string,
  match: MatchInput,
  original: Match | undefined,
): Promise<PreviewData> {
  const path = { competitionId };
  const playerIds = getParticipantIds(match);
  const [{ data: ratings }, { data: leaderboard }, { data: recentMatches }] = await Promise.all([
    getRatings({
      path,
      query: {
        playerIds: playerIds.join(),
        asOfTime: match.playedAt,
        correctedMatchId: original?.id,
      },
    }),
    getLeaderboard({ path }),
    listMatches({ path, query: { playerId: playerIds[0] } }),
  ]);

  const { laterMatchCount } = ratings;
  const hasRanks = laterMatchCount === 0 && (!original || hasSameTimeAndPlayers(original, match));
  return {
    ratings: ratings.items,
    laterMatchCount,
    leaderboard: hasRanks ? leaderboard.items : [],
    recentMatches: recentMatches.items.filter(({ id }) => id !== original?.id),
  };
}

export async function isMatchSaved(competitionId: string, matchId: string): Promise<boolean> {
  try {
    await getMatch({ path: { competitionId, matchId } });
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.code === "match_not_found") return false;
    throw error;
  }
}
