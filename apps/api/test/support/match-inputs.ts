import type { Random } from "../../dev/random";
import type { MatchInput } from "./types";

/** Noon UTC on a day counted from 1 January 2024, which is day 1. */
export function getDayTime(day: number): string {
  return new Date(Date.UTC(2024, 0, day, 12)).toISOString();
}

/** One side per player, with the placement at the same index. */
export function createRanking(playerIds: string[], placements: number[]): MatchInput {
  return {
    sides: playerIds.map((id, index) => ({ playerIds: [id], placement: placements[index] })),
  };
}

/** One side per player, with the score at the same index. */
export function createScoredMatch(playerIds: string[], scores: number[]): MatchInput {
  return { sides: playerIds.map((id, index) => ({ playerIds: [id], score: scores[index] })) };
}

export function createWin(winnerId: string, loserId: string, playedAt?: string): MatchInput {
  return { ...createRanking([winnerId, loserId], [1, 2]), playedAt };
}

export function createTeamWin(winnerIds: string[], loserIds: string[]): MatchInput {
  return {
    sides: [
      { playerIds: winnerIds, placement: 1 },
      { playerIds: loserIds, placement: 2 },
    ],
  };
}

/** Two to four sides of uneven teams, with ties, on one of so few days that played times collide. */
export function createRandomMatch(random: Random, playerIds: string[]): MatchInput {
  const sideCount = 2 + random.getInteger(3);
  const participantIds = random.pickItems(
    playerIds,
    sideCount + random.getInteger(playerIds.length - sideCount + 1),
  );
  return {
    playedAt: getDayTime(1 + random.getInteger(12)),
    sides: Array.from({ length: sideCount }, (_, sideIndex) => ({
      playerIds: participantIds.filter((_id, index) => index % sideCount === sideIndex),
      placement: 1 + random.getInteger(sideCount),
    })),
  };
}
