import { screen, waitFor } from "@testing-library/react-native";
import {
  deleteCompetition,
  listCompetitionInvitations,
  removePlayer,
  updateCompetition,
  updatePlayer,
} from "@/api/generated/sdk.gen";
import type { Competition } from "@/api/generated/types.gen";
import { fillField, pressButton } from "../support/actions";
import {
  addMember,
  addPlayer,
  createCompetition,
  createLadder,
  createUser,
  inviteUser,
  type TestUser,
} from "../support/factories";
import { setOnline } from "../support/network";
import { renderApp, type RenderedApp } from "../support/renderApp";
import { clearFault, setFault } from "../support/server";

function openPlayers(user: TestUser, { id }: Competition, search = ""): Promise<RenderedApp> {
  return renderApp(user, `/competitions/${id}/players${search}`);
}

async function openLadder(): ReturnType<typeof createLadder> {
  const ladder = await createLadder();
  await openPlayers(ladder.owner, ladder.competition);
  await screen.findByText("Active · 3");
  return ladder;
}

async function chooseAction(playerName: string, action: string | RegExp): Promise<void> {
  await pressButton(`Actions for ${playerName}`);
  await pressButton(action);
}

async function submitName(name: string): Promise<void> {
  await fillField("Name", name);
  await pressButton("Add");
}

async function sendInvitation(emailOrUsername: string): Promise<void> {
  await fillField("E-mail or username", emailOrUsername);
  await pressButton("Send invitation");
}

async function promoteMember(
  owner: TestUser,
  competition: Competition,
  playerId: string,
): Promise<void> {
  const path = { competitionId: competition.id, playerId };
  await updatePlayer({ client: owner.client, path, body: { role: "admin" } });
}

describe("the roster", () => {
  it("reads a row as one sentence", async () => {
    const { owner } = await openLadder();

    expect(screen.getByLabelText(`Maya Chen, you, Owner, @${owner.username}`)).toBeOnTheScreen();
  });

  it("renders only the first rows of a long roster", async () => {
    const { owner, competition } = await createLadder();
    for (let index = 0; index < 60; index++) await addPlayer(owner, competition, `Guest ${index}`);
    await openPlayers(owner, competition);

    const names = await screen.findAllByText(/^Guest/);

    expect(names.length).toBeLessThan(30);
  });

  it("opens a player from their row", async () => {
    await openLadder();

    await pressButton("Ada, No account");

    expect(await screen.findByRole("heading", { name: "Ada" })).toBeOnTheScreen();
  });

  it("tells a lone owner what to do next", async () => {
    const owner = await createUser();

    await openPlayers(owner, await createCompetition(owner));

    expect(await screen.findByText("Who do you play with?")).toBeOnTheScreen();
  });

  it("offers a member neither adding nor managing", async () => {
    const { owner, competition } = await createLadder();

    await openPlayers(await addMember(owner, competition), competition);

    await screen.findByText("Active · 4");
    expect(screen.queryByRole("button", { name: /Add player|Invite|Actions for Ada/ })).toBeNull();
  });

  it("offers neither adding nor managing while archived", async () => {
    const { owner, competition } = await createLadder();
    await updateCompetition({
      client: owner.client,
      path: { competitionId: competition.id },
      body: { archived: true },
    });

    await openPlayers(owner, competition);

    await screen.findByText("Active · 3");
    expect(screen.queryByRole("button", { name: /Add player|Invite|Actions for/ })).toBeNull();
  });

  it("shows a skeleton while loading", async () => {
    const { owner, competition } = await createLadder();
    await setFault({ kind: "timeout", path: "/players$" });

    await openPlayers(owner, competition);

    await screen.findByRole("tab", { name: "Players" });
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  it("loads on Retry after a server error", async () => {
    const { owner, competition } = await createLadder();
    await setFault({ kind: "500", path: "/players$" });
    await openPlayers(owner, competition);
    await screen.findByRole("button", { name: "Retry" });
    await clearFault();

    await pressButton("Retry");

    expect(await screen.findByText("Active · 3")).toBeOnTheScreen();
  });

  it("says so when only the invitations fail to load", async () => {
    await setFault({ kind: "500", path: "/competitions/.+/invitations$" });

    await openLadder();

    expect(await screen.findByText("Couldn’t load the pending invitations.")).toBeOnTheScreen();
  });

  it("disables every write while offline", async () => {
    await openLadder();

    setOnline(false);

    expect(screen.getByRole("button", { name: "Add player" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Invite" })).toBeDisabled();
    await pressButton("Actions for Ada");
    expect(await screen.findByRole("button", { name: "Rename" })).toBeDisabled();
  });

  it("shows the gone state when a change finds the competition deleted", async () => {
    const { owner, competition } = await openLadder();
    await deleteCompetition({ client: owner.client, path: { competitionId: competition.id } });

    await chooseAction("Ada", /^Deactivate/);

    expect(await screen.findByText("This competition is gone")).toBeOnTheScreen();
  });
});

describe("searching", () => {
  async function searchLongRoster(searchText: string): Promise<void> {
    const { owner, competition } = await createLadder();
    for (const name of ["Cy", "Di", "Ed", "Flo", "Gus", "Tomás"])
      await addPlayer(owner, competition, name);
    await openPlayers(owner, competition);
    await fillField("Search players", searchText);
  }

  it("keeps only the matching players", async () => {
    await searchLongRoster("tomas");

    expect(await screen.findByText("Active · 1")).toBeOnTheScreen();
    expect(screen.getByText("Tomás")).toBeOnTheScreen();
  });

  it("says so when nobody matches", async () => {
    await searchLongRoster("Zoe");

    expect(await screen.findByText("Nobody by that name")).toBeOnTheScreen();
  });
});

describe("adding players", () => {
  async function openAddSheet(): Promise<void> {
    await openLadder();
    await pressButton("Add player");
  }

  it("adds several names in a row", async () => {
    await openAddSheet();
    await submitName("Cy");
    await screen.findByText("Added Cy");

    await submitName("Di");

    await screen.findByText("Added Cy and Di");
    await pressButton("Done");
    expect(await screen.findByText("Active · 5")).toBeOnTheScreen();
  });

  it("opens from the first-run link", async () => {
    const owner = await createUser();

    await openPlayers(owner, await createCompetition(owner), "?add=1");

    expect(await screen.findByRole("heading", { name: "Add players" })).toBeOnTheScreen();
  });

  it("refuses a duplicate beside the field", async () => {
    await openAddSheet();

    await submitName("ada ");

    expect(await screen.findByHintText("Ada is already a player")).toHaveDisplayValue("ada ");
  });

  it("refuses a blank name beside the field", async () => {
    await openAddSheet();

    await submitName("  ");

    expect(await screen.findByHintText("Enter a name")).toBeOnTheScreen();
  });

  it("keeps what is typed while the previous name is being saved", async () => {
    await openAddSheet();
    await setFault({ kind: "delay", method: "POST", delayMs: 1000 });
    await submitName("Cy");

    await fillField("Name", "CyDi");

    await screen.findByText("Added Cy");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Di");
  });

  it("adds the kept name on Retry after a failure", async () => {
    await openAddSheet();
    await setFault({ kind: "unreachable", method: "POST" });
    await submitName("Cy");
    await screen.findByRole("button", { name: "Retry" });
    await clearFault();

    await pressButton("Retry");

    expect(await screen.findByText("Added Cy")).toBeOnTheScreen();
  });
});

describe("inviting", () => {
  async function inviteNewPlayer(emailOrUsername: string): Promise<void> {
    await pressButton("Invite");
    await pressButton(/^New player/);
    await sendInvitation(emailOrUsername);
  }

  it("asks nothing about players when none is unlinked", async () => {
    const owner = await createUser();
    await openPlayers(owner, await createCompetition(owner));

    await pressButton("Invite");

    expect(await screen.findByLabelText("E-mail or username")).toBeOnTheScreen();
  });

  it("lists an invitation for a new player as pending", async () => {
    const invitee = await createUser({ displayName: "Cy Young" });
    await openLadder();

    await inviteNewPlayer(invitee.email);

    expect(await screen.findByText("Invited · 1")).toBeOnTheScreen();
  });

  it("invites a username onto the chosen unlinked player", async () => {
    const { username } = await createUser({ displayName: "Benjamin" });
    await openLadder();
    await pressButton("Invite");
    await pressButton("Ben, 1500 · 0 games");

    await sendInvitation(`@${username}`);

    expect(await screen.findByLabelText(`Ben, Invitation sent to @${username}`)).toBeOnTheScreen();
  });

  it("invites onto a player from their action sheet", async () => {
    const { email, username } = await createUser({ displayName: "Ada Okafor" });
    await openLadder();
    await chooseAction("Ada", /^Invite their account/);

    await sendInvitation(email);

    expect(await screen.findByLabelText(`Ada, Invitation sent to @${username}`)).toBeOnTheScreen();
  });

  it("shows “No user found” beside the field", async () => {
    await openLadder();

    await inviteNewPlayer("nobody@example.com");

    expect(await screen.findByHintText("No user found")).toHaveDisplayValue("nobody@example.com");
  });

  it("refuses a second invitation beside the field", async () => {
    const invitee = await createUser({ displayName: "Cy Young" });
    const { owner, competition } = await openLadder();
    await inviteUser(owner, competition, invitee);

    await inviteNewPlayer(invitee.email);

    expect(await screen.findByHintText("Cy Young has already been invited")).toBeOnTheScreen();
  });

  it("redirects an invitation to a returning user's former player, keeping the address", async () => {
    const { owner, competition } = await createLadder();
    const { playerId, email, username } = await addMember(owner, competition);
    await removePlayer({ client: owner.client, path: { competitionId: competition.id, playerId } });
    await openPlayers(owner, competition);
    await chooseAction("Ada", /^Invite their account/);
    await sendInvitation(email);

    await pressButton("Choose “New player”");
    await pressButton("Send invitation");

    expect(
      await screen.findByLabelText(`Jonas Weber, Invitation sent to @${username}`),
    ).toBeOnTheScreen();
  });

  it("revokes an invitation from its row", async () => {
    const { owner, competition } = await createLadder();
    await inviteUser(owner, competition, await createUser({ displayName: "Cy Young" }));
    await openPlayers(owner, competition);

    await pressButton("Revoke the invitation to Cy Young");

    await waitFor(() => expect(screen.queryByText("Invited · 1")).toBeNull());
  });

  it("revokes an invitation from its player's action sheet", async () => {
    const { owner, competition, ada } = await createLadder();
    await inviteUser(owner, competition, await createUser(), ada.id);
    await openPlayers(owner, competition);
    await screen.findByLabelText(/^Ada, Invitation sent/);

    await chooseAction("Ada", "Revoke invitation");

    await screen.findByLabelText("Ada, No account");
    const { data } = await listCompetitionInvitations({
      client: owner.client,
      path: { competitionId: competition.id },
    });
    expect(data.items).toEqual([]);
  });
});

describe("managing a player", () => {
  it("renames", async () => {
    await openLadder();
    await chooseAction("Ada", "Rename");

    await fillField("Name", "Ada Okafor");
    await pressButton("Save");

    expect(await screen.findByLabelText("Ada Okafor, No account")).toBeOnTheScreen();
  });

  it("refuses renaming to a taken name beside the field", async () => {
    await openLadder();
    await chooseAction("Ada", "Rename");

    await fillField("Name", "BEN");
    await pressButton("Save");

    expect(await screen.findByHintText("Ben is already a player")).toBeOnTheScreen();
  });

  it("promotes a member", async () => {
    const { owner, competition } = await createLadder();
    await addMember(owner, competition);
    await openPlayers(owner, competition);

    await chooseAction("Jonas Weber", /^Promote to admin/);

    expect(await screen.findByLabelText(/^Jonas Weber, Admin/)).toBeOnTheScreen();
  });

  it("demotes an admin", async () => {
    const { owner, competition } = await createLadder();
    await promoteMember(owner, competition, (await addMember(owner, competition)).playerId);
    await openPlayers(owner, competition);

    await chooseAction("Jonas Weber", "Demote to member");

    expect(await screen.findByLabelText(/^Jonas Weber, Member/)).toBeOnTheScreen();
  });

  it("deactivates", async () => {
    await openLadder();

    await chooseAction("Ada", /^Deactivate/);

    expect(await screen.findByText("Deactivated · 1")).toBeOnTheScreen();
  });

  it("reactivates", async () => {
    const { owner, competition, ada } = await createLadder();
    await updatePlayer({
      client: owner.client,
      path: { competitionId: competition.id, playerId: ada.id },
      body: { active: false },
    });
    await openPlayers(owner, competition);

    await chooseAction("Ada", /^Reactivate/);

    expect(await screen.findByText("Active · 3")).toBeOnTheScreen();
  });

  it("replaces the row's button with progress while a change is being saved", async () => {
    await openLadder();
    await setFault({ kind: "delay", method: "PATCH" });

    await chooseAction("Ada", /^Deactivate/);

    expect(await screen.findByLabelText("In progress")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Actions for Ada" })).toBeNull();
    await screen.findByText("Deactivated · 1");
  });

  it("applies a failed change on Retry", async () => {
    await openLadder();
    await setFault({ kind: "409", method: "PATCH" });
    await chooseAction("Ada", /^Deactivate/);
    await screen.findByText("Ratings are updating, try again in a moment");
    await clearFault();

    await pressButton("Retry");

    expect(await screen.findByText("Deactivated · 1")).toBeOnTheScreen();
  });

  it("unlinks a removed member after a confirmation", async () => {
    const { owner, competition } = await createLadder();
    await addMember(owner, competition);
    await openPlayers(owner, competition);
    await chooseAction("Jonas Weber", "Remove from competition");

    await pressButton("Remove");

    expect(await screen.findByLabelText("Jonas Weber, No account")).toBeOnTheScreen();
  });
});

describe("the user's own row", () => {
  it("lets an admin step down after a confirmation", async () => {
    const { owner, competition } = await createLadder();
    const admin = await addMember(owner, competition);
    await promoteMember(owner, competition, admin.playerId);
    await openPlayers(admin, competition);
    await chooseAction("Jonas Weber", "Step down as admin");

    await pressButton("Step down");

    expect(await screen.findByLabelText(/^Jonas Weber, you, Member/)).toBeOnTheScreen();
  });

  it("returns a member who leaves to Competitions, without the competition", async () => {
    const { owner, competition } = await createLadder();
    await openPlayers(await addMember(owner, competition), competition);
    await chooseAction("Jonas Weber", "Leave competition");

    await pressButton("Leave");

    expect(
      await screen.findByRole("button", { name: "Create your first competition" }),
    ).toBeOnTheScreen();
  });
});
