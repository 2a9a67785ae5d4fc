import { screen } from "@testing-library/react-native";
import { Platform, TextInput } from "react-native";
import { deleteCompetition, updatePlayer } from "@/api/generated/sdk.gen";
import * as pillModule from "@/ui/Pill";
import { fillField, findButton, pressButton, pressControl } from "../support/actions";
import { addMember, addPlayer, createLadder, submitMatch, submitWin } from "../support/factories";
import { setOnline } from "../support/network";
import { renderApp } from "../support/renderApp";
import { clearFault, setFault } from "../support/server";
import { chooseWin, openForm, saveResult } from "./formActions";

afterEach(() => jest.restoreAllMocks());

describe("entering", () => {
  it("saves a 1v1 in five taps and returns to Matches", async () => {
    const ladder = await createLadder();
    const app = await openForm(ladder);

    await pressButton("Ada");
    await pressButton("Ben");
    await pressControl("radio", "Ben won");
    await pressButton("Preview ratings");
    await pressButton("Confirm result");

    expect(
      await findButton(/^Confirmed match.*1st Ben, up 16, 2nd Ada, down 16/),
    ).toBeOnTheScreen();
    expect(app.getPathname()).toBe(`/competitions/${ladder.competition.id}/matches`);
  });

  it("never takes the winner from the order of the sides", async () => {
    await openForm(await createLadder());
    await pressButton("Ada");
    await pressButton("Ben");

    await pressButton("Preview ratings");

    expect(await screen.findByRole("alert")).toHaveTextContent("Choose who won");
  });

  it("saves a negative score and a decimal comma, with the lowest score winning", async () => {
    await openForm(await createLadder());
    await pressControl("radio", "By score");
    await pressButton("Ada");
    await pressButton("Ben");
    await fillField("Score for Ada", "2,5");
    await fillField("Score for Ben", "-3");
    await pressControl("switch", "Lowest score wins");

    await saveResult();

    expect(await findButton(/1st Ben, score −3, up 16, 2nd Ada, score 2.5/)).toBeOnTheScreen();
  });

  it("offers a keypad with a minus sign", async () => {
    await openForm(await createLadder());

    await pressControl("radio", "By score");

    expect(screen.getByLabelText("Score for Side 1")).toHaveProp(
      "keyboardType",
      Platform.select({ ios: "numbers-and-punctuation", android: "numeric" }),
    );
  });

  it("starts as the last match was entered", async () => {
    const ladder = await createLadder();
    const sides = [ladder.ada, ladder.ben].map(({ id }, score) => ({ playerIds: [id], score }));
    await submitMatch(ladder.owner, ladder.competition, { scoreOrder: "ascending", sides });

    await openForm(ladder);

    expect(await screen.findByRole("switch", { name: "Lowest score wins" })).toBeChecked();
  });

  it("moves the focus to the first score once both players are chosen", async () => {
    const ladder = await createLadder();
    const sides = [ladder.ada, ladder.ben].map(({ id }, score) => ({ playerIds: [id], score }));
    await submitMatch(ladder.owner, ladder.competition, { sides });
    await openForm(ladder);
    await pressButton("Ada");
    const focusInput = jest.spyOn(TextInput.prototype, "focus").mockClear();

    await pressButton("Ben");

    expect(focusInput.mock.contexts).toMatchObject([{ props: { "aria-label": "Score for Ada" } }]);
  });

  it("saves a tie among many sides in standard competition ranking", async () => {
    const ladder = await createLadder();
    await addPlayer(ladder.owner, ladder.competition, "Cy");
    await openForm(ladder);
    for (const name of ["Ada", "Ben", "Cy"]) await pressButton(name);
    await pressButton("Place Cy 1st");
    await pressButton("Place Ada 2nd");
    await pressButton("Ada came 2nd, change");
    await pressControl("radio", "1st");
    await pressButton("Place Ben 3rd");

    await saveResult();

    expect(await findButton(/1st Ada, up 8, 1st Cy, up 8, 3rd Ben, down 16/)).toBeOnTheScreen();
  });

  it("places many sides in their listed order on request", async () => {
    await openForm(await createLadder());
    for (const name of ["Ben", "Maya Chen", "Ada"]) await pressButton(name);

    await pressButton("Use this order");

    expect(await findButton("Ada came 3rd, change")).toBeOnTheScreen();
  });

  it("shows each side's chance to win", async () => {
    const ladder = await createLadder();
    await submitWin(ladder.owner, ladder.competition, ladder.ada.id, ladder.ben.id);
    await openForm(ladder);

    await pressButton("Ada");
    await pressButton("Ben");

    expect(await screen.findByText("1516 · 55% to win")).toBeOnTheScreen();
  });

  it("preselects a member's own player, without a placement", async () => {
    const ladder = await createLadder();
    const member = await addMember(ladder.owner, ladder.competition, "Jonas Weber");

    await openForm(ladder, { user: member });

    expect(await screen.findByRole("radio", { name: "Jonas Weber won" })).not.toBeChecked();
  });

  it("refuses a member's match that they did not play in", async () => {
    const ladder = await createLadder();
    await openForm(ladder, { user: await addMember(ladder.owner, ladder.competition) });
    await pressButton("Ben");
    await pressButton(/^Side 1/);
    await pressButton(/^Ada, 1500/);
    await pressControl("radio", "Ada won");

    await pressButton("Preview ratings");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "You can only enter matches you played in",
    );
  });

  it("does not render the players again while a score is typed", async () => {
    const renderPill = jest.spyOn(pillModule, "Pill");
    await openForm(await createLadder());
    await pressControl("radio", "By score");
    await pressButton("Ada");
    expect(renderPill).toHaveBeenCalled();
    renderPill.mockClear();

    await fillField("Score for Ada", "11");

    expect(renderPill).not.toHaveBeenCalled();
  });
});

describe("the picker", () => {
  it("finds a player whatever the case and accents", async () => {
    const ladder = await createLadder();
    await addPlayer(ladder.owner, ladder.competition, "Tomás");
    await openForm(ladder);
    await pressButton(/^Side 2/);

    await fillField("Search or add a player", "tomas");
    await pressButton(/^Tomás, 1500/);

    expect(await findButton(/^Side 2: Tomás/)).toBeOnTheScreen();
  });

  it("renders only the first rows of a long roster", async () => {
    const ladder = await createLadder();
    for (let index = 0; index < 60; index++) {
      await addPlayer(ladder.owner, ladder.competition, `Guest ${index}`);
    }
    await openForm(ladder);

    await pressButton("All players");

    expect(screen.getAllByLabelText(/^Guest \d+, 1500/).length).toBeLessThan(30);
  });

  it("lets an admin add a player to the side", async () => {
    await openForm(await createLadder());
    await pressButton(/^Side 1/);

    await fillField("Search or add a player", "Lena");
    await pressButton(/^Add “Lena”/);

    expect(await findButton(/^Side 1: Lena/)).toBeOnTheScreen();
  });

  it("does not let a member add a player", async () => {
    const ladder = await createLadder();
    await openForm(ladder, { user: await addMember(ladder.owner, ladder.competition) });
    await pressButton("All players");

    await fillField("Search players", "Lena");

    expect(screen.getByText(/An admin can add them/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Add “/ })).toBeNull();
  });

  it("stays open for a team until Done", async () => {
    await openForm(await createLadder({ mode: "team" }));
    await pressButton(/^Side 2/);

    await pressButton(/^Ada, 1500/);
    await pressButton(/^Ben, 1500/);
    await pressButton("Done");

    expect(await findButton(/^Side 2: Ada and Ben/)).toBeOnTheScreen();
  });

  it("leaves out a deactivated player", async () => {
    const ladder = await createLadder();
    const path = { competitionId: ladder.competition.id, playerId: ladder.ben.id };
    await updatePlayer({ client: ladder.owner.client, path, body: { active: false } });
    await openForm(ladder);

    await pressButton("All players");

    expect(await findButton(/^Ada, 1500/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Ben, 1500/ })).toBeNull();
  });
});

describe("leaving", () => {
  async function openFormFromMatches(): Promise<void> {
    const { owner, competition } = await createLadder();
    await renderApp(owner, `/competitions/${competition.id}/matches`);
    await pressButton("Enter result");
  }

  it("asks first when the form is filled", async () => {
    await openFormFromMatches();
    await pressButton("Ada");

    await pressButton("Close");

    expect(await screen.findByText("Discard this result?")).toBeOnTheScreen();
  });

  it("does not ask when only the way of entry has changed", async () => {
    await openFormFromMatches();
    await pressControl("radio", "By score");

    await pressButton("Close");

    expect(await findButton("Enter result")).toBeOnTheScreen();
  });
});

describe("states", () => {
  it("shows a skeleton while the players load", async () => {
    const ladder = await createLadder();
    await setFault({ kind: "delay", path: "/players$", delayMs: 3000 });

    await openForm(ladder);

    expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
  });

  it("loads the players on Retry", async () => {
    const ladder = await createLadder();
    await setFault({ kind: "500", path: "/players$" });
    await openForm(ladder);
    await findButton("Retry");
    await clearFault();

    await pressButton("Retry");

    expect(await findButton("Ada")).toBeOnTheScreen();
  });

  it("keeps the form and disables Preview while offline", async () => {
    await openForm(await createLadder());
    await chooseWin("Ada", "Ben");

    setOnline(false);

    expect(await findButton("Preview ratings")).toBeDisabled();
    expect(screen.getByRole("radio", { name: "Ada won" })).toBeChecked();
  });

  it("tells a member when only admins enter results", async () => {
    const ladder = await createLadder({ reportingPolicy: "admins" });

    await openForm(ladder, { user: await addMember(ladder.owner, ladder.competition) });

    expect(await screen.findByText("Only admins enter results here.")).toBeOnTheScreen();
  });

  it("says that the competition is gone when it is deleted before Confirm", async () => {
    const ladder = await createLadder();
    await openForm(ladder);
    await chooseWin("Ada", "Ben");
    await pressButton("Preview ratings");
    await screen.findByRole("heading", { name: /Ada wins/ });
    await deleteCompetition({
      client: ladder.owner.client,
      path: { competitionId: ladder.competition.id },
    });

    await pressButton("Confirm result");

    expect(await screen.findByText("This competition is gone")).toBeOnTheScreen();
  });
});
