import {
  createRatingSystem,
  rateMatch,
  SYSTEMS,
  type RatingState,
  type SystemName,
} from "@laurel/core";
import { describe, expect, it } from "vitest";
import { createRandom } from "../../dev/random";
import { expectFreshReplay } from "../support/assertions";
import { addPlayers, createCompetition, createLeague } from "../support/factories";
import { createRandomMatch, getDayTime } from "../support/match-inputs";
import { applyRandomOperation, createEmptyHistory } from "../support/random-operations";
import type { MatchInput } from "../support/types";

/** Rates `inputs` in memory, by played time and then in array order. */
function computeStates(systemName: SystemName, inputs: MatchInput[]): Map<string, RatingState> {
  const system = createRatingSystem({ system: systemName, params: {} });
  const states = new Map<string, RatingState>();
  for (const { sides } of inputs.toSorted((a, b) => a.playedAt!.localeCompare(b.playedAt!))) {
    const sideStates = sides.map(({ placement, playerIds }) => ({
      placement: placement!,
      members: playerIds.map((id) => states.get(id) ?? system.initialState),
    }));
    const newStates = rateMatch(system, sideStates).flat();
    sides
      .flatMap(({ playerIds }) => playerIds)
      .forEach((id, index) => states.set(id, newStates[index]!));
  }
  return states;
}

it("rates a back-dated match before the later ones", async () => {
  const { owner, a, b } = await createLeague();
  await owner.submitWin(b, a, "2024-01-01T10:00:00Z");

  await owner.submitWin(a, b, "2024-01-01T09:00:00Z");

  expect(await owner.getRating(a)).toBeCloseTo(1498.53, 2);
  expect(await owner.getRating(b)).toBeCloseTo(1501.47, 2);
});

it("rates matches with the same time in the order of entry", async () => {
  const { owner, a, b, c, d } = await createLeague();
  await owner.submitWin(a, b, getDayTime(2));
  await owner.submitWin(b, a, getDayTime(2));

  await owner.submitWin(c, d, getDayTime(1));

  expect(await owner.getRating(a)).toBeCloseTo(1498.53, 2);
});

it("carries a back-dated match through to players who were not in it", async () => {
  const { owner, a, b, c } = await createLeague();
  await owner.submitWin(c, a, getDayTime(2));

  await owner.submitWin(a, b, getDayTime(1));

  expect(await owner.getRating(c)).toBeCloseTo(1516.74, 2);
});

describe.each(SYSTEMS)("under %s", (system) => {
  it.each([101, 20_202])(
    "equals a fresh competition after random operations from seed %d",
    async (seed) => {
      const random = createRandom(seed);
      const history = await createEmptyHistory(system);

      for (let index = 0; index < 60; index++) await applyRandomOperation(history, random);

      await expectFreshReplay(history.owner);
    },
  );

  it("equals core's ratings bit for bit after a void in a history of many chunks", async () => {
    const random = createRandom(7);
    const owner = await createCompetition({ system, mode: "team" });
    const playerIds = await addPlayers(owner, 8);
    const inputs = Array.from({ length: 1000 }, () => createRandomMatch(random, playerIds));
    const matches = await owner.submitBatch(inputs);
    const voidedIndex = inputs.findIndex(({ playedAt }) => playedAt === getDayTime(2));

    await owner.voidMatch(matches[voidedIndex]!.id);

    const players = (await owner.listPlayers()).filter(({ played }) => played > 0);
    const states = new Map(players.map(({ id, rating, rd, vol }) => [id, { rating, rd, vol }]));
    expect(states).toEqual(computeStates(system, inputs.toSpliced(voidedIndex, 1)));
  });
});
