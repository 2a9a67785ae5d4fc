import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { deleteCompetition, updateCompetition } from "@/api/generated/sdk.gen";
import type { Services, SharedFile } from "@/services/types";
import { fillField, pressButton } from "../support/actions";
import { addMember, addPlayer, createLadder, createUser, submitWin } from "../support/factories";
import { setOnline } from "../support/network";
import { renderApp } from "../support/renderApp";
import { clearFault, setFault } from "../support/server";

async function openSettings(services?: Partial<Services>) {
  const ladder = await createLadder();
  const app = await renderApp(
    ladder.owner,
    `/competitions/${ladder.competition.id}/settings`,
    services,
  );
  await screen.findByText("Export matches");
  return { ...ladder, app };
}

function createShareFileMock() {
  return jest.fn((_file: SharedFile) => Promise.resolve());
}

describe("the screen", () => {
  it.each([
    ["Edit", "edit"],
    ["Duplicate", "duplicate"],
  ])("links to %s", async (title, segment) => {
    const { app, competition } = await openSettings();

    await pressButton(new RegExp(`^${title},`));

    expect(app.getPathname()).toBe(`/competitions/${competition.id}/${segment}`);
  });

  it("shows a member no settings", async () => {
    const { owner, competition } = await createLadder();

    await renderApp(
      await addMember(owner, competition),
      `/competitions/${competition.id}/settings`,
    );

    expect(await screen.findByText("For admins only")).toBeOnTheScreen();
  });

  it("shows the gone state for an unknown competition", async () => {
    await renderApp(await createUser(), `/competitions/${randomUUID()}/settings`);

    expect(await screen.findByText("This competition is gone")).toBeOnTheScreen();
  });

  it("disables every request while offline", async () => {
    await openSettings();

    setOnline(false);

    expect(
      screen.getAllByRole("button", { name: /^(Export|Archive|Transfer|Delete)/, disabled: true }),
    ).toHaveLength(5);
  });
});

describe("exporting", () => {
  it("shares the leaderboard with one byte order mark and its accents", async () => {
    const shareFile = createShareFileMock();
    const { owner, competition } = await openSettings({ shareFile });
    await addPlayer(owner, competition, "Tomás");

    await pressButton(/^Export leaderboard/);

    await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
    expect(shareFile.mock.lastCall?.[0].content).toMatch(/^\uFEFF[^\uFEFF]+Tomás/);
  });

  it("shares the matches", async () => {
    const shareFile = createShareFileMock();
    const { owner, competition, ada, ben } = await openSettings({ shareFile });
    const match = await submitWin(owner, competition, ada.id, ben.id);

    await pressButton(/^Export matches/);

    await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
    expect(shareFile.mock.lastCall?.[0].content).toContain(match.id);
  });

  it("shares on Retry after a server error", async () => {
    const shareFile = createShareFileMock();
    await openSettings({ shareFile });
    await setFault({ kind: "500", path: "csv$" });
    await pressButton(/^Export matches/);
    await screen.findByText("Something went wrong on our side.");
    await clearFault();

    await pressButton("Retry");

    await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
  });

  it("reports a failure of the share sheet", async () => {
    await openSettings({ shareFile: () => Promise.reject(new Error("No space left on device")) });

    await pressButton(/^Export matches/);

    expect(await screen.findByText("Couldn’t share the file.")).toBeOnTheScreen();
  });
});

describe("archiving", () => {
  it("disables Edit once archived", async () => {
    await openSettings();

    await pressButton(/^Archive,/);

    expect(await screen.findByRole("button", { name: /^Edit, Archived/ })).toBeDisabled();
  });

  it("enables Edit once restored", async () => {
    const { owner, competition } = await createLadder();
    await updateCompetition({
      client: owner.client,
      path: { competitionId: competition.id },
      body: { archived: true },
    });
    await renderApp(owner, `/competitions/${competition.id}/settings`);

    await pressButton(/^Restore,/);

    expect(await screen.findByRole("button", { name: /^Edit, Name/ })).toBeEnabled();
  });
});

describe("transferring ownership", () => {
  it("takes the owner's actions away", async () => {
    const { owner, competition } = await createLadder();
    await addMember(owner, competition);
    await renderApp(owner, `/competitions/${competition.id}/settings`);
    await pressButton(/^Transfer ownership/);
    await pressButton(/^Jonas Weber/);

    await pressButton("Transfer");

    await screen.findByText("Jonas Weber is now the owner");
    await waitFor(() =>
      expect(screen.queryByText(/Transfer ownership|Delete competition/)).toBeNull(),
    );
  });

  it("starts at once from a link with the transfer parameter", async () => {
    const { owner, competition } = await createLadder();
    await addMember(owner, competition);

    await renderApp(owner, `/competitions/${competition.id}/settings?transfer=1`);

    expect(await screen.findByRole("button", { name: /^Jonas Weber/ })).toBeOnTheScreen();
  });

  it("leads to Players when nobody else has an account", async () => {
    const { owner, competition } = await createLadder();
    const app = await renderApp(owner, `/competitions/${competition.id}/leaderboard`);
    await pressButton("Settings");
    await pressButton(/^Transfer ownership/);

    await pressButton("Go to Players");

    await screen.findByText("Active · 3");
    expect(app.getPathname()).toBe(`/competitions/${competition.id}/players`);
  });
});

describe("deleting", () => {
  async function typeConfirmation(text: string) {
    const ladder = await openSettings();
    await pressButton("Delete competition");
    await fillField("Competition name", text);
    return ladder;
  }

  it("is disabled until the whole name is typed", async () => {
    await typeConfirmation("Office Table");

    expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  });

  it("returns to Competitions, without the competition", async () => {
    await typeConfirmation("office table tennis ");

    await pressButton("Delete");

    expect(
      await screen.findByRole("button", { name: "Create your first competition" }),
    ).toBeOnTheScreen();
  });

  it("succeeds when an earlier attempt already deleted the competition", async () => {
    const { owner, competition } = await typeConfirmation("Office Table Tennis");
    await deleteCompetition({ client: owner.client, path: { competitionId: competition.id } });

    await pressButton("Delete");

    expect(await screen.findByText("Office Table Tennis was deleted")).toBeOnTheScreen();
  });

  it("keeps the typed name and offers Retry after a server error", async () => {
    await typeConfirmation("Office Table Tennis");
    await setFault({ kind: "500", method: "DELETE" });

    await pressButton("Delete");

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Competition name")).toHaveDisplayValue("Office Table Tennis");
  });
});
