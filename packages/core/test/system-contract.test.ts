import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  normalizePlacements,
  rateMatch,
  SYSTEMS,
  type RatingState,
  type RatingSystem,
  type SideState,
} from "../src";
import { createState, createSystem, rateIndividuals, rateWin } from "./factories";

fc.configureGlobal({ seed: 1, numRuns: 300 });

function createStateArbitrary(system: RatingSystem): fc.Arbitrary<RatingState> {
  return fc
    .tuple(
      fc.integer({ min: -2_000_000, max: 12_000_000 }),
      fc.integer({ min: 30_000, max: 350_000 }),
    )
    .map(([rating, rd]) => createState(system, rating / 1000, rd / 1000));
}

function createSidesArbitrary(system: RatingSystem, maxTeamSize = 4): fc.Arbitrary<SideState[]> {
  const side = fc.record({
    placement: fc.integer({ min: 1, max: 8 }),
    members: fc.array(createStateArbitrary(system), { minLength: 1, maxLength: maxTeamSize }),
  });
  return fc.array(side, { minLength: 2, maxLength: 12, size: "max" });
}

function getDeltas(system: RatingSystem, sides: SideState[]): number[][] {
  return rateMatch(system, sides).map((states, sideIndex) =>
    states.map(({ rating }, index) => rating - sides[sideIndex]!.members[index]!.rating),
  );
}

describe.each(SYSTEMS)("%s", (name) => {
  const system = createSystem(name);
  const sidesArbitrary = createSidesArbitrary(system);

  it("starts a player at the initial parameter", () => {
    expect(createSystem(name, { initial: 1200 }).initialState.rating).toBe(1200);
  });

  it("uses the default for a parameter that is undefined", () => {
    expect(createSystem(name, { initial: undefined }).initialState.rating).toBe(1500);
  });

  it("moves equal players by opposite amounts", () => {
    const [winner, loser] = rateWin(system, system.initialState, system.initialState);

    expect(winner.rating).toBeGreaterThan(1500);
    expect(winner.rating - 1500).toBeCloseTo(1500 - loser.rating, 9);
  });

  it("rewards a win over a stronger opponent more", () => {
    const [overStronger] = rateWin(system, system.initialState, createState(system, 1700, 100));
    const [overWeaker] = rateWin(system, system.initialState, createState(system, 1300, 100));

    expect(overStronger.rating).toBeGreaterThan(overWeaker.rating);
  });

  it("raises the weaker player's rating in a draw", () => {
    const states = [createState(system, 1300, 100), createState(system, 1700, 100)];

    const [weaker] = rateIndividuals(system, states, [1, 1]);

    expect(weaker!.rating).toBeGreaterThan(1300);
  });

  it("gives bit-identical results for any order of sides", () => {
    const shuffledArbitrary = sidesArbitrary.chain((sides) =>
      fc.tuple(
        fc.constant(sides),
        fc.shuffledSubarray([...sides.keys()], { minLength: sides.length }),
      ),
    );

    fc.assert(
      fc.property(shuffledArbitrary, ([sides, order]) => {
        const states = rateMatch(system, sides);

        const shuffledStates = rateMatch(
          system,
          order.map((index) => sides[index]!),
        );

        expect(shuffledStates).toEqual(order.map((index) => states[index]));
      }),
    );
  });

  it("gives bit-identical results for a reversed order of members", () => {
    fc.assert(
      fc.property(sidesArbitrary, (sides) => {
        const reversedSides = sides.map((side) => ({
          ...side,
          members: [...side.members].reverse(),
        }));

        const states = rateMatch(system, reversedSides).map((members) => members.reverse());

        expect(states).toEqual(rateMatch(system, sides));
      }),
    );
  });

  it("depends only on the order of the placements", () => {
    fc.assert(
      fc.property(sidesArbitrary, (sides) => {
        const placements = normalizePlacements(sides.map(({ placement }) => placement));
        const normalizedSides = sides.map((side, index) => ({
          ...side,
          placement: placements[index]!,
        }));

        expect(rateMatch(system, normalizedSides)).toEqual(rateMatch(system, sides));
      }),
    );
  });

  it("does not mutate its input", () => {
    fc.assert(
      fc.property(sidesArbitrary, (sides) => {
        const snapshot = JSON.stringify(sides);

        rateMatch(system, sides);

        expect(JSON.stringify(sides)).toBe(snapshot);
      }),
    );
  });

  it("gives every member of a team the same change", () => {
    fc.assert(
      fc.property(sidesArbitrary, (sides) => {
        for (const deltas of getDeltas(system, sides)) {
          expect(Math.max(...deltas) - Math.min(...deltas)).toBeLessThan(1e-9);
        }
      }),
    );
  });

  it("never lowers the rating of a sole winner", () => {
    fc.assert(
      fc.property(createStateArbitrary(system), sidesArbitrary, (winner, others) => {
        const [winnerDeltas] = getDeltas(system, [{ placement: 0, members: [winner] }, ...others]);

        expect(winnerDeltas![0]).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  it("changes no rating by more than 700", () => {
    fc.assert(
      fc.property(sidesArbitrary, (sides) => {
        expect(Math.max(...getDeltas(system, sides).flat().map(Math.abs))).toBeLessThan(700.000001);
      }),
    );
  });

  it("stays bounded over 500 matches of 20 sides", () => {
    const placementsArbitrary = fc.array(fc.integer({ min: 1, max: 20 }), {
      minLength: 20,
      maxLength: 20,
    });
    let states = Array.from({ length: 20 }, () => system.initialState);

    for (const placements of fc.sample(placementsArbitrary, 500)) {
      states = rateIndividuals(system, states, placements);
    }

    for (const { rating, rd, vol } of states) {
      expect(Math.abs(rating - 1500)).toBeLessThan(1000);
      expect(rd ?? 0).toBeLessThanOrEqual(350);
      expect(vol ?? 0).toBeLessThanOrEqual(0.1);
    }
  });
});

it("conserves the sum of individual Elo ratings", () => {
  const system = createSystem("elo");

  fc.assert(
    fc.property(createSidesArbitrary(system, 1), (sides) => {
      const deltaSum = getDeltas(system, sides)
        .flat()
        .reduce((sum, delta) => sum + delta);

      expect(deltaSum).toBeCloseTo(0, 8);
    }),
  );
});
