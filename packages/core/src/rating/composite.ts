import type { Competitor, RatingState } from "./types";

export function toCompetitor({ rating, rd, vol }: RatingState): Competitor {
  return { rating, rd: rd ?? 0, vol: vol ?? 0 };
}

/** A team has the mean rating and the root-mean-square RD and volatility of its members. */
export function createComposite(members: readonly Competitor[]): Competitor {
  // rateMatch recognizes a lone member by identity, and then computes one update instead of two.
  if (members.length === 1) return members[0]!;
  return {
    rating: getMean(members.map(({ rating }) => rating)),
    rd: Math.sqrt(getMean(members.map(({ rd }) => rd ** 2))),
    vol: Math.sqrt(getMean(members.map(({ vol }) => vol ** 2))),
  };
}

// Floating-point addition is not associative, so sorting makes the members' order irrelevant.
function getMean(values: number[]): number {
  return values.sort((a, b) => a - b).reduce((sum, value) => sum + value) / values.length;
}
