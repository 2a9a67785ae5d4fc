import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { MINUTE_MS } from "../../src/durations";
import { expectError, expectFieldError } from "../support/assertions";
import { createLeague } from "../support/factories";
import { createWin } from "../support/match-inputs";
import { advanceClock } from "../support/server";
import type { MatchInput } from "../support/types";

function createKeyedWin(winnerId: string, loserId: string, id = randomUUID()): MatchInput {
  return { ...createWin(winnerId, loserId), id };
}

it("returns the stored match for a later retry without a played time", async () => {
  const { owner, a, b } = await createLeague();
  const input = createKeyedWin(a, b);
  const match = await owner.submitMatch(input);
  advanceClock(MINUTE_MS);

  expect(await owner.submitMatch(input)).toEqual(match);
});

it("counts simultaneous retries once", async () => {
  const { owner, a, b } = await createLeague();
  const input = createKeyedWin(a, b);

  await Promise.all([1, 2, 3].map(() => owner.submitMatch(input)));

  expect(await owner.getPlayer(a)).toMatchObject({ rating: 1516, played: 1 });
});

it("counts equal matches without an id separately", async () => {
  const { owner, a, b } = await createLeague();

  await owner.submitWin(a, b);
  await owner.submitWin(a, b);

  expect(await owner.getRating(a)).toBeCloseTo(1530.53, 2);
});

it("refuses a known id with a different input", async () => {
  const { owner, a, b } = await createLeague();
  const id = randomUUID();
  await owner.submitMatch(createKeyedWin(a, b, id));

  await expectError(owner.submitMatch(createKeyedWin(b, a, id)), 422, "match_already_saved");
});

it("accepts a retry that has become invalid since the first attempt", async () => {
  const { owner, a, b } = await createLeague();
  const input = createKeyedWin(a, b);
  await owner.submitMatch(input);
  await owner.updatePlayer(a, { active: false });
  await owner.updateCompetition({ archived: true });

  expect(await owner.submitMatch(input)).toMatchObject({ id: input.id });
});

it("does not restore a voided match on a retry", async () => {
  const { owner, a, b } = await createLeague();
  const input = createKeyedWin(a, b);
  await owner.voidMatch((await owner.submitMatch(input)).id);

  expect(await owner.submitMatch(input)).toMatchObject({ status: "voided" });
});

it("keeps equal ids of two competitions apart", async () => {
  const [league, otherLeague] = [await createLeague(), await createLeague()];
  const id = randomUUID();
  await league.owner.submitMatch(createKeyedWin(league.a, league.b, id));
  await otherLeague.owner.submitMatch(createKeyedWin(otherLeague.a, otherLeague.b, id));

  await otherLeague.owner.voidMatch(id);

  expect(await league.owner.getMatch(id)).toMatchObject({ status: "confirmed" });
});

it("stores only the new matches of a partly retried batch", async () => {
  const { owner, a, b } = await createLeague();
  const inputs = [createKeyedWin(a, b), createKeyedWin(a, b)];
  await owner.submitBatch(inputs.slice(0, 1));

  const matches = await owner.submitBatch(inputs);

  expect(matches).toMatchObject([
    { id: inputs[0]!.id, seq: 1 },
    { id: inputs[1]!.id, seq: 2 },
  ]);
});

it("refuses a batch that holds one id twice", async () => {
  const { owner, a, b } = await createLeague();
  const input = createKeyedWin(a, b);

  await expectFieldError(owner.submitBatch([input, input]), "matches.1.id");
});

it("counts a retried correction once", async () => {
  const { owner, a, b } = await createLeague();
  const original = await owner.submitWin(a, b);
  const input = createKeyedWin(b, a);
  await owner.correctMatch(original.id, input);

  await owner.correctMatch(original.id, input);

  expect(await owner.getPlayer(b)).toMatchObject({ rating: 1516, played: 1 });
});
