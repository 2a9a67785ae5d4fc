import { screen } from "@testing-library/react-native";
import { updateCompetition } from "@/api/generated/sdk.gen";
import { pressButton, pullToRefresh } from "../support/actions";
import {
  addMember,
  createCompetition,
  createLadder,
  createUser,
  inviteUser,
  submitWin,
} from "../support/factories";
import { setOnline } from "../support/network";
import { renderApp } from "../support/renderApp";
import { clearFault, setFault } from "../support/server";

const LIST_PATH = "/v1/competitions$";

describe("Competitions", () => {
  it("reads a competition as one sentence with the user's standing", async () => {
    const { owner, competition, ada } = await createLadder();
    await submitWin(owner, competition, competition.playerId, ada.id);

    await renderApp(owner);

    const name =
      "Office Table Tennis, Owner, Elo · played today, your rating 1516, up 16, 1st of 2";
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  it("leads from the empty state to the form", async () => {
    const app = await renderApp(await createUser());

    await pressButton("Create your first competition");

    expect(app.getPathname()).toBe("/competitions/new");
  });

  it("counts pending invitations on the badge", async () => {
    const { owner, competition } = await createLadder();
    const invitee = await createUser();
    await inviteUser(owner, competition, invitee);

    await renderApp(invitee);

    expect(await screen.findByRole("button", { name: "Invitations, 1 waiting" })).toBeOnTheScreen();
  });

  it("leads an admin from pending results to Matches", async () => {
    const { owner, competition, ada } = await createLadder({ reportingPolicy: "approval" });
    const member = await addMember(owner, competition);
    await submitWin(member, competition, member.playerId, ada.id);
    const app = await renderApp(owner);

    await pressButton("1 result to approve");

    expect(app.getPathname()).toBe(`/competitions/${competition.id}/matches`);
  });

  it("does not ask a member to approve results", async () => {
    const { owner, competition, ada } = await createLadder({ reportingPolicy: "approval" });
    const member = await addMember(owner, competition);
    await submitWin(member, competition, member.playerId, ada.id);

    await renderApp(member);

    await screen.findByText("Office Table Tennis");
    expect(screen.queryByText(/to approve/)).toBeNull();
  });

  it("lists archived competitions apart", async () => {
    const { owner, competition } = await createLadder();
    await updateCompetition({
      client: owner.client,
      path: { competitionId: competition.id },
      body: { archived: true },
    });

    await renderApp(owner);

    expect(await screen.findByText("Archived · 1")).toBeOnTheScreen();
  });

  it("shows a skeleton while loading", async () => {
    const user = await createUser();
    await setFault({ kind: "delay", path: LIST_PATH, delayMs: 2000 });

    await renderApp(user);

    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("loads after Retry", async () => {
    const { owner } = await createLadder();
    await setFault({ kind: "500", path: LIST_PATH });
    await renderApp(owner);
    await screen.findByText("Something went wrong on our side.");
    await clearFault();

    await pressButton("Retry");

    expect(await screen.findByText("Office Table Tennis")).toBeOnTheScreen();
  });

  it("shows a new competition after a pull to refresh", async () => {
    const { owner } = await createLadder();
    await renderApp(owner);
    await screen.findByText("Office Table Tennis");
    await createCompetition(owner, { name: "Friday Foosball" });

    await pullToRefresh();

    expect(await screen.findByText("Friday Foosball")).toBeOnTheScreen();
  });

  it("keeps the list when a refresh fails", async () => {
    const { owner } = await createLadder();
    await renderApp(owner);
    await screen.findByText("Office Table Tennis");
    await setFault({ kind: "500", path: LIST_PATH });

    await pullToRefresh();

    await screen.findByText("Couldn’t refresh. This may be out of date.");
    expect(screen.getByText("Office Table Tennis")).toBeOnTheScreen();
  });

  it("disables New competition offline", async () => {
    const { owner } = await createLadder();
    await renderApp(owner);
    await screen.findByText("Office Table Tennis");

    setOnline(false);

    expect(screen.getByRole("button", { name: "New competition" })).toBeDisabled();
  });
});
