import { describe, expect, it } from "vitest";
import { runCleanup } from "../../src/cleanup-job";
import { DAY_MS } from "../../src/durations";
import { createLogger } from "../../src/logger";
import { expectError } from "../support/assertions";
import { Client } from "../support/client";
import { findTablesContaining } from "../support/database-contents";
import {
  addMember,
  createAccount,
  createCompetition,
  createLeague,
  PASSWORD,
  type Account,
} from "../support/factories";
import { pauseReplays } from "../support/replay-pause";
import { requestResetCode } from "../support/reset-codes";
import { advanceClock, anonymous, context } from "../support/server";

async function deleteAccounts(...accounts: Account[]): Promise<void> {
  for (const { client } of accounts) await client.requestDeletion();
  advanceClock(14 * DAY_MS);
  await runCleanup(context);
}

describe("a deletion request", () => {
  it("ends every session at once", async () => {
    const { client, email } = await createAccount();
    const { token } = await anonymous.signIn(email, PASSWORD);

    await client.requestDeletion();

    await expectError(new Client(anonymous.serverUrl, token).getMe(), 401, "session_invalid");
  });

  it("is shown on a sign-in within 14 days", async () => {
    const { client, email } = await createAccount();
    const deletionRequestedAt = context.getCurrentTime().toISOString();
    await client.requestDeletion();
    advanceClock(14 * DAY_MS - 1);
    await runCleanup(context);

    expect(await anonymous.signIn(email, PASSWORD)).toMatchObject({
      user: { deletionRequestedAt },
    });
  });

  it("can be cancelled", async () => {
    const account = await createAccount();
    await account.client.requestDeletion();
    const client = new Client(
      anonymous.serverUrl,
      (await anonymous.signIn(account.email, PASSWORD)).token,
    );

    await client.sendRequest("delete", "/v1/me/deletion-request");

    advanceClock(30 * DAY_MS);
    await runCleanup(context);
    expect(await client.getMe()).toMatchObject({ deletionRequestedAt: null });
  });
});

describe("the deletion job", () => {
  it("leaves the user's id, address, username and name in no table", async () => {
    const account = await createAccount("Quillon Vasquez");
    const { owner, a } = await createLeague();
    const member = await addMember(owner, account);
    await member.submitWin(member.playerId, a);
    const copy = await owner.duplicateCompetition({ includeMatches: true, inviteMembers: true });
    await copy.duplicateCompetition({ includeMatches: true });
    const formerOwner = await createCompetition();
    await (await addMember(formerOwner, account)).leaveCompetition();
    await formerOwner.duplicateCompetition();
    await (await createCompetition({}, account)).inviteUser((await createAccount()).email);
    await requestResetCode(account.email);
    expect(await findTablesContaining("Quillon")).toEqual(["players", "users"]);

    await deleteAccounts(account);

    for (const text of [account.id, account.email, account.username, "Quillon"]) {
      expect(await findTablesContaining(text), text).toEqual([]);
    }
  });

  it("leaves no name on a former player that another user has taken over", async () => {
    const [account, successor] = [await createAccount("Ottoline Marsh"), await createAccount()];
    const owner = await createCompetition();
    const member = await addMember(owner, account);
    await member.leaveCompetition();
    const invitation = await owner.inviteUser(successor.email, member.playerId);
    await successor.client.closeInvitation(invitation.id, "accept");

    await deleteAccounts(account);

    expect(await findTablesContaining("Ottoline")).toEqual([]);
  });

  it("lets an invitee join under their own name onto the deleted user's player", async () => {
    const [account, successor] = [await createAccount(), await createAccount("Ada")];
    const owner = await createCompetition();
    const member = await addMember(owner, account);
    await member.leaveCompetition();
    const invitation = await owner.inviteUser(successor.email, member.playerId);
    await deleteAccounts(account);

    await successor.client.closeInvitation(invitation.id, "accept");

    expect(await owner.getPlayer(member.playerId)).toMatchObject({ name: "Ada", active: true });
  });

  it("renames, unlinks, demotes and deactivates the user's player", async () => {
    const account = await createAccount();
    const owner = await createCompetition();
    const { playerId } = await addMember(owner, account);
    await owner.updatePlayer(playerId, { role: "admin" });

    await deleteAccounts(account);

    expect(await owner.getPlayer(playerId)).toMatchObject({
      name: "Deleted player",
      userId: null,
      role: "member",
      active: false,
    });
  });

  it("changes nobody else's rating", async () => {
    const account = await createAccount();
    const { owner, a } = await createLeague();
    const member = await addMember(owner, account);
    await member.submitWin(a, member.playerId);

    await deleteAccounts(account);

    expect(await owner.getRating(a)).toBe(1516);
  });

  it("deletes two players of one competition", async () => {
    const accounts = [await createAccount(), await createAccount()];
    const owner = await createCompetition();
    for (const account of accounts) await addMember(owner, account);

    await deleteAccounts(...accounts);

    expect((await owner.listPlayers()).map(({ name }) => name)).toEqual([
      "Owner",
      "Deleted player",
      "Deleted player",
    ]);
  });

  it("deletes the competitions that the user owns", async () => {
    const account = await createAccount();
    const owner = await createCompetition({}, account);
    await owner.submitWin(owner.playerId, (await addMember(owner)).playerId);

    await deleteAccounts(account);

    expect(await findTablesContaining(owner.competitionId)).toEqual([]);
  });

  it("keeps a competition whose ownership was transferred", async () => {
    const account = await createAccount();
    const owner = await createCompetition({}, account);
    const member = await addMember(owner);
    await owner.transferOwnership(member.playerId);

    await deleteAccounts(account);

    expect(await member.getCompetition()).toMatchObject({ role: "owner" });
  });

  it("can run on two instances at once", async () => {
    const account = await createAccount();
    await createCompetition({}, account);
    await account.client.requestDeletion();
    advanceClock(14 * DAY_MS);

    await Promise.all([runCleanup(context), runCleanup(context)]);

    expect(await findTablesContaining(account.id)).toEqual([]);
  });

  it("postpones an account to the next run while its competition replays", async () => {
    const account = await createAccount();
    const { owner, a, b } = await createLeague();
    await addMember(owner, account);
    await account.client.requestDeletion();
    advanceClock(14 * DAY_MS);
    const pause = await pauseReplays(owner.competitionId);
    const submission = owner.submitWin(a, b);
    await pause.waitForReplay();

    await runCleanup({ ...context, logger: createLogger("silent") });
    expect(await findTablesContaining(account.email)).toEqual(["users"]);
    await pause.resumeReplay();
    await submission;
    await runCleanup(context);

    expect(await findTablesContaining(account.email)).toEqual([]);
  });
});
