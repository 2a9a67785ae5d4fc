import {
  getSettledRd,
  isProvisional,
  PROVISIONAL_RD,
  validateParams,
  type RatingConfig,
} from "@laurel/core";

export const SUGGESTED_C = 20;

type SettledRdAdvice = { message: string; shouldSuggestC: boolean };

/** Null under Elo, and while a parameter is invalid. */
export function getSettledRdAdvice(config: RatingConfig): SettledRdAdvice | null {
  const settledRd = validateParams(config).length === 0 ? getSettledRd(config) : null;
  if (settledRd === null) return null;

  const opening = `With regular play, RD settles at about ${Math.round(settledRd)}.`;
  if (!isProvisional(settledRd)) {
    return {
      message: `${opening} Players are provisional until theirs falls to ${PROVISIONAL_RD}.`,
      shouldSuggestC: false,
    };
  }
  return {
    message: `${opening} That is above ${PROVISIONAL_RD}, so everyone would stay provisional.`,
    shouldSuggestC:
      config.system === "glicko1" &&
      !isProvisional(getSettledRd({ ...config, params: { ...config.params, c: SUGGESTED_C } })),
  };
}
