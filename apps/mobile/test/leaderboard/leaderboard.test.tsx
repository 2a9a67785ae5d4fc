import { act, fireEvent, screen } from "@testing-library/react-native";
import { getLeaderboardOptions } from "@/api/generated/@tanstack/react-query.gen";
import { getLeaderboard } from "@/api/generated/sdk.gen";
import type { Competition } from "@/api/generated/types.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { queryClient } from "@/api/queryClient";
import { pressButton, pressControl, pullToRefresh } from "../support/actions";
import { addPlayer, createLadder, submitWin, type TestUser } from "../support/factories";
import { setOnline } from "../support/network";
import { renderApp, type RenderedApp } from "../support/renderApp";
import { clearFault, setFault } from "../support/server";

function openLeaderboard(user: TestUser, { id }: Competition): Promise<RenderedApp> {
  return renderApp(user, `/competitions/${id}/leaderboard`);
}

async function openAfterAdaBeatsBen(system: Competition["system"]): Promise<void> {
  const { owner, competition, ada, ben } = await createLadder({ system });
  await submitWin(owner, competition, ada.id, ben.id);
  await openLeaderboard(owner, competition);
  await screen.findByText("Leader");
}

async function saveWinWhileUnfocused(): Promise<void> {
  const { owner, competition, ada, ben } = await createLadder();
  await openLeaderboard(owner, competition);
  await screen.findByText("First place is open");
  await pressButton(/Ada/);
  await submitWin(owner, competition, ada.id, ben.id);
  await act(() => invalidateCompetition(queryClient, competition.id));
  await screen.findByText("Elo · 3 players · 1 match", { includeHiddenElements: true });
}

describe("Leaderboard", () => {
  it("reads an Elo row as one sentence", async () => {
    await openAfterAdaBeatsBen("elo");

    const name = "2nd, Ben, rating 1484, down 16, 1 game, 0 wins, 0 draws, 1 loss";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("includes RD and provisional in the leader's panel under Glicko", async () => {
    await openAfterAdaBeatsBen("glicko2");

    const name =
      "1st, Ada, rating 1662, up 162, RD 290, provisional, 1 game, 1 win, 0 draws, 0 losses";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("gives a player without a match no rank", async () => {
    await openAfterAdaBeatsBen("elo");

    const name = "Unranked, Maya Chen, you, rating 1500, 0 games";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("shows plain rows when first place is shared", async () => {
    const { owner, competition, ada, ben } = await createLadder();
    const cleo = await addPlayer(owner, competition, "Cleo");
    await submitWin(owner, competition, ada.id, ben.id);
    await submitWin(owner, competition, cleo.id, competition.playerId);

    await openLeaderboard(owner, competition);

    expect(await screen.findAllByRole("button", { name: /^1st/ })).toHaveLength(2);
    expect(screen.queryByText("Leader")).toBeNull();
  });

  it("shows when an idle player last played", async () => {
    const { owner, competition, ada, ben } = await createLadder();
    await submitWin(owner, competition, ada.id, ben.id, new Date("2020-03-04T12:00").toISOString());
    await submitWin(owner, competition, ada.id, competition.playerId);

    await openLeaderboard(owner, competition);

    expect(await screen.findByText("Last played 4 Mar 2020")).toBeOnTheScreen();
  });

  it("opens a player from their row", async () => {
    const { owner, competition, ada } = await createLadder();
    const app = await openLeaderboard(owner, competition);

    await pressButton(/Ada/);

    expect(app.getPathname()).toBe(`/competitions/${competition.id}/player/${ada.id}`);
  });

  it("has no provisional toggle under Elo", async () => {
    await openAfterAdaBeatsBen("elo");

    expect(screen.queryByRole("switch")).toBeNull();
  });

  it("says so when the toggle hides everyone", async () => {
    await openAfterAdaBeatsBen("glicko2");

    await pressControl("switch", "Hide provisional");

    expect(screen.getByText("Everyone is still provisional")).toBeOnTheScreen();
  });

  it("explains a tapped RD with that player's numbers", async () => {
    await openAfterAdaBeatsBen("glicko2");

    fireEvent.press(screen.getByText("RD 350"));

    const example = "With RD 350, Maya Chen is very likely between 800 and 2200.";
    expect(await screen.findByText(example)).toBeOnTheScreen();
  });

  it("pins the user's own row while it is below the viewport", async () => {
    const { owner, competition, ada, ben } = await createLadder();
    await submitWin(owner, competition, ada.id, competition.playerId);
    await submitWin(owner, competition, ada.id, ben.id);
    await submitWin(owner, competition, ben.id, competition.playerId);
    await openLeaderboard(owner, competition);

    fireEvent(await screen.findByText("Ben"), "viewableItemsChanged", {
      viewableItems: [{ index: 0 }],
    });

    expect(screen.getAllByText("You", { includeHiddenElements: true })).toHaveLength(2);
  });

  it("says what to do before the first result", async () => {
    const { owner, competition } = await createLadder();

    await openLeaderboard(owner, competition);

    expect(await screen.findByText("Play a game, then enter the result.")).toBeOnTheScreen();
  });

  it("shows a new result after a pull to refresh", async () => {
    const { owner, competition, ada, ben } = await createLadder();
    await openLeaderboard(owner, competition);
    await screen.findByText("First place is open");
    await submitWin(owner, competition, ada.id, ben.id);

    await pullToRefresh();

    expect(await screen.findByText("1516")).toBeOnTheScreen();
  });

  it("keeps its ranks while another screen covers it", async () => {
    await saveWinWhileUnfocused();

    expect(screen.queryByText("Leader", { includeHiddenElements: true })).toBeNull();
  });

  it("shows the new ranks when the covering screen closes", async () => {
    await saveWinWhileUnfocused();

    await pressButton("Back");

    expect(screen.getByRole("button", { name: /^1st, Ada/ })).toBeOnTheScreen();
  });

  it("renders only the first rows of 2,000 players", async () => {
    const { owner, competition } = await createLadder();
    const path = { competitionId: competition.id };
    await openLeaderboard(owner, competition);
    await screen.findByText("Ada");
    const { data } = await getLeaderboard({ client: owner.client, path });
    const items = data.items.slice(0, 1).flatMap((entry) =>
      Array.from({ length: 2000 }, (_, index) => ({
        ...entry,
        playerId: `${index}`,
        name: `Player ${index}`,
      })),
    );

    act(
      () =>
        void queryClient.setQueryData(getLeaderboardOptions({ path }).queryKey, { ...data, items }),
    );

    expect((await screen.findAllByText(/^Player \d+$/)).length).toBeLessThan(50);
  });

  it("shows a skeleton while loading", async () => {
    const { owner, competition } = await createLadder();
    await setFault({ kind: "delay", path: "/leaderboard$", delayMs: 3000 });

    await openLeaderboard(owner, competition);

    await screen.findByRole("tab", { name: "Leaderboard" });
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("loads after Retry", async () => {
    const { owner, competition } = await createLadder();
    await setFault({ kind: "500", path: "/leaderboard$" });
    await openLeaderboard(owner, competition);
    await screen.findByText("That didn’t load");
    await clearFault();

    await pressButton("Retry");

    expect(await screen.findByText("Ada")).toBeOnTheScreen();
  });

  it("says offline that a leaderboard which never loaded is not saved", async () => {
    const { owner, competition } = await createLadder();
    await setFault({ kind: "unreachable", path: "/leaderboard$" });
    await openLeaderboard(owner, competition);
    await screen.findByText("That didn’t load");

    setOnline(false);

    expect(screen.getByText("Not saved on this phone yet")).toBeOnTheScreen();
  });
});
