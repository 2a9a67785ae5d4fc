import AsyncStorage from "@react-native-async-storage/async-storage";
import { MutationObserver } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/api/queryClient";
import { pressButton } from "../support/actions";
import { createCompetition, createLadder, createUser, submitWin } from "../support/factories";
import { setAppState, setOnline } from "../support/network";
import { renderApp, restartApp } from "../support/renderApp";
import { setFault } from "../support/server";

/** Leaves a competition, in which Ada beat Ben, in the offline cache without opening it. */
async function cacheLadder(): Promise<string> {
  const { owner, competition, ada, ben } = await createLadder();
  const match = await submitWin(owner, competition, ada.id, ben.id);
  await renderApp(owner);
  await waitFor(async () => {
    const cache = await AsyncStorage.getItem("offline-cache");
    for (const text of [match.id, "getLeaderboard", "listPlayers", "getCompetition"]) {
      expect(cache).toContain(text);
    }
  });
  return competition.id;
}

async function restartOffline(url = "/"): Promise<void> {
  await setFault({ kind: "unreachable" });
  setOnline(false);
  await restartApp(url);
}

afterEach(() => jest.restoreAllMocks());

describe("after a cold start without a connection", () => {
  it("shows the competitions under the banner", async () => {
    await cacheLadder();

    await restartOffline();

    expect(await screen.findByText("Office Table Tennis")).toBeOnTheScreen();
    expect(screen.getByText("Offline — changes need a connection")).toBeOnTheScreen();
  });

  it.each(["leaderboard", "matches", "players"])(
    "shows the %s of a competition never opened",
    async (tab) => {
      const competitionId = await cacheLadder();

      await restartOffline(`/competitions/${competitionId}/${tab}`);

      expect(await screen.findAllByLabelText(/Ben/)).not.toHaveLength(0);
    },
  );

  it("disables Enter result", async () => {
    await cacheLadder();
    await restartOffline();

    await pressButton(/Office Table Tennis/);

    expect(await screen.findByRole("button", { name: "Enter result" })).toBeDisabled();
  });

  it("still shows a cache written a month ago", async () => {
    await cacheLadder();
    const getActualTime = Date.now;
    jest.spyOn(Date, "now").mockImplementation(() => getActualTime() + 30 * 86_400_000);

    await restartOffline();

    expect(await screen.findByText("Office Table Tennis")).toBeOnTheScreen();
  });

  it("does not show one user's cache to another", async () => {
    await cacheLadder();
    const otherUser = await createUser();
    setOnline(false);

    await restartApp("/", otherUser);

    await screen.findByText("Not saved on this phone yet");
    await waitFor(async () => expect(await AsyncStorage.getItem("offline-cache")).toBeNull());
    expect(screen.queryByText("Office Table Tennis")).toBeNull();
  });
});

it("refreshes on reconnect", async () => {
  const { owner } = await createLadder();
  await renderApp(owner);
  await screen.findByText("Office Table Tennis");
  setOnline(false);
  await createCompetition(owner, { name: "Friday Foosball" });

  setOnline(true);

  expect(await screen.findByText("Friday Foosball")).toBeOnTheScreen();
});

it("refreshes on return to the foreground", async () => {
  const { owner } = await createLadder();
  await renderApp(owner);
  await screen.findByText("Office Table Tennis");
  await createCompetition(owner, { name: "Friday Foosball" });

  setAppState("background");
  setAppState("active");

  expect(await screen.findByText("Friday Foosball")).toBeOnTheScreen();
});

it("fails a write at once while offline, instead of queueing it", async () => {
  await renderApp(await createUser());
  setOnline(false);
  const mutationFn = () => Promise.reject(new Error("Unreachable"));

  const result = new MutationObserver(queryClient, { mutationFn }).mutate();

  await expect(result).rejects.toThrow("Unreachable");
});
