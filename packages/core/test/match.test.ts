import { describe, expect, it } from "vitest";
import {
  resolveMatchResult,
  validateMatch,
  type MatchRules,
  type SideDraft,
  type ValidationIssue,
} from "../src";

const NOW = new Date("2025-06-01T12:00:00Z");
const WIN = [createSide("a", 1), createSide("b", 2)];

/** Each character of `playerIds` is a player. */
function createSide(playerIds: string, placement?: number, score?: number): SideDraft {
  return { playerIds: [...playerIds], placement, score };
}

function createScoredSide(playerIds: string, score?: number): SideDraft {
  return createSide(playerIds, undefined, score);
}

function getIssues(
  sides: SideDraft[],
  rules: Partial<MatchRules> = {},
  playedAt = NOW,
): ValidationIssue[] {
  return validateMatch(
    { sides, playedAt },
    { mode: "team", now: NOW, eligiblePlayerIds: new Set("abcd"), ...rules },
  );
}

function getIssuePaths(...parameters: Parameters<typeof getIssues>): string[] {
  return getIssues(...parameters).map(({ path }) => path);
}

describe("validateMatch", () => {
  it.each([
    ["a win", WIN],
    ["a draw", [createSide("a", 1), createSide("b", 1)]],
    ["uneven teams", [createSide("abc", 2), createSide("d", 1)]],
    ["negative and decimal scores", [createScoredSide("a", -3), createScoredSide("b", 0.5)]],
    ["scores of zero", [createScoredSide("a", 0), createScoredSide("b", 0)]],
  ])("accepts %s", (_name, sides) => {
    expect(getIssues(sides)).toEqual([]);
  });

  it("refuses a player on two sides", () => {
    expect(getIssues([createSide("a", 1), createSide("a", 2)])).toEqual([
      { path: "sides.1.playerIds", message: "A player can only be on one side" },
    ]);
  });

  it.each([
    ["no side", [], "sides"],
    ["one side", [createSide("a", 1)], "sides"],
    ["an empty side", [createSide("a", 1), createSide("", 2)], "sides.1.playerIds"],
    ["a player twice on one side", [createSide("aa", 1), createSide("b", 2)], "sides.0.playerIds"],
    ["an ineligible player", [createSide("a", 1), createSide("z", 2)], "sides.1.playerIds"],
    ["a missing placement", [createSide("a", 1), createSide("b")], "sides.1.placement"],
    ["a missing score", [createScoredSide("a", 1), createScoredSide("b")], "sides.1.score"],
    ["a placement among scores", [createScoredSide("a", 1), createSide("b", 2)], "sides.1.score"],
    ["a side with both", [createSide("a", 1, 3), createScoredSide("b", 2)], "sides.0.score"],
  ])("refuses %s", (_name, sides, path) => {
    expect(getIssuePaths(sides)).toEqual([path]);
  });

  it.each([0, -1, 3, 1.5, NaN])("refuses placement %d of two sides", (placement) => {
    expect(getIssuePaths([createSide("a", 1), createSide("b", placement)])).toEqual([
      "sides.1.placement",
    ]);
  });

  it.each([NaN, Infinity, -1e13])("refuses score %d", (score) => {
    expect(getIssuePaths([createScoredSide("a", 1), createScoredSide("b", score)])).toEqual([
      "sides.1.score",
    ]);
  });

  it("refuses a team in individual mode", () => {
    expect(
      getIssuePaths([createSide("ab", 1), createSide("c", 2)], { mode: "individual" }),
    ).toEqual(["sides.0.playerIds"]);
  });

  it.each([
    { requiredPlayerId: "b", expected: [] },
    { requiredPlayerId: "c", expected: ["sides"] },
  ])(
    "reports $expected when player $requiredPlayerId must take part",
    ({ requiredPlayerId, expected }) => {
      expect(getIssuePaths(WIN, { requiredPlayerId })).toEqual(expected);
    },
  );

  it.each([
    { playerCount: 500, expected: [] },
    { playerCount: 501, expected: ["sides"] },
  ])("reports $expected for $playerCount participants", ({ playerCount, expected }) => {
    const playerIds = Array.from({ length: playerCount }, (_, index) => `player-${index}`);
    const sides = playerIds.map((id) => ({ playerIds: [id], placement: 1 }));

    expect(getIssuePaths(sides, { eligiblePlayerIds: new Set(playerIds) })).toEqual(expected);
  });

  it.each([
    { playedAt: "2025-06-01T12:05:00.000Z", expected: [] },
    { playedAt: "2025-06-01T12:05:00.001Z", expected: ["playedAt"] },
    { playedAt: "1800-01-01T00:00:00.000Z", expected: [] },
    { playedAt: "1799-12-31T23:59:59.999Z", expected: ["playedAt"] },
    { playedAt: "not a date", expected: ["playedAt"] },
  ])("reports $expected for played time $playedAt", ({ playedAt, expected }) => {
    expect(getIssuePaths(WIN, {}, new Date(playedAt))).toEqual(expected);
  });

  it("reports every faulty field at once", () => {
    expect(getIssuePaths([createSide("", 1), createSide("b")], {}, new Date("2030-01-01"))).toEqual(
      ["sides.0.playerIds", "sides.1.placement", "playedAt"],
    );
  });
});

describe("resolveMatchResult", () => {
  const scoredSides = [createScoredSide("a", 0), createScoredSide("b", 11)];

  it("lets the highest score win by default", () => {
    expect(resolveMatchResult({ sides: scoredSides })).toEqual({
      scoreOrder: "descending",
      sides: [
        { playerIds: ["a"], placement: 2, score: 0 },
        { playerIds: ["b"], placement: 1, score: 11 },
      ],
    });
  });

  it("lets the lowest score win when scoreOrder is ascending", () => {
    const { sides } = resolveMatchResult({ sides: scoredSides, scoreOrder: "ascending" });

    expect(sides.map(({ placement }) => placement)).toEqual([1, 2]);
  });

  it("stores placements in standard competition ranking", () => {
    const { sides } = resolveMatchResult({
      sides: [createSide("a", 1), createSide("b", 1), createSide("c", 2)],
    });

    expect(sides.map(({ placement }) => placement)).toEqual([1, 1, 3]);
  });

  it("drops the scoreOrder of a match entered by placement", () => {
    expect(resolveMatchResult({ sides: WIN, scoreOrder: "ascending" }).scoreOrder).toBeNull();
  });
});
