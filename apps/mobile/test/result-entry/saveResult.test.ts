import { screen } from "@testing-library/react-native";
import { listMatches, updateCompetition, updatePlayer } from "@/api/generated/sdk.gen";
import { fillField, findButton, pressButton, pressControl } from "../support/actions";
import { addMember, createLadder, submitMatch, submitWin } from "../support/factories";
import { setOnline } from "../support/network";
import { clearFault, setFault, type Fault } from "../support/server";
import { chooseWin, openForm, saveResult } from "./formActions";

type Ladder = Awaited<ReturnType<typeof createLadder>>;

afterEach(() => jest.restoreAllMocks());

async function getStoredStatuses({ owner, competition }: Ladder): Promise<string[]> {
  const path = { competitionId: competition.id };
  const { data } = await listMatches({ client: owner.client, path });
  return data.items.map(({ status }) => status);
}

/** Opens the preview of a win of Ada over Ben. */
async function openPreview(): Promise<Ladder> {
  const ladder = await createLadder();
  await openForm(ladder);
  await chooseWin("Ada", "Ben");
  await pressButton("Preview ratings");
  await screen.findByRole("heading", { name: /Ada wins/ });
  return ladder;
}

async function confirmWithFault(fault: Fault): Promise<void> {
  await setFault({ ...fault, method: "POST" });
  await pressButton(/^Confirm (result|correction)$/);
  await screen.findByRole("button", { name: "Retry" }, { timeout: 30_000 });
  await clearFault();
}

describe("the preview", () => {
  it("shows each player's ratings, change and rank", async () => {
    await openPreview();

    expect(screen.getByLabelText("Ada, 1500 to 1516, up 16, enters 1st")).toBeOnTheScreen();
    expect(screen.getByLabelText("Ben, 1500 to 1484, down 16, enters 2nd")).toBeOnTheScreen();
  });

  it("uses ratings that changed after the form was opened", async () => {
    const ladder = await createLadder();
    await openForm(ladder);
    await chooseWin("Ada", "Ben");
    await submitWin(ladder.owner, ladder.competition, ladder.ada.id, ladder.ben.id);

    await pressButton("Preview ratings");

    expect(await screen.findByLabelText("Ada, 1516 to 1531, up 15, stays 1st")).toBeOnTheScreen();
  });

  it("uses a rating system that changed after the form was opened", async () => {
    const ladder = await createLadder();
    await openForm(ladder);
    await chooseWin("Ada", "Ben");
    const path = { competitionId: ladder.competition.id };
    await updateCompetition({ client: ladder.owner.client, path, body: { system: "glicko2" } });

    await pressButton("Preview ratings");

    expect(await screen.findByLabelText(/^Ada, 1500 to 1662, up 162/)).toBeOnTheScreen();
  });

  it("rates a back-dated result at its time, without ranks", async () => {
    const ladder = await createLadder();
    await submitWin(ladder.owner, ladder.competition, ladder.ben.id, ladder.ada.id);
    await openForm(ladder);
    await chooseWin("Ada", "Ben");
    await pressButton("Played: Now");
    await fillField("Date and time", "2024-03-08T12:00:00Z");

    await pressButton("Preview ratings");

    expect(await screen.findByLabelText("Ada, 1500 to 1516, up 16")).toBeOnTheScreen();
    expect(screen.getByText(/1 later match will be rated again/)).toBeOnTheScreen();
  });

  it("tells a member that the result will wait for approval", async () => {
    const ladder = await createLadder({ reportingPolicy: "approval" });
    await openForm(ladder, { user: await addMember(ladder.owner, ladder.competition) });
    await pressButton("Ada");
    await pressControl("radio", "Ada won");

    await pressButton("Preview ratings");

    expect(await screen.findByText(/will wait for approval/)).toBeOnTheScreen();
  });

  it("warns when someone else has just entered the same result", async () => {
    const ladder = await createLadder();
    const member = await addMember(ladder.owner, ladder.competition, "Jonas Weber");
    await openForm(ladder);
    await chooseWin("Ada", "Jonas Weber");
    await submitWin(member, ladder.competition, ladder.ada.id, member.playerId);

    await pressButton("Preview ratings");

    expect(await screen.findByText(/^Jonas Weber entered the same result/)).toBeOnTheScreen();
  });

  it("follows a result that is saved while it is open", async () => {
    const { owner, competition, ada, ben } = await openPreview();

    await submitWin(owner, competition, ada.id, ben.id);

    expect(
      await screen.findByLabelText(/^Ada, 1516 to 1531/, {}, { timeout: 30_000 }),
    ).toBeOnTheScreen();
  });

  it("cannot be confirmed until it has loaded", async () => {
    await openForm(await createLadder());
    await chooseWin("Ada", "Ben");
    await setFault({ kind: "delay", path: "/ratings$", delayMs: 3000 });

    await pressButton("Preview ratings");

    expect(await findButton("Confirm result")).toBeDisabled();
  });

  it("loads on Retry", async () => {
    await openForm(await createLadder());
    await chooseWin("Ada", "Ben");
    await setFault({ kind: "500", path: "/ratings$" });
    await pressButton("Preview ratings");
    await findButton("Retry");
    await clearFault();

    await pressButton("Retry");

    expect(await screen.findByRole("heading", { name: /Ada wins/ })).toBeOnTheScreen();
  });

  it("cannot be confirmed offline", async () => {
    await openPreview();

    setOnline(false);

    expect(await findButton("Confirm result")).toBeDisabled();
  });
});

describe("saving", () => {
  it("shows progress in the button", async () => {
    await openPreview();
    await setFault({ kind: "delay", method: "POST", delayMs: 2000 });

    await pressButton("Confirm result");

    expect(
      await screen.findByRole("button", { name: "Confirm result", busy: true }),
    ).toBeDisabled();
  });

  it.each<Fault>([
    { kind: "409" },
    { kind: "500" },
    { kind: "500", afterHandling: true },
    { kind: "invalid", afterHandling: true },
    { kind: "unreachable", afterHandling: true },
    { kind: "timeout", afterHandling: true },
  ])("stores one match on Retry after the fault %j", async (fault) => {
    const ladder = await openPreview();
    await confirmWithFault(fault);

    await pressButton("Retry");

    expect(await findButton(/^Confirmed match.*1st Ada, up 16/)).toBeOnTheScreen();
    expect(await getStoredStatuses(ladder)).toEqual(["confirmed"]);
  });

  it("says that ratings are updating on a 409", async () => {
    await openPreview();

    await confirmWithFault({ kind: "409" });

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Ratings are updating, try again in a moment",
    );
  });

  it("saves a result that was edited after a failure", async () => {
    await openPreview();
    await confirmWithFault({ kind: "500" });
    await pressButton("Edit");
    await pressControl("radio", "Ben won");

    await saveResult();

    expect(await findButton(/^Confirmed match.*1st Ben/)).toBeOnTheScreen();
  });

  it("shows the saved match in place of a preview when a failed attempt was stored", async () => {
    await openPreview();
    await confirmWithFault({ kind: "unreachable", afterHandling: true });
    await pressButton("Edit");
    await pressControl("radio", "Ben won");

    await pressButton("Preview ratings");

    expect(await findButton("1st Ada, up 16, 1500 to 1516")).toBeOnTheScreen();
  });

  it("shows the saved match when the server answers match_already_saved", async () => {
    const id = crypto.randomUUID();
    jest.spyOn(crypto, "randomUUID").mockReturnValue(id);
    const { owner, competition, ada, ben } = await openPreview();
    const sides = [ben, ada].map((player, index) => ({
      playerIds: [player.id],
      placement: index + 1,
    }));
    await submitMatch(owner, competition, { id, sides });

    await pressButton("Confirm result");

    expect(await findButton("1st Ben, up 16, 1500 to 1516")).toBeOnTheScreen();
  });

  it("shows a refusal beside the side that it concerns", async () => {
    const { owner, competition, ben } = await openPreview();
    const path = { competitionId: competition.id, playerId: ben.id };
    await updatePlayer({ client: owner.client, path, body: { active: false } });

    await pressButton("Confirm result");

    await findButton(/^Side 2: Ben/);
    expect(screen.getByRole("alert")).toHaveTextContent(
      "Only active players of this competition can play",
    );
  });

  it("returns to Sign-in on a 401", async () => {
    await openPreview();
    await setFault({ kind: "401", method: "POST" });

    await pressButton("Confirm result");

    expect(await findButton("Sign in")).toBeOnTheScreen();
  });
});

describe("a correction", () => {
  /** Opens the correction of a win of Ada over Ben, and makes Ben the winner. */
  async function swapWinner(prepare?: (ladder: Ladder) => Promise<unknown>): Promise<Ladder> {
    const ladder = await createLadder();
    const match = await submitWin(ladder.owner, ladder.competition, ladder.ada.id, ladder.ben.id);
    await prepare?.(ladder);
    await openForm(ladder, { search: `?correctMatchId=${match.id}` });
    await pressControl("radio", "Ben won");
    return ladder;
  }

  it("previews from the ratings without the original, and changes nothing yet", async () => {
    const ladder = await swapWinner();

    await pressButton("Preview ratings");

    expect(await screen.findByLabelText(/^Ben, 1500 to 1516/)).toBeOnTheScreen();
    expect(await getStoredStatuses(ladder)).toEqual(["confirmed"]);
  });

  it("voids the original with the given reason", async () => {
    await swapWinner();
    await fillField("Reason for the correction", "Wrong winner");

    await saveResult();

    expect(await findButton(/^Voided match.*1st Ada.*Wrong winner$/)).toBeOnTheScreen();
  });

  it("may keep a player who has since been deactivated", async () => {
    await swapWinner(({ owner, competition, ben }) =>
      updatePlayer({
        client: owner.client,
        path: { competitionId: competition.id, playerId: ben.id },
        body: { active: false },
      }),
    );

    await saveResult();

    expect(await findButton(/^Confirmed match.*1st Ben, up 16/)).toBeOnTheScreen();
  });

  it("stores one replacement on Retry after a lost response", async () => {
    const ladder = await swapWinner();
    await pressButton("Preview ratings");
    await confirmWithFault({ kind: "unreachable", afterHandling: true });

    await pressButton("Retry");

    await findButton(/^Confirmed match.*1st Ben/);
    expect(await getStoredStatuses(ladder)).toEqual(["confirmed", "voided"]);
  });
});
