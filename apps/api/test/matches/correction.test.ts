import { expect, it } from "vitest";
import { expectError, expectFieldError } from "../support/assertions";
import { createLeague } from "../support/factories";
import { createWin, getDayTime } from "../support/match-inputs";

it("voids the original and saves a replacement at its time and seq", async () => {
  const { owner, a, b } = await createLeague();
  const original = await owner.submitWin(a, b, getDayTime(1));

  await owner.correctMatch(original.id, createWin(b, a), "Swapped");

  expect(await owner.listMatches()).toMatchObject([
    { status: "confirmed", correctedMatchId: original.id, seq: 1, playedAt: getDayTime(1) },
    { status: "voided", id: original.id, voidReason: "Swapped" },
  ]);
});

it("keeps the original's position among matches with the same time", async () => {
  const { owner, a, b, c } = await createLeague();
  const original = await owner.submitWin(a, c, getDayTime(1));
  await owner.submitWin(b, a, getDayTime(1));

  await owner.correctMatch(original.id, createWin(a, b));

  expect(await owner.getRating(a)).toBeCloseTo(1498.53, 2);
});

it("restores a player whom the replacement leaves out", async () => {
  const { owner, a, b, c } = await createLeague();
  const original = await owner.submitWin(a, b);

  await owner.correctMatch(original.id, createWin(a, c));

  expect(await owner.getPlayer(b)).toMatchObject({ rating: 1500, played: 0 });
});

it("replays the matches in between when it moves a match later", async () => {
  const { owner, a, b } = await createLeague();
  const original = await owner.submitWin(b, a, getDayTime(1));
  await owner.submitWin(a, b, getDayTime(2));

  await owner.correctMatch(original.id, createWin(b, a, getDayTime(3)));

  expect(await owner.getRating(a)).toBeCloseTo(1498.53, 2);
});

it("may include the original's deactivated player", async () => {
  const { owner, a, b } = await createLeague();
  const original = await owner.submitWin(a, b);
  await owner.updatePlayer(b, { active: false });

  await owner.correctMatch(original.id, createWin(b, a));

  expect(await owner.getRating(b)).toBe(1516);
});

it("refuses any other deactivated player", async () => {
  const { owner, a, b, c } = await createLeague();
  const original = await owner.submitWin(a, b);
  await owner.updatePlayer(c, { active: false });

  await expectFieldError(
    owner.correctMatch(original.id, createWin(a, c)),
    "match.sides.1.playerIds",
  );
});

it("leaves the original confirmed when the replacement is invalid", async () => {
  const { owner, a, b } = await createLeague();
  const original = await owner.submitWin(a, b);

  await expectError(owner.correctMatch(original.id, createWin(a, a)), 422, "invalid_input");

  expect(await owner.listMatches()).toEqual([original]);
});

it("refuses to correct a match a second time", async () => {
  const { owner, a, b } = await createLeague();
  const original = await owner.submitWin(a, b);
  await owner.correctMatch(original.id, createWin(b, a));

  await expectError(owner.correctMatch(original.id, createWin(b, a)), 422, "invalid_match_status");
});
