import { createComposite, toCompetitor } from "./composite";
import { getExpectedScore, getWeight, GLICKO1_SCALE } from "./glicko";
import type { RatingConfig } from "./params";
import { rateMatch } from "./rate-match";
import { createRatingSystem } from "./system";
import type { RatingState } from "./types";

const SETTLING_MATCH_COUNT = 500;

/** The chance that `side` beats `opponents`. Without RDs the weight is 1, which gives Elo's. */
export function getWinProbability(
  side: readonly RatingState[],
  opponents: readonly RatingState[],
): number {
  const own = createComposite(side.map(toCompetitor));
  const other = createComposite(opponents.map(toCompetitor));
  const weight = getWeight(Math.hypot(own.rd, other.rd) / GLICKO1_SCALE);
  return getExpectedScore((own.rating - other.rating) / GLICKO1_SCALE, weight);
}

/** The RD of two equal players who keep alternating wins. Null under Elo. */
export function getSettledRd(config: RatingConfig): number | null {
  const system = createRatingSystem(config);
  let winner = [system.initialState];
  let loser = [system.initialState];
  for (let index = 0; index < SETTLING_MATCH_COUNT; index++) {
    const states = rateMatch(system, [
      { placement: 1, members: winner },
      { placement: 2, members: loser },
    ]);
    loser = states[0]!;
    winner = states[1]!;
  }
  return winner[0]!.rd;
}
