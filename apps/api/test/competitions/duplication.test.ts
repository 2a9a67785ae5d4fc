import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createRandom } from "../../dev/random";
import { expectFieldError, expectFreshReplay, getDerivedState } from "../support/assertions";
import {
  addAdmin,
  addMember,
  addPlayers,
  createCompetition,
  createLeague,
} from "../support/factories";
import { createRandomMatch, getDayTime } from "../support/match-inputs";

it("copies the settings", async () => {
  const settings = {
    name: "Foosball",
    description: "Fridays",
    mode: "team",
    reportingPolicy: "approval",
    params: { initial: 1000, k: 20 },
  } as const;
  const owner = await createCompetition(settings);

  const copy = await owner.duplicateCompetition();

  expect(await copy.getCompetition()).toMatchObject(settings);
});

it("makes the caller the owner on their own player, and unlinks the rest", async () => {
  const admin = await addAdmin(await createCompetition());

  const copy = await admin.duplicateCompetition();

  expect(await copy.listPlayers()).toMatchObject([
    { id: copy.playerId, name: "Admin", role: "owner" },
    { name: "Owner", role: "member", userId: null },
  ]);
});

it("starts without history by default", async () => {
  const { owner, a } = await createLeague();
  await owner.submitWin(owner.playerId, a);

  const copy = await owner.duplicateCompetition();

  expect(await copy.getCompetition()).toMatchObject({
    matchCount: 0,
    locked: false,
    standing: { rating: 1500, played: 0 },
  });
});

it("copies only the confirmed matches", async () => {
  const { owner, a, b } = await createLeague({ reportingPolicy: "approval" });
  const member = await addMember(owner);
  await owner.submitWin(a, b, getDayTime(1));
  await owner.voidMatch((await owner.submitWin(a, b)).id);
  await member.submitWin(member.playerId, a);

  const copy = await owner.duplicateCompetition({ includeMatches: true });

  expect(await copy.listMatches()).toMatchObject([
    { status: "confirmed", playedAt: getDayTime(1) },
  ]);
});

it("rates the history afresh under another system", async () => {
  const { owner, a } = await createLeague({ params: { k: 20 } });
  await owner.submitWin(owner.playerId, a);

  const copy = await owner.duplicateCompetition({ system: "glicko2", includeMatches: true });

  expect(await copy.getRating(copy.playerId)).toBeCloseTo(1662.3109, 3);
});

it("reproduces a history of several pages exactly under the same system", async () => {
  const random = createRandom(11);
  const owner = await createCompetition({ system: "glicko1", mode: "team" });
  const playerIds = await addPlayers(owner, 6);
  await owner.submitBatch(Array.from({ length: 450 }, () => createRandomMatch(random, playerIds)));

  const copy = await owner.duplicateCompetition({ includeMatches: true });

  expect(await getDerivedState(copy)).toEqual(await getDerivedState(owner));
});

it("takes further matches after the copied ones", async () => {
  const { owner, a, b } = await createLeague();
  await owner.submitWin(a, b, getDayTime(1));
  const copy = await owner.duplicateCompetition({ includeMatches: true });
  const [leader] = await copy.getLeaderboard();

  const match = await copy.submitWin(copy.playerId, leader!.playerId, getDayTime(1));

  expect(match.seq).toBe(2);
  await expectFreshReplay(copy);
});

it("invites the linked users to their players on request", async () => {
  const owner = await createCompetition();
  const member = await addMember(owner);

  const copy = await owner.duplicateCompetition({ inviteMembers: true });

  expect(await member.listInvitations()).toMatchObject([
    { competitionId: copy.competitionId, player: { name: "Member" } },
  ]);
});

it("does not invite a user who has left", async () => {
  const owner = await createCompetition();
  const member = await addMember(owner);
  await member.leaveCompetition();

  await owner.duplicateCompetition({ inviteMembers: true });

  expect(await member.listInvitations()).toEqual([]);
});

it("counts a retry once", async () => {
  const owner = await createCompetition();
  const id = randomUUID();

  await owner.duplicateCompetition({ id });
  await owner.duplicateCompetition({ id });

  expect(await owner.listCompetitions()).toHaveLength(2);
});

it("refuses the source's own id for the copy", async () => {
  const owner = await createCompetition();

  await expectFieldError(owner.duplicateCompetition({ id: owner.competitionId }), "id");
});

it("refuses a parameter that the new system lacks", async () => {
  const owner = await createCompetition();

  await expectFieldError(
    owner.duplicateCompetition({ system: "glicko2", params: { k: 20 } }),
    "params.k",
  );
});
