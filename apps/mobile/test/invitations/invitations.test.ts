import { screen } from "@testing-library/react-native";
import {
  acceptInvitation,
  deleteCompetition,
  revokeInvitation,
  updateCompetition,
} from "@/api/generated/sdk.gen";
import { pressButton } from "../support/actions";
import { createCompetition, createLadder, createUser, inviteUser } from "../support/factories";
import { setOnline } from "../support/network";
import { renderApp } from "../support/renderApp";
import { clearFault, setFault } from "../support/server";

const ACCEPT_LABEL = "Accept Office Table Tennis";

/** Opens the invitations of a user who was invited onto the player Ada. */
async function openInvitation() {
  const ladder = await createLadder();
  const invitee = await createUser({ displayName: "Ada Okafor" });
  const invitation = await inviteUser(ladder.owner, ladder.competition, invitee, ladder.ada.id);
  const app = await renderApp(invitee, "/invitations");
  await screen.findByRole("button", { name: ACCEPT_LABEL });
  return { ...ladder, invitation, app };
}

describe("an invitation", () => {
  it("says who invited, to what and as which player", async () => {
    await openInvitation();

    expect(screen.getByText("Maya Chen invited you to")).toBeOnTheScreen();
    expect(screen.getByText("Office Table Tennis")).toBeOnTheScreen();
    expect(screen.getByText("Ada")).toBeOnTheScreen();
  });

  it("says when the user would be a new player", async () => {
    const { owner, competition } = await createLadder();
    const invitee = await createUser();
    await inviteUser(owner, competition, invitee);

    await renderApp(invitee, "/invitations");

    expect(await screen.findByText("A new player")).toBeOnTheScreen();
  });

  it("opens the competition when the only one is accepted", async () => {
    const { app, competition } = await openInvitation();

    await pressButton(ACCEPT_LABEL);

    await screen.findByRole("tab", { name: "Leaderboard" });
    expect(app.getPathname()).toBe(`/competitions/${competition.id}/leaderboard`);
  });

  it("leaves the others on screen when one of several is accepted", async () => {
    const { owner, competition } = await createLadder();
    const invitee = await createUser();
    await inviteUser(owner, competition, invitee);
    await inviteUser(owner, await createCompetition(owner, { name: "Chess" }), invitee);
    await renderApp(invitee, "/invitations");

    await pressButton(ACCEPT_LABEL);

    await screen.findByText("You joined Office Table Tennis");
    expect(screen.getByRole("button", { name: "Accept Chess" })).toBeOnTheScreen();
  });

  it("clears the badge on Competitions when the answer arrives after going back", async () => {
    const { owner, competition } = await createLadder();
    const invitee = await createUser();
    await inviteUser(owner, competition, invitee);
    await renderApp(invitee, "/");
    await pressButton(/^Invitations, 1/);
    await setFault({ kind: "delay", method: "POST", delayMs: 1000 });
    await pressButton(ACCEPT_LABEL);

    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "Invitations" })).toBeOnTheScreen();
  });

  it("disappears when declined", async () => {
    await openInvitation();
    await pressButton("Decline Office Table Tennis");

    await pressButton("Decline invitation");

    expect(await screen.findByText("No invitations")).toBeOnTheScreen();
  });

  it("takes no second answer while one is being sent", async () => {
    await openInvitation();
    await setFault({ kind: "delay", method: "POST" });

    await pressButton(ACCEPT_LABEL);

    expect(await screen.findByRole("button", { name: ACCEPT_LABEL, busy: true })).toBeDisabled();
    expect(screen.getByRole("button", { name: /^Decline/ })).toBeDisabled();
    await screen.findByRole("tab", { name: "Leaderboard" });
  });

  it("is accepted on Retry after the first response was lost", async () => {
    await openInvitation();
    await setFault({ kind: "unreachable", method: "POST", afterHandling: true });
    await pressButton(ACCEPT_LABEL);
    await screen.findByRole("button", { name: "Retry" });
    await clearFault();

    await pressButton("Retry");

    expect(await screen.findByText("You joined Office Table Tennis")).toBeOnTheScreen();
  });

  it("cannot be answered offline", async () => {
    await openInvitation();

    setOnline(false);

    expect(screen.getByRole("button", { name: ACCEPT_LABEL })).toBeDisabled();
    expect(screen.getByRole("button", { name: /^Decline/ })).toBeDisabled();
  });
});

describe("accepting after a change elsewhere", () => {
  it("explains that someone else took the player", async () => {
    const { owner, competition, ada } = await openInvitation();
    const otherUser = await createUser();
    const { id: invitationId } = await inviteUser(owner, competition, otherUser, ada.id);
    await acceptInvitation({ client: otherUser.client, path: { invitationId } });

    await pressButton(ACCEPT_LABEL);

    expect(await screen.findByRole("alert")).toHaveTextContent(/Someone else has joined as Ada/);
    expect(screen.getByRole("button", { name: ACCEPT_LABEL })).toBeDisabled();
  });

  it("drops the invitation to a deleted competition, and says why", async () => {
    const { owner, competition } = await openInvitation();
    await deleteCompetition({ client: owner.client, path: { competitionId: competition.id } });

    await pressButton(ACCEPT_LABEL);

    expect(await screen.findByText("No invitations")).toBeOnTheScreen();
    expect(screen.getByText("Office Table Tennis no longer exists")).toBeOnTheScreen();
  });

  it("says that the competition was archived", async () => {
    const { owner, competition } = await openInvitation();
    await updateCompetition({
      client: owner.client,
      path: { competitionId: competition.id },
      body: { archived: true },
    });

    await pressButton(ACCEPT_LABEL);

    expect(await screen.findByText("Office Table Tennis has been archived")).toBeOnTheScreen();
  });

  it("says that the invitation was revoked", async () => {
    const { owner, invitation } = await openInvitation();
    await revokeInvitation({ client: owner.client, path: { invitationId: invitation.id } });

    await pressButton(ACCEPT_LABEL);

    expect(await screen.findByText("This invitation has been withdrawn")).toBeOnTheScreen();
  });
});

describe("the screen", () => {
  it("tells a user without invitations which username to give out", async () => {
    await renderApp(await createUser({ username: "newcomer" }), "/invitations");

    expect(await screen.findByText(/ask its organiser to invite @newcomer/)).toBeOnTheScreen();
  });

  it("shows a skeleton while loading", async () => {
    await setFault({ kind: "timeout", path: "/invitations$" });

    await renderApp(await createUser(), "/invitations");

    expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
  });

  it("loads on Retry after a server error", async () => {
    await setFault({ kind: "500", path: "/invitations$" });
    await renderApp(await createUser(), "/invitations");
    await screen.findByRole("button", { name: "Retry" });
    await clearFault();

    await pressButton("Retry");

    expect(await screen.findByText("No invitations")).toBeOnTheScreen();
  });
});
