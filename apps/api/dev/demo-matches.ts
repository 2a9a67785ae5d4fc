import { normalizePlacements, type SideDraft } from "@laurel/core";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "../src/durations";
import type { DemoCompetition } from "./demo-data";
import type { Random } from "./random";

export type DemoMatch = { playedAt: Date; sides: SideDraft[] };

const NEWCOMER_DAY_COUNT = 7;
// The range of the random term in a player's result. The skill term ranges from 0 to 1.
const NOISE_AMPLITUDE = 1.8;

/** Generates a history up to `now` in which stronger players win more often. */
export function generateMatches(
  demo: DemoCompetition,
  playerIds: string[],
  now: Date,
  random: Random,
): DemoMatch[] {
  const matches: DemoMatch[] = [];
  for (let daysAgo = demo.dayCount; daysAgo >= 0; daysAgo--) {
    const sessionStart = addMilliseconds(now, -daysAgo * DAY_MS);
    sessionStart.setHours(demo.startHour, random.getInteger(20), 0, 0);
    if (!demo.weekdays.includes(sessionStart.getDay())) continue;

    const presentIds = playerIds.filter(
      (_, index) => daysAgo <= NEWCOMER_DAY_COUNT || demo.playerNames[index] !== demo.newcomerName,
    );
    const matchCount = 1 + random.getInteger(demo.maxMatchesPerDay);
    for (let index = 0; index < matchCount; index++) {
      const playedAt = addMilliseconds(sessionStart, index * 17 * MINUTE_MS);
      matches.push({ playedAt, sides: generateSides(demo, presentIds, random) });
    }
  }
  return matches.filter(({ playedAt }) => playedAt < now);
}

function generateSides(demo: DemoCompetition, playerIds: string[], random: Random): SideDraft[] {
  const { sideCounts, sideSize, winningScore } = demo;
  const sideCount = sideCounts[random.getInteger(sideCounts.length)]!;
  const participantIds = random.pickItems(playerIds, sideCount * sideSize);
  const lineups = Array.from({ length: sideCount }, (_, index) =>
    participantIds.slice(index * sideSize, (index + 1) * sideSize),
  );
  // Lower is better, as with placements.
  const results = lineups.map((lineup) =>
    lineup.reduce(
      (sum, id) =>
        sum + playerIds.indexOf(id) / playerIds.length + NOISE_AMPLITUDE * random.getFraction(),
      0,
    ),
  );

  if (winningScore === undefined) {
    const placements = normalizePlacements(results.map((result) => Math.round(result * 8)));
    return lineups.map((lineup, index) => ({ playerIds: lineup, placement: placements[index] }));
  }
  const losingScore = winningScore - 2 - random.getInteger(6);
  return lineups.map((lineup, index) => ({
    playerIds: lineup,
    score: results[index] === Math.min(...results) ? winningScore : losingScore,
  }));
}
