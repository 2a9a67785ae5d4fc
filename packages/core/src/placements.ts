export const SCORE_ORDERS = ["descending", "ascending"] as const;
export const OUTCOMES = ["win", "draw", "loss"] as const;

/** "descending" means that the highest score wins. */
export type ScoreOrder = (typeof SCORE_ORDERS)[number];
export type Outcome = (typeof OUTCOMES)[number];

/** Standard competition ranking, lowest value first: 1, 1, 2 becomes 1, 1, 3. */
export function normalizePlacements(values: readonly number[]): number[] {
  return values.map((value) => 1 + values.filter((other) => other < value).length);
}

export function getPlacementsFromScores(scores: readonly number[], order: ScoreOrder): number[] {
  return normalizePlacements(order === "ascending" ? scores : scores.map((score) => -score));
}

/** A sole first place is a win, a shared first place a draw, and anything else a loss. */
export function getOutcome(placement: number, sides: readonly { placement: number }[]): Outcome {
  if (placement !== 1) return "loss";
  return sides.filter((side) => side.placement === 1).length === 1 ? "win" : "draw";
}
