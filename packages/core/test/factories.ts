import { expect } from "vitest";
import {
  createRatingSystem,
  rateMatch,
  type RatingParams,
  type RatingState,
  type RatingSystem,
  type SystemName,
} from "../src";

const TOLERANCE = 0.001;

export function createSystem(system: SystemName, params: RatingParams = {}): RatingSystem {
  return createRatingSystem({ system, params });
}

/** A state with only the fields that `system` has. */
export function createState(system: RatingSystem, rating: number, rd: number): RatingState {
  return { ...system.initialState, rating, rd: system.initialState.rd === null ? null : rd };
}

/** Rates one-player sides, and returns the new states in the same order. */
export function rateIndividuals(
  system: RatingSystem,
  states: RatingState[],
  placements: number[],
): RatingState[] {
  const sides = states.map((state, index) => ({ placement: placements[index]!, members: [state] }));
  return rateMatch(system, sides).flat();
}

export function rateWin(
  system: RatingSystem,
  winner: RatingState,
  loser: RatingState,
): [winner: RatingState, loser: RatingState] {
  const [newWinner, newLoser] = rateIndividuals(system, [winner, loser], [1, 2]);
  return [newWinner!, newLoser!];
}

/** Compares to within 0.001. An omitted `rd` must be null. */
export function expectState(state: RatingState | undefined, [rating, rd]: readonly number[]): void {
  expect(Math.abs(state!.rating - rating!), `rating ${state!.rating}`).toBeLessThan(TOLERANCE);
  if (rd === undefined) expect(state!.rd).toBeNull();
  else expect(Math.abs(state!.rd! - rd), `rd ${state!.rd}`).toBeLessThan(TOLERANCE);
}
