import fc from "fast-check";
import rateWithLibrary from "glicko2-lite";
import { expect, it } from "vitest";
import { createSystem, rateIndividuals } from "./factories";

function createDecimalArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: 0, max: 100_000 }).map((step) => min + ((max - min) * step) / 100_000);
}

// Within these ranges none of the bounds applies, which the library does not have.
const playerArbitrary = fc.record({
  rating: createDecimalArbitrary(1200, 1800),
  rd: createDecimalArbitrary(30, 200),
  vol: createDecimalArbitrary(0.03, 0.08),
  placement: fc.integer({ min: 1, max: 3 }),
});

it("agrees with glicko2-lite for two to five players", () => {
  const opponentsArbitrary = fc.array(playerArbitrary, { minLength: 1, maxLength: 4 });

  fc.assert(
    fc.property(
      playerArbitrary,
      opponentsArbitrary,
      createDecimalArbitrary(0.2, 1.2),
      (player, opponents, tau) => {
        const players = [player, ...opponents];
        const results = opponents.map(({ rating, rd, placement }): rateWithLibrary.Opponent => [
          rating,
          rd,
          (1 + Math.sign(placement - player.placement)) / 2,
        ]);
        const expected = rateWithLibrary(player.rating, player.rd, player.vol, results, { tau });

        const [state] = rateIndividuals(
          createSystem("glicko2", { tau }),
          players,
          players.map(({ placement }) => placement),
        );

        expect(state?.rating).toBeCloseTo(expected.rating, 4);
        expect(state?.rd).toBeCloseTo(expected.rd, 4);
        expect(state?.vol).toBeCloseTo(expected.vol, 6);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
