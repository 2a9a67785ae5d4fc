import { describe, expect, it } from "vitest";
import { getSettledRd, getWinProbability, type RatingState } from "../src";

function createSide(ratings: number[], rd: number | null = null): RatingState[] {
  return ratings.map((rating) => ({ rating, rd, vol: null }));
}

describe("getWinProbability", () => {
  it("is Elo's expected score without RDs", () => {
    expect(getWinProbability(createSide([1900]), createSide([1500]))).toBeCloseTo(10 / 11, 12);
  });

  it("gives the value of Glickman's paper for 1400/80 against 1500/150", () => {
    expect(getWinProbability(createSide([1400], 80), createSide([1500], 150))).toBeCloseTo(
      0.376,
      3,
    );
  });

  it("uses a team's mean rating", () => {
    expect(getWinProbability(createSide([1700, 1300]), createSide([1500]))).toBe(0.5);
  });

  it("sums to 1 over both sides", () => {
    const side = createSide([1650, 1420], 60);
    const opponents = createSide([1480], 300);

    expect(getWinProbability(side, opponents) + getWinProbability(opponents, side)).toBeCloseTo(
      1,
      12,
    );
  });
});

describe("getSettledRd", () => {
  it("is 110.6 with Glicko-1's defaults", () => {
    expect(getSettledRd({ system: "glicko1", params: {} })).toBeCloseTo(110.6, 1);
  });

  it("is 84 under Glicko-1 with c = 20", () => {
    expect(getSettledRd({ system: "glicko1", params: { c: 20 } })).toBeCloseTo(84, 0);
  });

  it("is null under Elo", () => {
    expect(getSettledRd({ system: "elo", params: {} })).toBeNull();
  });
});
