import { applyPeriod, GLICKO1_SCALE, summarizePeriod } from "./glicko";
import type { DEFAULT_PARAMS } from "./params";
import type { RatingSystem } from "./types";

export function createGlicko1System(params: typeof DEFAULT_PARAMS.glicko1): RatingSystem {
  const { initial, initialRd, c, minRd } = params;
  return {
    initialState: { rating: initial, rd: initialRd, vol: null },
    inflateRd: (rd) => Math.min(Math.sqrt(rd ** 2 + c ** 2), initialRd),
    computeUpdate(competitor, pairings) {
      const summary = summarizePeriod(competitor.rating, pairings, GLICKO1_SCALE);
      const { delta, rd } = applyPeriod(competitor.rd / GLICKO1_SCALE, summary, GLICKO1_SCALE);
      return { delta, rd: Math.max(rd, minRd), vol: null };
    },
  };
}
