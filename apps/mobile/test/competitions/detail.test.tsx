import { screen } from "@testing-library/react-native";
import { deleteCompetition, updateCompetition } from "@/api/generated/sdk.gen";
import type { Competition } from "@/api/generated/types.gen";
import { pressButton, pressControl, pullToRefresh } from "../support/actions";
import {
  addMember,
  createCompetition,
  createLadder,
  createUser,
  submitWin,
  type TestUser,
} from "../support/factories";
import { setOnline } from "../support/network";
import { renderApp, type RenderedApp } from "../support/renderApp";
import { clearFault, setFault } from "../support/server";

async function openCompetition(user: TestUser, { id }: Competition): Promise<RenderedApp> {
  const app = await renderApp(user, `/competitions/${id}/leaderboard`);
  await screen.findByRole("button", { name: /, you, / });
  return app;
}

describe("Competition detail", () => {
  it("summarizes the competition in its header", async () => {
    const { owner, competition, ada, ben } = await createLadder();
    await submitWin(owner, competition, ada.id, ben.id);

    await openCompetition(owner, competition);

    expect(screen.getByText("Elo · 3 players · 1 match")).toBeOnTheScreen();
  });

  it("keeps the competition when the tab changes", async () => {
    const { owner, competition } = await createLadder();
    const app = await openCompetition(owner, competition);

    await pressControl("tab", "Players");

    expect(app.getPathname()).toBe(`/competitions/${competition.id}/players`);
  });

  it("shows an admin how many results wait", async () => {
    const { owner, competition, ada } = await createLadder({ reportingPolicy: "approval" });
    const member = await addMember(owner, competition);
    await submitWin(member, competition, member.playerId, ada.id);

    await openCompetition(owner, competition);

    expect(screen.getByRole("tab", { name: "Matches, 1 waiting" })).toBeOnTheScreen();
  });

  it("hides Settings from a member", async () => {
    const { owner, competition } = await createLadder();

    await openCompetition(await addMember(owner, competition), competition);

    expect(screen.queryByRole("button", { name: "Settings" })).toBeNull();
  });

  it.each([
    ["admins", 0],
    ["approval", 1],
    ["open", 1],
  ] as const)(
    "under the %s policy, gives a member %d Enter result buttons",
    async (reportingPolicy, expectedCount) => {
      const { owner, competition } = await createLadder({ reportingPolicy });

      await openCompetition(await addMember(owner, competition), competition);

      expect(screen.queryAllByRole("button", { name: "Enter result" })).toHaveLength(expectedCount);
    },
  );

  it("disables Enter result offline", async () => {
    const { owner, competition } = await createLadder();
    await openCompetition(owner, competition);

    setOnline(false);

    expect(screen.getByRole("button", { name: "Enter result" })).toBeDisabled();
  });

  it("replaces Enter result with a notice when archived", async () => {
    const { owner, competition } = await createLadder();
    await updateCompetition({
      client: owner.client,
      path: { competitionId: competition.id },
      body: { archived: true },
    });

    await openCompetition(owner, competition);

    expect(screen.getByText("Archived and read-only. Restore it in Settings.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Enter result" })).toBeNull();
  });

  it("leads the owner of a new competition to adding players", async () => {
    const owner = await createUser();
    const competition = await createCompetition(owner);
    const app = await openCompetition(owner, competition);

    await pressButton("Add players");

    expect(app.getPathname()).toBe(`/competitions/${competition.id}/players`);
  });

  it("loads after Retry", async () => {
    const { owner, competition } = await createLadder();
    await setFault({ kind: "500", path: "/v1/competitions" });
    await renderApp(owner, `/competitions/${competition.id}/leaderboard`);
    await screen.findByText("That didn’t load");
    await clearFault();

    await pressButton("Retry");

    expect(await screen.findByRole("tab", { name: "Leaderboard" })).toBeOnTheScreen();
  });

  it("says that a competition is gone to a non-member", async () => {
    const { competition } = await createLadder();

    await renderApp(await createUser(), `/competitions/${competition.id}/leaderboard`);

    expect(await screen.findByText("This competition is gone")).toBeOnTheScreen();
  });

  it("drops a competition from the list once it is found to be gone", async () => {
    const { owner, competition } = await createLadder();
    await openCompetition(owner, competition);
    await deleteCompetition({ client: owner.client, path: { competitionId: competition.id } });
    await pullToRefresh();

    await pressButton("Back to competitions");

    expect(await screen.findByText("Who is really the best?")).toBeOnTheScreen();
  });
});
