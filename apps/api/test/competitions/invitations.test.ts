import { describe, expect, it } from "vitest";
import { expectError, expectFieldError } from "../support/assertions";
import {
  addMember,
  createAccount,
  createCompetition,
  createLeague,
  type Account,
  type League,
} from "../support/factories";

type InvitedLeague = League & { invitee: Account; invitationId: string };

/** Invites a new user onto player A. */
async function createInvitation(): Promise<InvitedLeague> {
  const league = await createLeague();
  const invitee = await createAccount();
  const { id } = await league.owner.inviteUser(invitee.email, league.a);
  return { ...league, invitee, invitationId: id };
}

describe("inviting", () => {
  it.each([
    ["e-mail address", ({ email }: Account) => ` ${email.toUpperCase()} `],
    ["e-mail address with directional marks", ({ email }: Account) => `\u202a${email}\u202c`],
    ["username", ({ username }: Account) => username.toUpperCase()],
    ["@username", ({ username }: Account) => `@${username}`],
  ])("finds a user by %s", async (_name, getKey) => {
    const owner = await createCompetition({ name: "Chess club" });
    const invitee = await createAccount();

    await owner.inviteUser(getKey(invitee));

    expect(await invitee.client.listInvitations()).toMatchObject([
      { status: "pending", competition: { name: "Chess club" }, inviter: { displayName: "Owner" } },
    ]);
  });

  it("does not reveal the invitee's e-mail address", async () => {
    const owner = await createCompetition();
    const invitee = await createAccount();

    const invitation = await owner.inviteUser(invitee.username);

    expect(JSON.stringify(invitation)).not.toContain(invitee.email);
  });

  it("answers No user found for an unknown address", async () => {
    const owner = await createCompetition();

    await expect(owner.inviteUser("nobody@example.com")).rejects.toMatchObject({
      status: 422,
      body: { fieldErrors: { emailOrUsername: "No user found" } },
    });
  });

  it("blocks a second pending invitation", async () => {
    const { owner, invitee } = await createInvitation();

    await expectFieldError(
      owner.inviteUser(invitee.username),
      "emailOrUsername",
      "already_invited",
    );
  });

  it("is refused for a member", async () => {
    const owner = await createCompetition();
    const account = await createAccount();
    await addMember(owner, account);

    await expectError(owner.inviteUser(account.email), 422, "already_member");
  });

  it("is refused onto a linked player", async () => {
    const owner = await createCompetition();
    const { email } = await createAccount();

    await expectFieldError(
      owner.inviteUser(email, owner.playerId),
      "playerId",
      "player_already_linked",
    );
  });

  it("is refused onto a second player for a returning user", async () => {
    const { owner, a } = await createLeague();
    const account = await createAccount();
    await (await addMember(owner, account)).leaveCompetition();

    await expectFieldError(owner.inviteUser(account.email, a), "playerId", "former_player_exists");
  });
});

describe("accepting", () => {
  it("links the unlinked player, who keeps rating and history", async () => {
    const { owner, a, b, invitee, invitationId } = await createInvitation();
    await owner.submitWin(a, b);

    await invitee.client.closeInvitation(invitationId, "accept");

    expect(await invitee.client.listCompetitions()).toMatchObject([
      { role: "member", playerId: a, standing: { rating: 1516, played: 1 } },
    ]);
  });

  it.each([
    ["Zoë", "zoë", "zoë 2"],
    ["n".repeat(40), "n".repeat(40), `${"n".repeat(38)} 2`],
  ])(
    "adds a numeric suffix when the name %s is taken",
    async (takenName, displayName, expected) => {
      const owner = await createCompetition();
      await owner.addPlayer(takenName);

      const member = await addMember(owner, await createAccount(displayName));

      expect(await owner.getPlayer(member.playerId)).toMatchObject({
        name: expected,
        rating: 1500,
      });
    },
  );

  it("gives a returning user their former player, active again", async () => {
    const owner = await createCompetition();
    const account = await createAccount();
    const member = await addMember(owner, account);
    await member.leaveCompetition();

    await addMember(owner, account);

    expect(await owner.getPlayer(member.playerId)).toMatchObject({
      userId: account.id,
      active: true,
    });
  });

  it("keeps the name that an admin gave the unlinked player", async () => {
    const { owner, a, invitee, invitationId } = await createInvitation();

    await invitee.client.closeInvitation(invitationId, "accept");

    expect(await owner.getPlayer(a)).toMatchObject({ name: "A" });
  });

  it.each(["Ada", "Member"])(
    "gives another user's former player to the invitee, active and named %s",
    async (displayName) => {
      const owner = await createCompetition();
      const member = await addMember(owner);
      await member.leaveCompetition();
      const { client, email } = await createAccount(displayName);
      const { id } = await owner.inviteUser(email, member.playerId);

      await client.closeInvitation(id, "accept");

      expect(await owner.getPlayer(member.playerId)).toMatchObject({
        name: displayName,
        active: true,
      });
    },
  );

  it("creates one player when it is sent twice", async () => {
    const owner = await createCompetition();
    const { client, email } = await createAccount();
    const { id } = await owner.inviteUser(email);

    await Promise.all([client.closeInvitation(id, "accept"), client.closeInvitation(id, "accept")]);

    expect(await owner.listPlayers()).toHaveLength(2);
  });

  it("links only one of two users who race for one player", async () => {
    const { owner, a, invitee, invitationId } = await createInvitation();
    const otherInvitee = await createAccount();
    const otherInvitation = await owner.inviteUser(otherInvitee.email, a);

    const results = await Promise.allSettled([
      invitee.client.closeInvitation(invitationId, "accept"),
      otherInvitee.client.closeInvitation(otherInvitation.id, "accept"),
    ]);

    expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
      { reason: { body: { code: "player_already_linked" } } },
    ]);
  });

  it("keeps a player deactivated whom an admin deactivated meanwhile", async () => {
    const { owner, a, invitee, invitationId } = await createInvitation();
    await owner.updatePlayer(a, { active: false });

    await invitee.client.closeInvitation(invitationId, "accept");

    expect(await owner.getPlayer(a)).toMatchObject({ userId: invitee.id, active: false });
  });

  it("is a 404 after the competition was deleted", async () => {
    const { owner, invitee, invitationId } = await createInvitation();
    await owner.deleteCompetition();

    await expectError(
      invitee.client.closeInvitation(invitationId, "accept"),
      404,
      "invitation_not_found",
    );
  });

  it("is refused while the competition is archived", async () => {
    const { owner, invitee, invitationId } = await createInvitation();
    await owner.updateCompetition({ archived: true });

    await expectError(
      invitee.client.closeInvitation(invitationId, "accept"),
      422,
      "competition_archived",
    );
  });

  it("is refused after a revocation", async () => {
    const { owner, invitee, invitationId } = await createInvitation();
    await owner.closeInvitation(invitationId, "revoke");

    await expectError(
      invitee.client.closeInvitation(invitationId, "accept"),
      422,
      "invitation_closed",
    );
  });

  it("does not let a removed user back in with the old invitation", async () => {
    const { owner, a, invitee, invitationId } = await createInvitation();
    await invitee.client.closeInvitation(invitationId, "accept");
    await owner.removePlayer(a);

    await invitee.client.closeInvitation(invitationId, "accept");

    expect(await invitee.client.listCompetitions()).toEqual([]);
  });
});

describe("declining", () => {
  it("removes the invitation from both lists without joining", async () => {
    const { owner, invitee, invitationId } = await createInvitation();

    await invitee.client.closeInvitation(invitationId, "decline");

    expect(await invitee.client.listInvitations()).toEqual([]);
    expect(await owner.listItems(`${owner.path}/invitations`)).toEqual([]);
    expect(await invitee.client.listCompetitions()).toEqual([]);
  });

  it("allows a new invitation", async () => {
    const { owner, invitee, invitationId } = await createInvitation();
    await invitee.client.closeInvitation(invitationId, "decline");

    expect(await owner.inviteUser(invitee.email)).toMatchObject({ status: "pending" });
  });
});

it("refuses to revoke an accepted invitation", async () => {
  const { owner, invitee, invitationId } = await createInvitation();
  await invitee.client.closeInvitation(invitationId, "accept");

  await expectError(owner.closeInvitation(invitationId, "revoke"), 422, "invitation_closed");
});
