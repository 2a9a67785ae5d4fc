import { describe, expect, it } from "vitest";
import { expectError } from "../support/assertions";
import { findTablesContaining } from "../support/database-contents";
import {
  addAdmin,
  addMember,
  createAccount,
  createCompetition,
  createLeague,
} from "../support/factories";
import { createWin } from "../support/match-inputs";

describe("ownership transfer", () => {
  it("makes the successor the owner and the caller an admin", async () => {
    const owner = await createCompetition();
    const account = await createAccount();
    const member = await addMember(owner, account);

    await owner.transferOwnership(member.playerId);

    expect(await owner.getCompetition()).toMatchObject({ role: "admin", ownerId: account.id });
    expect(await member.getCompetition()).toMatchObject({ role: "owner" });
  });

  it("is refused for an unlinked player", async () => {
    const { owner, a } = await createLeague();

    await expectError(owner.transferOwnership(a), 422, "player_not_linked");
  });

  it("is refused for a user who has requested deletion", async () => {
    const owner = await createCompetition();
    const member = await addMember(owner);
    await member.requestDeletion();

    await expectError(owner.transferOwnership(member.playerId), 422, "player_not_linked");
  });

  it("leaves one owner when two transfers race", async () => {
    const owner = await createCompetition();
    const members = [await addMember(owner), await addMember(owner)];

    const results = await Promise.allSettled(
      members.map(({ playerId }) => owner.transferOwnership(playerId)),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
    expect((await owner.listPlayers()).map(({ role }) => role).sort()).toEqual([
      "admin",
      "member",
      "owner",
    ]);
  });
});

describe("leaving", () => {
  it("unlinks, demotes and deactivates the player, and keeps the history", async () => {
    const { owner, a } = await createLeague();
    const admin = await addAdmin(owner);
    await admin.submitWin(admin.playerId, a);

    await admin.leaveCompetition();

    expect(await owner.getPlayer(admin.playerId)).toMatchObject({
      userId: null,
      role: "member",
      active: false,
      rating: 1516,
      played: 1,
    });
  });

  it("ends the user's access", async () => {
    const member = await addMember(await createCompetition());

    await member.leaveCompetition();

    await expectError(member.getLeaderboard(), 404, "competition_not_found");
  });

  it("is refused for the owner", async () => {
    const owner = await createCompetition();

    await expectError(owner.leaveCompetition(), 422, "ownership_transfer_required");
  });
});

describe("an archived competition", () => {
  it("refuses every change to its matches, roster and settings", async () => {
    const { owner, a, b } = await createLeague({ reportingPolicy: "approval" });
    const member = await addMember(owner);
    const confirmed = await owner.submitWin(a, b);
    const pending = await member.submitWin(member.playerId, a);
    const { email } = await createAccount();
    await owner.updateCompetition({ archived: true });

    const writes = [
      () => owner.submitWin(a, b),
      () => owner.submitBatch([createWin(a, b)]),
      () => owner.voidMatch(confirmed.id),
      () => owner.correctMatch(confirmed.id, createWin(b, a)),
      () => owner.approveMatch(pending.id),
      () => owner.rejectMatch(pending.id),
      () => owner.addPlayer("E"),
      () => owner.updatePlayer(a, { name: "E" }),
      () => owner.removePlayer(a),
      () => owner.inviteUser(email),
      () => owner.updateCompetition({ name: "Spring" }),
    ];

    for (const sendWrite of writes) await expectError(sendWrite(), 422, "competition_archived");
  });

  it("stays readable", async () => {
    const { owner, a, b } = await createLeague();
    await owner.submitWin(a, b);

    await owner.updateCompetition({ archived: true });

    expect(await owner.getRating(a)).toBe(1516);
  });

  it("lets a member leave", async () => {
    const owner = await createCompetition();
    const member = await addMember(owner);
    await owner.updateCompetition({ archived: true });

    await member.leaveCompetition();

    expect(await member.listCompetitions()).toEqual([]);
  });

  it("takes results again after an admin restores it", async () => {
    const { owner, a, b } = await createLeague();
    const admin = await addAdmin(owner);
    await owner.updateCompetition({ archived: true });

    await admin.updateCompetition({ archived: false });

    expect(await admin.submitWin(a, b)).toMatchObject({ status: "confirmed" });
  });
});

describe("deletion", () => {
  it("leaves no row of the competition in any table", async () => {
    const { owner, a, b } = await createLeague();
    await owner.submitWin(a, b);
    await owner.inviteUser((await createAccount()).email, a);

    await owner.deleteCompetition();

    expect(await findTablesContaining(owner.competitionId)).toEqual([]);
  });

  it("keeps a copy whose matches have the same ids", async () => {
    const { owner, a, b } = await createLeague();
    await owner.submitWin(a, b);
    const copy = await owner.duplicateCompetition({ includeMatches: true });
    const matches = await copy.listMatches();

    await owner.deleteCompetition();

    expect(await copy.listMatches()).toEqual(matches);
  });
});
