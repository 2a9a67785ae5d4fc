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

/** The RD that one-on-one play between equal players leads to. Null under Elo. */
export function getSettledRd(config: RatingConfig): number | null {
  const system = createRatingSystem(config);
  let state = system.initialState;
  for (let index = 0; index < SETTLING_MATCH_COUNT; index++) {
    const side = { placement: 1, members: [state] };
    state = rateMatch(system, [side, side])[0]![0]!;
  }
  return state.rd;
}
