import { getParticipantIds } from "@laurel/core";
import { ApiError } from "@/api/ApiError";
import {
  getCompetition,
  getLeaderboard,
  getMatch,
  getRatings,
  listMatches,
} from "@/api/generated/sdk.gen";
import type {
  Competition,
  LeaderboardEntry,
  Match,
  MatchInput,
  PlayerRating,
} from "@/api/generated/types.gen";

type PreviewData = {
  competition: Competition;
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

/** Bypasses the cache, since a preview from stale data would differ from what is saved. */
export async function fetchPreviewData(
  competitionId: string,
  match: MatchInput,
  original: Match | undefined,
): Promise<PreviewData> {
  const path = { competitionId };
  const playerIds = getParticipantIds(match);
  const [competition, ratings, leaderboard, recentMatches] = await Promise.all([
    getCompetition({ path }),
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

  const { laterMatchCount } = ratings.data;
  const hasRanks = laterMatchCount === 0 && (!original || hasSameTimeAndPlayers(original, match));
  return {
    competition: competition.data,
    ratings: ratings.data.items,
    laterMatchCount,
    leaderboard: hasRanks ? leaderboard.data.items : [],
    recentMatches: recentMatches.data.items.filter(({ id }) => id !== original?.id),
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
