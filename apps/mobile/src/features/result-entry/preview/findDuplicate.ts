import { resolveMatchResult } from "@laurel/core";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { Match, MatchInput } from "@/api/generated/types.gen";
import { isStruckThrough } from "@/features/matches/matchTexts";

const DUPLICATE_WINDOW_MINUTES = 10;

type ComparedSide = { playerIds: string[]; placement: number; score: number | null };

/** Equal for the same players and result, in any order of sides and members. */
function getResultKey(sides: ComparedSide[], includesScores: boolean): string {
  return sides
    .map(({ playerIds, placement, score }) =>
      [placement, includesScores ? score : null, ...[...playerIds].sort()].join(),
    )
    .sort()
    .join(";");
}

function hasSameResult(match: Match, input: MatchInput): boolean {
  const result = resolveMatchResult(input);
  // One player may report the score of a game, and the other only who won it.
  const includesScores = match.scoreOrder !== null && result.scoreOrder !== null;
  const savedSides = match.sides.map((side) => ({
    ...side,
    playerIds: side.members.map(({ playerId }) => playerId),
  }));
  return getResultKey(savedSides, includesScores) === getResultKey(result.sides, includesScores);
}

/** Finds the same result among those that someone else entered in the last ten minutes. */
export function findDuplicate(
  recentMatches: Match[],
  input: MatchInput,
  ownPlayerId: string,
  now = new Date(),
): Match | undefined {
  return recentMatches.find(
    (match) =>
      !isStruckThrough(match) &&
      match.enteredBy.playerId !== ownPlayerId &&
      differenceInMinutes(now, match.createdAt) < DUPLICATE_WINDOW_MINUTES &&
      hasSameResult(match, input),
  );
}
