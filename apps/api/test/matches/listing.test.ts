import { expect, it } from "vitest";
import { expectFieldError } from "../support/assertions";
import { addPlayers, createCompetition, createLeague } from "../support/factories";
import { createRanking, createWin, getDayTime } from "../support/match-inputs";
import type { Match } from "../support/types";

function getSeqs(matches: Match[]): number[] {
  return matches.map(({ seq }) => seq);
}

it.each(["1", "2", "200"])(
  "lists by played time and then seq, newest first, in pages of %s",
  async (limit) => {
    const { owner, a, b } = await createLeague();
    await owner.submitBatch([2, 1, 2, 3, 2].map((day) => createWin(a, b, getDayTime(day))));

    expect(getSeqs(await owner.listMatches({ limit }))).toEqual([4, 5, 3, 1, 2]);
  },
);

it("gives no cursor with a last page that is exactly full", async () => {
  const { owner, a, b } = await createLeague();
  await owner.submitBatch([createWin(a, b), createWin(a, b)]);

  expect((await owner.getMatchPage({ limit: "2" })).nextCursor).toBeNull();
});

it("repeats no match when one is added between two pages", async () => {
  const { owner, a, b } = await createLeague();
  await owner.submitBatch([createWin(a, b), createWin(a, b), createWin(a, b)]);
  const { nextCursor } = await owner.getMatchPage({ limit: "2" });
  await owner.submitWin(a, b);

  expect(getSeqs(await owner.listMatches({ cursor: nextCursor! }))).toEqual([1]);
});

it("pages between a match and its correction, which share a time and a seq", async () => {
  const { owner, a, b } = await createLeague();
  const original = await owner.submitWin(a, b);
  const replacement = await owner.correctMatch(original.id, createWin(b, a));

  expect(await owner.listMatches({ limit: "1" })).toMatchObject([
    { id: replacement.id },
    { id: original.id },
  ]);
});

it("pages through matches played before 1970", async () => {
  const { owner, a, b } = await createLeague();
  await owner.submitBatch([
    createWin(a, b, "1800-01-01T00:00:00Z"),
    createWin(a, b, "1800-01-02T00:00:00Z"),
  ]);

  expect(getSeqs(await owner.listMatches({ limit: "1" }))).toEqual([2, 1]);
});

it("loses no match when large matches shorten the pages", async () => {
  const owner = await createCompetition();
  const playerIds = await addPlayers(owner, 20);
  const input = createRanking(
    playerIds,
    playerIds.map(() => 1),
  );
  await owner.submitBatch(Array.from({ length: 120 }, () => input));

  expect(await owner.listMatches({ limit: "200" })).toHaveLength(120);
});

it("filters by status", async () => {
  const { owner, a, b } = await createLeague();
  await owner.submitWin(a, b);
  await owner.voidMatch((await owner.submitWin(a, b)).id);

  expect(getSeqs(await owner.listMatches({ status: "voided" }))).toEqual([2]);
});

it("filters by player across pages", async () => {
  const { owner, a, b, c } = await createLeague();
  await owner.submitBatch([createWin(a, b), createWin(b, c), createWin(c, a)]);

  expect(getSeqs(await owner.listMatches({ playerId: a, limit: "1" }))).toEqual([3, 1]);
});

it("combines the status and player filters", async () => {
  const { owner, a, b, c } = await createLeague();
  await owner.submitBatch([createWin(a, b), createWin(b, c)]);
  await owner.voidMatch((await owner.submitWin(a, c)).id);

  expect(getSeqs(await owner.listMatches({ playerId: a, status: "confirmed" }))).toEqual([1]);
});

it.each([
  ["limit", "0"],
  ["limit", "201"],
  ["status", "deleted"],
  ["cursor", "not-a-cursor"],
  ["playerId", "7"],
])("refuses %s=%s", async (name, value) => {
  const owner = await createCompetition();

  await expectFieldError(owner.getMatchPage({ [name]: value }), name);
});
