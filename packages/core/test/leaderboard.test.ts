import { describe, expect, it } from "vitest";
import { getDisplayedChange, isIdle, isProvisional, rankPlayers } from "../src";

function getRanks(ratings: number[]): (number | null)[] {
  return rankPlayers(ratings.map((rating) => ({ rating, played: 1 }))).map(({ rank }) => rank);
}

describe("rankPlayers", () => {
  it("sorts the highest rating first", () => {
    const players = [999, 1600, 1500].map((rating) => ({ rating, played: 1 }));

    expect(rankPlayers(players).map(({ rating }) => rating)).toEqual([1600, 1500, 999]);
  });

  it("skips the ranks that a tie takes up", () => {
    expect(getRanks([1516, 1484, 1516, 1484])).toEqual([1, 1, 3, 3]);
  });

  it("shares a rank between equal rounded ratings", () => {
    expect(getRanks([1500.4, 1499.5, 1499.4])).toEqual([1, 1, 3]);
  });

  it("lists players without a match last and without a rank", () => {
    expect(
      rankPlayers([
        { rating: 1500, played: 0 },
        { rating: 1484, played: 1 },
      ]),
    ).toEqual([
      { rating: 1484, played: 1, rank: 1 },
      { rating: 1500, played: 0, rank: null },
    ]);
  });

  it("does not mutate its input", () => {
    const players = [
      { rating: 1484, played: 1 },
      { rating: 1516, played: 1 },
    ];

    rankPlayers(players);

    expect(players).toEqual([
      { rating: 1484, played: 1 },
      { rating: 1516, played: 1 },
    ]);
  });
});

it.each([
  { rd: 110, expected: false },
  { rd: 110.01, expected: true },
  { rd: null, expected: false },
])("isProvisional is $expected for RD $rd", ({ rd, expected }) => {
  expect(isProvisional(rd)).toBe(expected);
});

it.each([
  { latestTime: "2025-04-01T00:00:00Z", expected: false },
  { latestTime: "2025-04-01T00:00:01Z", expected: true },
])("isIdle is $expected from 1 January to $latestTime", ({ latestTime, expected }) => {
  expect(isIdle(new Date("2025-01-01T00:00:00Z"), new Date(latestTime))).toBe(expected);
});

it.each([
  { before: 1500.4, after: 1500.6, expected: 1 },
  { before: 1500.6, after: 1501.4, expected: 0 },
  { before: 1500, after: 1484, expected: -16 },
])("displays $before to $after as $expected", ({ before, after, expected }) => {
  expect(getDisplayedChange(before, after)).toBe(expected);
});
