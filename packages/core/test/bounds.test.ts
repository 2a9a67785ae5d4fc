import { describe, expect, it } from "vitest";
import { createState, createSystem, expectState, rateIndividuals, rateWin } from "./factories";

describe.each(["glicko1", "glicko2"] as const)("%s", (name) => {
  const system = createSystem(name);

  it("clamps the change of an extreme upset to 700", () => {
    const field = Array.from({ length: 20 }, () => createState(system, 3000, 30));

    const [winner] = rateIndividuals(
      system,
      [system.initialState, ...field],
      [1, ...field.map(() => 2)],
    );

    expect(winner!.rating).toBe(2200);
  });

  it("stays finite after an upset whose expected score would round to 0", () => {
    const states = rateWin(system, createState(system, 0, 30), createState(system, 1e6, 30));

    expect(
      states.flatMap(({ rating, rd, vol }) => [rating, rd, vol ?? 0]).every(Number.isFinite),
    ).toBe(true);
  });
});

describe("Glicko-1", () => {
  it("floors the new RD at minRd", () => {
    const system = createSystem("glicko1", { minRd: 300 });

    const [winner] = rateWin(system, system.initialState, system.initialState);

    expect(winner.rd).toBe(300);
  });

  it("does not inflate an RD beyond initialRd", () => {
    const system = createSystem("glicko1", { c: 200 });

    const [winner] = rateWin(system, system.initialState, system.initialState);

    expectState(winner, [1662.212, 290.2305]);
  });
});

describe("Glicko-2", () => {
  const system = createSystem("glicko2");

  it("rates 8000/30 losing to 1500/30", () => {
    const [winner, loser] = rateWin(
      system,
      createState(system, 1500, 30),
      createState(system, 8000, 30),
    );

    expect(winner.rating).toBeCloseTo(1505.7803, 3);
    expect(loser.rating).toBeCloseTo(7994.2197, 3);
  });

  it("raises the volatility of a 10000/30 player who loses to 0/30", () => {
    const [, loser] = rateWin(system, createState(system, 0, 30), createState(system, 10_000, 30));

    expect(loser.vol).toBeGreaterThan(0.06);
  });

  it("caps the RD of a new player who loses to 3000/30", () => {
    const [, loser] = rateWin(system, createState(system, 3000, 30), system.initialState);

    expect(loser.rating).toBeCloseTo(1499.8702, 3);
    expect(loser.rd).toBe(350);
  });

  it.each([
    { initialVol: 0.06, expected: 0.1 },
    { initialVol: 0.15, expected: 0.15 },
  ])(
    "caps the volatility at $expected when initialVol is $initialVol",
    ({ initialVol, expected }) => {
      const custom = createSystem("glicko2", { initialVol, tau: 1.2 });
      const field = Array.from({ length: 30 }, () => createState(custom, 2000, 30));

      const [winner] = rateIndividuals(
        custom,
        [createState(custom, 1000, 30), ...field],
        [1, ...field.map(() => 2)],
      );

      expect(winner!.vol).toBe(expected);
    },
  );

  it("stays stable when two players alternate wins 250,000 times", { timeout: 60_000 }, () => {
    let winner = system.initialState;
    let loser = system.initialState;

    for (let index = 0; index < 250_000; index++) [winner, loser] = rateWin(system, loser, winner);

    for (const { rating, rd } of [winner, loser]) {
      expect(Math.abs(rating - 1500)).toBeLessThan(10);
      expect(rd).toBeCloseTo(77.95, 2);
    }
  });
});
