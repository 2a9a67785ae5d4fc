import { createEloSystem } from "./elo";
import { createGlicko1System } from "./glicko1";
import { createGlicko2System } from "./glicko2";
import { DEFAULT_PARAMS, resolveParams, type RatingConfig } from "./params";
import type { RatingSystem } from "./types";

export function createRatingSystem(config: RatingConfig): RatingSystem {
  const params = resolveParams(config);
  switch (config.system) {
    case "elo":
      return createEloSystem({ ...DEFAULT_PARAMS.elo, ...params });
    case "glicko1":
      return createGlicko1System({ ...DEFAULT_PARAMS.glicko1, ...params });
    case "glicko2":
      return createGlicko2System({ ...DEFAULT_PARAMS.glicko2, ...params });
  }
}
