import { describe, expect, it } from "vitest";
import { getPlacementsFromScores, rateMatch, type RatingState, type RatingSystem } from "../src";
import { createState, createSystem, expectState, rateIndividuals, rateWin } from "./factories";

// Each value is [rating, rd].
const REFERENCE_VALUES = [
  {
    name: "elo",
    winner: [1516],
    afterDraw: [1500],
    threeSides: [[1423.8254], [1493.9149], [1682.2597]],
    teams: [[1620.4821], [1320.4821], [1529.5179]],
  },
  {
    name: "glicko1",
    winner: [1662.212, 290.2305],
    afterDraw: [1500, 290.2305],
    threeSides: [
      [1456.2061, 83.902],
      [1462.092, 134.6181],
      [1672.9286, 67.7672],
    ],
    teams: [
      [1695.6632, 68.0785],
      [1395.6632, 220.7182],
      [1517.557, 102.542],
    ],
  },
  {
    name: "glicko2",
    winner: [1662.3109, 290.319],
    afterDraw: [1500, 290.319],
    threeSides: [
      [1448.9697, 78.0526],
      [1463.3626, 132.0643],
      [1678.7115, 59.8694],
    ],
    teams: [
      [1693.6241, 60.0812],
      [1393.6241, 219.1003],
      [1520.3923, 97.6972],
    ],
  },
] as const;

describe.each(REFERENCE_VALUES)("$name with default parameters", (expected) => {
  const system = createSystem(expected.name);
  const newPlayer = system.initialState;

  it("rates a new player who beats a new player", () => {
    const [winner] = rateWin(system, newPlayer, newPlayer);

    expectState(winner, expected.winner);
  });

  it("rates new players who draw", () => {
    const states = rateIndividuals(system, [newPlayer, newPlayer], [1, 1]);

    for (const state of states) expectState(state, expected.afterDraw);
  });

  it("rates three sides with a tie for second", () => {
    const before = [
      createState(system, 1400, 80),
      createState(system, 1500, 150),
      createState(system, 1700, 60),
    ];

    const states = rateIndividuals(system, before, [1, 2, 2]);

    expected.threeSides.forEach((values, index) => expectState(states[index], values));
  });

  it("rates a team of two that beats a single player", () => {
    const states = rateMatch(system, [
      { placement: 1, members: [createState(system, 1600, 60), createState(system, 1300, 250)] },
      { placement: 2, members: [createState(system, 1550, 100)] },
    ]).flat();

    expected.teams.forEach((values, index) => expectState(states[index], values));
  });
});

describe("Glickman's example", () => {
  function rateExample(system: RatingSystem): RatingState {
    const states = [
      createState(system, 1500, 200),
      createState(system, 1400, 30),
      createState(system, 1550, 100),
      createState(system, 1700, 300),
    ];
    return rateIndividuals(system, states, [3, 4, 1, 1])[0]!;
  }

  it("gives the paper's rating and RD under Glicko-1", () => {
    expectState(rateExample(createSystem("glicko1", { c: 0 })), [1464.1065, 151.3989]);
  });

  it("gives the paper's rating and RD under Glicko-2", () => {
    expectState(rateExample(createSystem("glicko2")), [1464.0507, 151.5165]);
  });

  it("gives the paper's volatility under Glicko-2", () => {
    expect(rateExample(createSystem("glicko2")).vol).toBeCloseTo(0.059996, 6);
  });
});

describe("Elo", () => {
  const system = createSystem("elo");
  const newPlayer = system.initialState;

  it("keeps fractions from one match to the next", () => {
    const [winner, loser] = rateWin(system, ...rateWin(system, newPlayer, newPlayer));

    expectState(winner, [1530.5305]);
    expectState(loser, [1469.4695]);
  });

  it.each([
    { scores: [10, 5, 5, 5, 1], expected: [1516, 1500, 1500, 1500, 1484] },
    { scores: [5, 1, 5, 10, 5], expected: [1500, 1484, 1500, 1516, 1500] },
  ])("rates five new players who score $scores", ({ scores, expected }) => {
    const placements = getPlacementsFromScores(scores, "descending");

    const states = rateIndividuals(
      system,
      scores.map(() => newPlayer),
      placements,
    );

    expect(states.map(({ rating }) => rating)).toEqual(expected);
  });

  it("moves each member of two equal teams by 16", () => {
    const members = [newPlayer, newPlayer];

    const states = rateMatch(system, [
      { placement: 1, members },
      { placement: 2, members },
    ]);

    expect(states.flat().map(({ rating }) => rating)).toEqual([1516, 1516, 1484, 1484]);
  });

  it("uses the given initial rating and k", () => {
    const custom = createSystem("elo", { initial: 1000, k: 10 });

    const [winner] = rateWin(custom, custom.initialState, custom.initialState);

    expect(winner.rating).toBe(1005);
  });
});
