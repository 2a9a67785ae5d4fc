import { describe, expect, it } from "vitest";
import {
  getParamNames,
  resolveParams,
  validateParams,
  type RatingParams,
  type SystemName,
} from "../src";

function getIssuePaths(system: SystemName, params: RatingParams): string[] {
  return validateParams({ system, params }).map(({ path }) => path);
}

it.each([
  ["elo", { initial: 1500, k: 32 }],
  ["glicko1", { initial: 1500, initialRd: 350, c: 34.6, minRd: 30 }],
  ["glicko2", { initial: 1500, initialRd: 350, initialVol: 0.06, tau: 0.5 }],
] as const)("fills in the defaults of %s", (system, expected) => {
  expect(resolveParams({ system, params: {} })).toEqual(expected);
});

it("lists only a system's own parameter names", () => {
  expect(getParamNames("glicko1")).toEqual(["initial", "initialRd", "c", "minRd"]);
});

describe.each([
  ["elo", "initial", 0, 10_000],
  ["elo", "k", 1, 400],
  ["glicko2", "initialRd", 30, 500],
  ["glicko1", "c", 0, 200],
  ["glicko1", "minRd", 0, 350],
  ["glicko2", "initialVol", 0.01, 0.2],
  ["glicko2", "tau", 0.2, 1.2],
] as const)("%s parameter %s", (system, name, min, max) => {
  it.each([min, max])("accepts %d", (value) => {
    expect(getIssuePaths(system, { [name]: value })).toEqual([]);
  });

  it.each([min - 0.001, max + 0.001, NaN])("refuses %d", (value) => {
    expect(getIssuePaths(system, { [name]: value })).toEqual([`params.${name}`]);
  });
});

it("refuses a minRd above the given initialRd", () => {
  expect(getIssuePaths("glicko1", { initialRd: 100, minRd: 101 })).toEqual(["params.minRd"]);
});

it("refuses a parameter of another system", () => {
  expect(getIssuePaths("elo", { tau: 0.5 })).toEqual(["params.tau"]);
});

it("treats a parameter that is undefined as omitted", () => {
  expect(resolveParams({ system: "elo", params: { k: undefined } })).toEqual({
    initial: 1500,
    k: 32,
  });
});
