import {
  getExpectedLineup,
  removeSide,
  togglePlayer,
  type Lineup,
} from "@/features/result-entry/lineup";
import { getNextPlacement } from "@/features/result-entry/placements";
import { createMatch, createSide } from "../support/matchObjects";
import { createValues } from "./createValues";

const SINGLES = getExpectedLineup("individual", undefined);
const DOUBLES = getExpectedLineup("team", undefined);

function getTeamsAfterTaps(playerIds: string[], lineup: Lineup): string[][] {
  const values = playerIds.reduce(
    (current, id) => togglePlayer(current, id, lineup),
    createValues([[], []]),
  );
  return values.sides.map((side) => side.playerIds);
}

describe("togglePlayer", () => {
  it("adds a side for a third player", () => {
    expect(getTeamsAfterTaps(["A", "B", "C"], SINGLES)).toEqual([["A"], ["B"], ["C"]]);
  });

  it("lets a chosen player fill an empty side too", () => {
    expect(getTeamsAfterTaps(["A", "A"], SINGLES)).toEqual([["A"], ["A"]]);
  });

  it("takes a chosen player off once the sides are full", () => {
    expect(getTeamsAfterTaps(["A", "B", "A"], SINGLES)).toEqual([[], ["B"]]);
  });

  it("removes the side of a player who is taken off a match of many sides", () => {
    expect(getTeamsAfterTaps(["A", "B", "C", "B"], SINGLES)).toEqual([["A"], ["C"]]);
  });

  it("fills one team before the next", () => {
    expect(getTeamsAfterTaps(["A", "B", "C", "D"], DOUBLES)).toEqual([
      ["A", "B"],
      ["C", "D"],
    ]);
  });

  it("fills teams to the size of the last match's", () => {
    const sides = [createSide(["A", "B", "C"], 1), createSide(["D", "E", "F"], 2)];
    const triples = getExpectedLineup("team", createMatch({ sides }));

    expect(getTeamsAfterTaps(["A", "B", "C", "D"], triples)).toEqual([["A", "B", "C"], ["D"]]);
  });
});

describe("removeSide", () => {
  it.each([
    { placements: [1, 2, 3, 4], removedIndex: 1, expected: [1, 2, 3] },
    { placements: [1, 2, 2, 4], removedIndex: 1, expected: [1, 2, 3] },
    { placements: [1, 1, 2, 3], removedIndex: 0, expected: [1, 2, 3] },
    { placements: [1, 2, 3, null], removedIndex: 0, expected: [1, 2, null] },
    { placements: [1, null, null], removedIndex: 2, expected: [null, null] },
  ])(
    "turns $placements without index $removedIndex into $expected",
    ({ placements, removedIndex, expected }) => {
      const values = createValues(
        placements.map(() => []),
        placements,
      );

      expect(removeSide(values, removedIndex).sides.map(({ placement }) => placement)).toEqual(
        expected,
      );
    },
  );

  it("keeps each remaining score with its side", () => {
    const values = createValues([["A"], ["B"], ["C"]], [], { scores: ["1", "2", "3"] });

    expect(removeSide(values, 0).scores).toEqual(["2", "3"]);
  });
});

describe("getNextPlacement", () => {
  it.each([
    { placements: [null, null, null], expected: 1 },
    { placements: [null, 1, null], expected: 2 },
    { placements: [1, 2, 2, null], expected: 4 },
    { placements: [1, 3, null], expected: 2 },
  ])("follows $placements with $expected", ({ placements, expected }) => {
    expect(getNextPlacement(placements.map((placement) => ({ playerIds: [], placement })))).toBe(
      expected,
    );
  });
});
