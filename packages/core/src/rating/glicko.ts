// The steps that Glicko-1 and Glicko-2 share. Both compute on the logistic scale, where one unit
// is `scale` rating points. Symbols follow Glickman's "Example of the Glicko-2 system".
import type { Pairing } from "./types";

export const GLICKO1_SCALE = 400 / Math.LN10;

// Without these bounds, the published algorithms diverge on matches with many sides.
const MAX_DELTA = 700;
const MIN_EXPECTED_SCORE = 1e-9;

export type PeriodSummary = {
  /** The estimated variance v of the rating, from the results alone. */
  variance: number;
  /** The sum of g(φj) * (sj - E) over the pairings. */
  residual: number;
};

/** Glickman's g: how much an opponent with deviation `phi` counts. */
export function getWeight(phi: number): number {
  return 1 / Math.sqrt(1 + (3 * phi ** 2) / Math.PI ** 2);
}

export function getExpectedScore(muDifference: number, weight: number): number {
  const expectedScore = 1 / (1 + Math.exp(-weight * muDifference));
  return clamp(expectedScore, MIN_EXPECTED_SCORE, 1 - MIN_EXPECTED_SCORE);
}

/** Steps 3 and 4. */
export function summarizePeriod(
  rating: number,
  pairings: readonly Pairing[],
  scale: number,
): PeriodSummary {
  let information = 0;
  let residual = 0;
  for (const { opponent, score } of pairings) {
    const weight = getWeight(opponent.rd / scale);
    const expectedScore = getExpectedScore((rating - opponent.rating) / scale, weight);
    information += weight ** 2 * expectedScore * (1 - expectedScore);
    residual += weight * (score - expectedScore);
  }
  return { variance: 1 / information, residual };
}

/** Steps 7 and 8: the change in rating and the new RD, from the inflated deviation `phi`. */
export function applyPeriod(
  phi: number,
  { variance, residual }: PeriodSummary,
  scale: number,
): { delta: number; rd: number } {
  const newPhi = 1 / Math.sqrt(1 / phi ** 2 + 1 / variance);
  return {
    delta: clamp(scale * newPhi ** 2 * residual, -MAX_DELTA, MAX_DELTA),
    rd: scale * newPhi,
  };
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
