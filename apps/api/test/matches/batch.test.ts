import { expect, it } from "vitest";
import { expectFieldError } from "../support/assertions";
import { addPlayers, createCompetition, createLeague } from "../support/factories";
import { createRanking, createWin, getDayTime } from "../support/match-inputs";

it("assigns seq in array order", async () => {
  const { owner, a, b } = await createLeague();
  await owner.submitWin(a, b);

  const matches = await owner.submitBatch([
    createWin(a, b, getDayTime(2)),
    createWin(a, b, getDayTime(1)),
  ]);

  expect(matches).toMatchObject([
    { seq: 2, playedAt: getDayTime(2) },
    { seq: 3, playedAt: getDayTime(1) },
  ]);
});

it("rates in order of played time", async () => {
  const { owner, a, b } = await createLeague();

  await owner.submitBatch([createWin(b, a, getDayTime(2)), createWin(a, b, getDayTime(1))]);

  expect(await owner.getRating(a)).toBeCloseTo(1498.53, 2);
});

it("names the index and field of an invalid match, and stores nothing", async () => {
  const { owner, a, b } = await createLeague();

  const request = owner.submitBatch([createWin(a, b), createWin(b, a), createWin(a, a)]);

  await expectFieldError(request, "matches.2.sides.1.playerIds");
  expect(await owner.listMatches()).toEqual([]);
});

it("accepts 1,000 matches", async () => {
  const { owner, a, b } = await createLeague();

  await owner.submitBatch(Array.from({ length: 1000 }, () => createWin(a, b)));

  expect(await owner.getPlayer(a)).toMatchObject({ played: 1000, wins: 1000 });
});

it.each([0, 1001])("refuses %d matches", async (matchCount) => {
  const { owner, a, b } = await createLeague();

  await expectFieldError(
    owner.submitBatch(Array.from({ length: matchCount }, () => createWin(a, b))),
    "matches",
  );
});

it("refuses more than 10,000 participants", async () => {
  const owner = await createCompetition();
  const playerIds = await addPlayers(owner, 11);
  const input = createRanking(
    playerIds,
    playerIds.map(() => 1),
  );

  await expectFieldError(owner.submitBatch(Array.from({ length: 910 }, () => input)), "matches");
});
