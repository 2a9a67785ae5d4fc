import type { DEFAULT_PARAMS } from "./params";
import type { RatingSystem } from "./types";

export function createEloSystem({ initial, k }: typeof DEFAULT_PARAMS.elo): RatingSystem {
  return {
    initialState: { rating: initial, rd: null, vol: null },
    inflateRd: (rd) => rd,
    computeUpdate({ rating }, pairings) {
      let scoreDifference = 0;
      for (const { opponent, score } of pairings) {
        scoreDifference += score - 1 / (1 + 10 ** ((opponent.rating - rating) / 400));
      }
      return { delta: (k * scoreDifference) / pairings.length, rd: null, vol: null };
    },
  };
}
