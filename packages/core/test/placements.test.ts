import { expect, it } from "vitest";
import { getOutcome, getPlacementsFromScores, normalizePlacements } from "../src";

it.each([
  { values: [1, 1, 2], expected: [1, 1, 3] },
  { values: [3, 2, 2], expected: [3, 1, 1] },
  { values: [2, 2], expected: [1, 1] },
  { values: [1, 2, 2, 3], expected: [1, 2, 2, 4] },
])("normalizes placements $values to $expected", ({ values, expected }) => {
  expect(normalizePlacements(values)).toEqual(expected);
});

it.each([
  { scores: [10, 5, 5, 5, 1], order: "descending", expected: [1, 2, 2, 2, 5] },
  { scores: [9, 10, 100], order: "descending", expected: [3, 2, 1] },
  { scores: [0, -0], order: "descending", expected: [1, 1] },
  { scores: [-2, 1.5, -2.5], order: "ascending", expected: [2, 3, 1] },
] as const)("ranks scores $scores in $order order", ({ scores, order, expected }) => {
  expect(getPlacementsFromScores(scores, order)).toEqual(expected);
});

it.each([
  { placement: 1, placements: [1, 2, 3], expected: "win" },
  { placement: 1, placements: [1, 1, 3], expected: "draw" },
  { placement: 2, placements: [1, 2, 3], expected: "loss" },
  { placement: 2, placements: [1, 2, 2], expected: "loss" },
])(
  "counts placement $placement of $placements as a $expected",
  ({ placement, placements, expected }) => {
    const sides = placements.map((value) => ({ placement: value }));

    expect(getOutcome(placement, sides)).toBe(expected);
  },
);
