import { createResultSchema, type ResultRules } from "@/features/result-entry/resultSchema";
import {
  getCopiedValues,
  getCorrectionValues,
  type ResultValues,
} from "@/features/result-entry/resultValues";
import { createMatch, createSide } from "../support/matchObjects";
import { createValues } from "./createValues";

const RULES: ResultRules = {
  mode: "individual",
  eligiblePlayerIds: new Set(["Ada", "Ben"]),
  isCorrection: false,
};
const TEAMS = [["Ada"], ["Ben"]];

function getFirstIssue(
  values: ResultValues,
  overrides: Partial<ResultRules> = {},
): string | undefined {
  const issue = createResultSchema({ ...RULES, ...overrides }).safeParse(values).error?.issues[0];
  return issue && `${issue.path.join(".")}: ${issue.message}`;
}

it("reads a decimal comma and a negative score", () => {
  const { match } = createResultSchema(RULES).parse(
    createValues(TEAMS, [], { scores: ["2,5", "-3"] }),
  );

  expect(match.sides.map(({ score }) => score)).toEqual([2.5, -3]);
});

it("leaves out scores that were typed before a switch to placements", () => {
  const values = createValues(TEAMS, [1, 2], { entryMode: "placement", scores: ["1", "9"] });

  expect(createResultSchema(RULES).parse(values).match).toEqual({
    sides: [
      { playerIds: ["Ada"], placement: 1 },
      { playerIds: ["Ben"], placement: 2 },
    ],
  });
});

it.each([
  ["sides.0.placement: Choose who won", createValues(TEAMS)],
  ["sides.0.score: Enter a score", createValues(TEAMS, [], { scores: ["", ""] })],
  ["sides.1.score: Enter the score as a number", createValues(TEAMS, [], { scores: ["1", "1-"] })],
  [
    "playedAt: The played time can't be in the future",
    createValues(TEAMS, [1, 2], { playedAt: new Date(3000, 0) }),
  ],
])("reports %j", (expected, values) => {
  expect(getFirstIssue(values)).toBe(expected);
});

it("reports a missing reporter apart from the sides' own errors", () => {
  expect(getFirstIssue(createValues(TEAMS, [1, 2]), { requiredPlayerId: "Cy" })).toBe(
    "lineup: You can only enter matches you played in",
  );
});

it("requires a reason for a correction", () => {
  expect(getFirstIssue(createValues(TEAMS, [1, 2]), { isCorrection: true })).toBe(
    "reason: Give a reason",
  );
});

describe("prefilled values", () => {
  const sides = [createSide(["Ada"], 1, -2.5), createSide(["Ben"], 2, 0)];
  const match = createMatch({ sides, scoreOrder: "ascending" });

  it("reproduce the original in a correction", () => {
    expect(createResultSchema(RULES).parse(getCorrectionValues(match)).match).toEqual({
      playedAt: "2024-03-08T12:00:00.000Z",
      scoreOrder: "ascending",
      sides: [
        { playerIds: ["Ada"], score: -2.5 },
        { playerIds: ["Ben"], score: 0 },
      ],
    });
  });

  it("hold only the players for a rematch", () => {
    expect(getCopiedValues(match)).toEqual(
      createValues(TEAMS, [], { scores: ["", ""], scoreOrder: "ascending" }),
    );
  });

  it("hold the whole result of a rejected match", () => {
    expect(getCopiedValues({ ...match, status: "rejected" })).toMatchObject({
      scores: ["-2.5", "0"],
      playedAt: new Date("2024-03-08T12:00:00.000Z"),
    });
  });
});
