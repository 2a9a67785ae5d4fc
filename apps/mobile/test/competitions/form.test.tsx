import { screen } from "@testing-library/react-native";
import { listCompetitions, listInvitations, updateCompetition } from "@/api/generated/sdk.gen";
import type { Competition } from "@/api/generated/types.gen";
import { fillField, pressButton, pressControl } from "../support/actions";
import {
  addMember,
  createLadder,
  createUser,
  submitMatch,
  submitWin,
  type TestUser,
} from "../support/factories";
import { setOnline } from "../support/network";
import { renderApp } from "../support/renderApp";
import { clearFault, setFault } from "../support/server";

async function getCompetitions({ client }: TestUser): Promise<Competition[]> {
  return (await listCompetitions({ client })).data.items;
}

async function startCompetition(): Promise<TestUser> {
  const user = await createUser();
  await renderApp(user, "/competitions/new");
  await fillField("Name", "Chess Club");
  return user;
}

async function submitAndOpenDetail(buttonName: string): Promise<void> {
  await pressButton(buttonName);
  await screen.findByRole("tab", { name: "Leaderboard" });
}

describe("New competition", () => {
  it("starts on Elo with its defaults", async () => {
    const user = await startCompetition();

    await submitAndOpenDetail("Create competition");

    expect(await getCompetitions(user)).toMatchObject([
      { name: "Chess Club", description: null, system: "elo", params: { initial: 1500, k: 32 } },
    ]);
  });

  it("saves the chosen mode and reporting policy", async () => {
    const user = await startCompetition();
    await pressControl("radio", "Teams");
    await pressControl("radio", "Admins only");

    await submitAndOpenDetail("Create competition");

    expect(await getCompetitions(user)).toMatchObject([
      { mode: "team", reportingPolicy: "admins" },
    ]);
  });

  it("saves a parameter typed with a decimal comma", async () => {
    const user = await startCompetition();
    await pressButton("Adjust");
    await fillField("K-factor", "24,5");

    await submitAndOpenDetail("Create competition");

    expect(await getCompetitions(user)).toMatchObject([{ params: { k: 24.5 } }]);
  });

  it("sets c to 20 in one tap under Glicko-1", async () => {
    await startCompetition();
    await pressControl("radio", "Glicko-1");

    await pressButton("Lower growth to c = 20");

    expect(screen.getByText(/RD settles at about 84/)).toBeOnTheScreen();
  });

  it("warns about newcomers under Glicko with teams", async () => {
    await startCompetition();
    await pressControl("radio", "Glicko-2");

    await pressControl("radio", "Teams");

    expect(screen.getByText(/^A newcomer makes the whole team/)).toBeOnTheScreen();
  });

  it("asks for a name", async () => {
    await renderApp(await createUser(), "/competitions/new");

    await pressButton("Create competition");

    expect(await screen.findByText("Give the competition a name")).toBeOnTheScreen();
  });

  it("shows the range beside a parameter that is out of it", async () => {
    await startCompetition();
    await pressButton("Adjust");
    await fillField("K-factor", "0");

    await pressButton("Create competition");

    expect(await screen.findByText("Enter a number from 1 to 400")).toBeOnTheScreen();
  });

  it("names the invalid fields above the button", async () => {
    await renderApp(await createUser(), "/competitions/new");
    await pressButton("Adjust");
    await fillField("K-factor", "0");

    await pressButton("Create competition");

    expect(await screen.findByText("Check Name and K-factor.")).toBeOnTheScreen();
  });

  it("shows progress in the button while saving", async () => {
    await startCompetition();
    await setFault({ kind: "delay", method: "POST", delayMs: 2000 });

    await pressButton("Create competition");

    expect(
      await screen.findByRole("button", { name: "Create competition", busy: true }),
    ).toBeDisabled();
  });

  it("creates one competition when a lost response is retried", async () => {
    const user = await startCompetition();
    await setFault({ kind: "500", method: "POST", afterHandling: true });
    await pressButton("Create competition");
    await screen.findByText("Something went wrong on our side.");
    await clearFault();

    await submitAndOpenDetail("Retry");

    expect(await getCompetitions(user)).toMatchObject([{ name: "Chess Club" }]);
  });

  it("disables saving offline", async () => {
    await startCompetition();

    setOnline(false);

    expect(screen.getByRole("button", { name: "Create competition" })).toBeDisabled();
  });

  it("keeps the input when leaving is cancelled", async () => {
    await startCompetition();
    await pressButton("Close");

    await pressButton("Keep editing");

    expect(await screen.findByDisplayValue("Chess Club")).toBeOnTheScreen();
  });

  it("leaves when the input is discarded", async () => {
    await startCompetition();
    await pressButton("Close");

    await pressButton("Discard");

    expect(await screen.findByText("Who is really the best?")).toBeOnTheScreen();
  });
});

describe("Edit competition", () => {
  it("changes the system before the first result", async () => {
    const { owner, competition } = await createLadder();
    await renderApp(owner, `/competitions/${competition.id}/edit`);
    await pressControl("radio", "Glicko-2");

    await submitAndOpenDetail("Save");

    expect(screen.getByText("Glicko-2 · 3 players · 0 matches")).toBeOnTheScreen();
  });

  it("keeps what another admin changed while the form was open", async () => {
    const { owner, competition } = await createLadder();
    await renderApp(owner, `/competitions/${competition.id}/edit`);
    await fillField("Name", "Lunch Ladder");
    await updateCompetition({
      client: owner.client,
      path: { competitionId: competition.id },
      body: { description: "Games to 11", system: "glicko2", reportingPolicy: "admins" },
    });

    await submitAndOpenDetail("Save");

    expect(await getCompetitions(owner)).toMatchObject([
      {
        name: "Lunch Ladder",
        description: "Games to 11",
        system: "glicko2",
        reportingPolicy: "admins",
      },
    ]);
  });

  it("removes a description that was cleared", async () => {
    const { owner, competition } = await createLadder({ description: "Games to 11" });
    await renderApp(owner, `/competitions/${competition.id}/edit`);
    await fillField("Description", "");

    await submitAndOpenDetail("Save");

    expect(await getCompetitions(owner)).toMatchObject([{ description: null }]);
  });

  it("returns to the competition when nothing changed", async () => {
    const { owner, competition } = await createLadder();
    const app = await renderApp(owner, `/competitions/${competition.id}/edit`);

    await submitAndOpenDetail("Save");

    expect(app.getPathname()).toBe(`/competitions/${competition.id}/leaderboard`);
  });

  it("locks the system after a confirmed match", async () => {
    const { owner, competition, ada, ben } = await createLadder();
    await submitWin(owner, competition, ada.id, ben.id);

    await renderApp(owner, `/competitions/${competition.id}/edit`);

    await screen.findByText("Locked, because results have been rated with it.");
    expect(screen.queryByRole("radio", { name: "Glicko-2" })).toBeNull();
  });

  it("shows the refusal when a result locked the parameters meanwhile", async () => {
    const { owner, competition, ada, ben } = await createLadder();
    await renderApp(owner, `/competitions/${competition.id}/edit`);
    await pressButton("Adjust");
    await fillField("K-factor", "24");
    await submitWin(owner, competition, ada.id, ben.id);

    await pressButton("Save");

    expect(await screen.findByText(/^The rating system is locked/)).toBeOnTheScreen();
  });

  it("renames a locked competition", async () => {
    const { owner, competition, ada, ben } = await createLadder();
    await submitWin(owner, competition, ada.id, ben.id);
    await renderApp(owner, `/competitions/${competition.id}/edit`);
    await fillField("Name", "Lunch Ladder");

    await submitAndOpenDetail("Save");

    expect(screen.getByRole("heading", { name: "Lunch Ladder" })).toBeOnTheScreen();
  });

  it("shows the refusal to leave team mode after a team match", async () => {
    const { owner, competition, ada, ben } = await createLadder({ mode: "team" });
    const sides = [
      { playerIds: [ada.id, ben.id], placement: 1 },
      { playerIds: [competition.playerId], placement: 2 },
    ];
    await submitMatch(owner, competition, { sides });
    await renderApp(owner, `/competitions/${competition.id}/edit`);
    await pressControl("radio", "Individuals");

    await pressButton("Save");

    expect(await screen.findByRole("alert", { name: /team/i })).toBeOnTheScreen();
  });
});

describe("Duplicate competition", () => {
  it("rates the history afresh under another system", async () => {
    const { owner, competition, ada, ben } = await createLadder();
    await submitWin(owner, competition, ada.id, ben.id);
    await renderApp(owner, `/competitions/${competition.id}/duplicate`);

    await submitAndOpenDetail("Duplicate");

    expect(await screen.findByRole("button", { name: /^1st, Ada, rating 1662/ })).toBeOnTheScreen();
  });

  it("leaves the history out on request", async () => {
    const { owner, competition, ada, ben } = await createLadder();
    await submitWin(owner, competition, ada.id, ben.id);
    await renderApp(owner, `/competitions/${competition.id}/duplicate`);
    await pressControl("switch", "Match history");

    await submitAndOpenDetail("Duplicate");

    expect(screen.getByText("Glicko-2 · 3 players · 0 matches")).toBeOnTheScreen();
  });

  it("invites the members on request", async () => {
    const { owner, competition } = await createLadder();
    const { client } = await addMember(owner, competition);
    await renderApp(owner, `/competitions/${competition.id}/duplicate`);
    await pressControl("switch", "Invite the members");

    await submitAndOpenDetail("Duplicate");

    expect((await listInvitations({ client })).data.items).toHaveLength(1);
  });

  it("updates the suggested name with the system", async () => {
    const { owner, competition } = await createLadder();
    await renderApp(owner, `/competitions/${competition.id}/duplicate`);

    await pressControl("radio", "Glicko-1");

    expect(screen.getByDisplayValue("Office Table Tennis (Glicko-1)")).toBeOnTheScreen();
  });

  it("keeps a typed name when the system changes", async () => {
    const { owner, competition } = await createLadder();
    await renderApp(owner, `/competitions/${competition.id}/duplicate`);
    await fillField("Name", "Second Season");

    await pressControl("radio", "Glicko-1");

    expect(screen.getByDisplayValue("Second Season")).toBeOnTheScreen();
  });
});
