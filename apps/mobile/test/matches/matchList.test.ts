import { fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { rejectMatch, submitMatchBatch, updateCompetition } from "@/api/generated/sdk.gen";
import {
  fillField,
  findButton,
  pressButton,
  pressControl,
  pullToRefresh,
} from "../support/actions";
import { addPlayer, createLadder, submitMatch, submitWin } from "../support/factories";
import { setOnline } from "../support/network";
import { clearFault, setFault } from "../support/server";
import { createConfirmedMatch, createPendingMatch, openMatches } from "./matchActions";

async function openLongList(matchCount: number): Promise<void> {
  const ladder = await createLadder();
  const sides = [ladder.ada, ladder.ben].map(({ id }, score) => ({ playerIds: [id], score }));
  await submitMatchBatch({
    client: ladder.owner.client,
    path: { competitionId: ladder.competition.id },
    body: { matches: Array.from({ length: matchCount }, () => ({ sides })) },
  });
  await openMatches(ladder);
}

describe("the list", () => {
  it("says what to do when there is no match", async () => {
    await openMatches(await createLadder());

    expect(await screen.findByText(/Play a game and enter the result/)).toBeOnTheScreen();
  });

  it("shows a skeleton while it loads", async () => {
    const ladder = await createLadder();
    await setFault({ kind: "delay", path: "/matches$", delayMs: 3000 });

    await openMatches(ladder);

    await screen.findByRole("tab", { name: "Matches" });
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  it("loads on Retry", async () => {
    const ladder = await createConfirmedMatch();
    await setFault({ kind: "500", path: "/matches$" });
    await openMatches(ladder);
    await findButton("Retry");
    await clearFault();

    await pressButton("Retry");

    expect(await findButton(/^Confirmed match/)).toBeOnTheScreen();
  });

  it("shows a new match after a pull", async () => {
    const ladder = await createConfirmedMatch();
    await openMatches(ladder);
    await findButton(/^Confirmed match/);
    await submitWin(ladder.owner, ladder.competition, ladder.ben.id, ladder.ada.id);

    await pullToRefresh();

    expect(await findButton(/1st Ben/)).toBeOnTheScreen();
  });

  it("keeps its matches when a refresh fails", async () => {
    await openMatches(await createConfirmedMatch());
    await findButton(/^Confirmed match/);
    await setFault({ kind: "500", path: "/matches$" });

    await pullToRefresh();

    expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
    expect(await findButton(/^Confirmed match/)).toBeOnTheScreen();
  });

  it("offers Retry when the next page fails", async () => {
    await openLongList(51);
    await screen.findByText("Today");
    await setFault({ kind: "500", path: "/matches$" });

    fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");

    expect(await screen.findByText("Something went wrong on our side.")).toBeOnTheScreen();
    expect(screen.getByText("Retry")).toBeOnTheScreen();
  });

  it("renders only the first cards of a long page", async () => {
    await openLongList(50);

    const cards = await screen.findAllByLabelText(/^Confirmed match/);

    expect(cards.length).toBeLessThan(20);
  });

  it("collapses a long match", async () => {
    const ladder = await createLadder();
    const players = [ladder.ada, ladder.ben];
    for (const name of ["Cy", "Dee", "Eve"])
      players.push(await addPlayer(ladder.owner, ladder.competition, name));
    const sides = players.map(({ id }, index) => ({ playerIds: [id], placement: index + 1 }));
    await submitMatch(ladder.owner, ladder.competition, { sides });

    await openMatches(ladder);

    expect(await findButton(/3rd Cy, unchanged, and 2 more players$/)).toBeOnTheScreen();
  });

  it("shows only pending matches under the filter", async () => {
    const ladder = await createPendingMatch();
    await submitWin(ladder.owner, ladder.competition, ladder.ada.id, ladder.ben.id);
    await openMatches(ladder);

    await pressControl("radio", "Pending · 1");

    expect(await findButton(/^Pending match/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Confirmed match/ })).toBeNull();
  });

  it("disables every action while offline", async () => {
    const ladder = await createPendingMatch();
    await submitWin(ladder.owner, ladder.competition, ladder.ada.id, ladder.ben.id);
    await openMatches(ladder);
    await findButton("Approve");

    setOnline(false);

    for (const name of ["Approve", "Reject", "Void"]) expect(await findButton(name)).toBeDisabled();
  });

  it("offers a member no admin actions", async () => {
    const ladder = await createPendingMatch();
    await submitWin(ladder.owner, ladder.competition, ladder.ada.id, ladder.ben.id);

    await openMatches(ladder, ladder.member);

    await findButton(/^Confirmed match/);
    expect(screen.queryByRole("button", { name: /^(Approve|Reject|Void)$/ })).toBeNull();
  });

  it("offers no void in an archived competition", async () => {
    const ladder = await createConfirmedMatch();
    const path = { competitionId: ladder.competition.id };
    await updateCompetition({ client: ladder.owner.client, path, body: { archived: true } });

    await openMatches(ladder);

    await findButton(/^Confirmed match/);
    expect(screen.queryByRole("button", { name: "Void" })).toBeNull();
  });
});

describe("a pending match", () => {
  it("is rated once approved", async () => {
    await openMatches(await createPendingMatch());

    await pressButton("Approve");

    expect(await findButton(/^Confirmed match.*1st Jonas Weber, up 16/)).toBeOnTheScreen();
  });

  it("is approved on Retry after a 409", async () => {
    await openMatches(await createPendingMatch());
    await setFault({ kind: "409", method: "POST" });
    await pressButton("Approve");
    await screen.findByText("Ratings are updating, try again in a moment");
    await clearFault();

    await pressButton("Retry");

    expect(await findButton(/^Confirmed match/)).toBeOnTheScreen();
  });

  it("shows as withdrawn when that happened just before Approve", async () => {
    const ladder = await createPendingMatch();
    await openMatches(ladder);
    await findButton("Approve");
    await rejectMatch({ client: ladder.member.client, path: ladder.matchPath });

    await pressButton("Approve");

    expect(await findButton(/^Withdrawn match/)).toBeOnTheScreen();
  });

  it("stays in the list once rejected", async () => {
    await openMatches(await createPendingMatch());

    await pressButton("Reject");
    await pressButton("Reject result");

    expect(await findButton(/^Rejected match.*Rejected by you$/)).toBeOnTheScreen();
  });

  it("can be withdrawn by the member who entered it", async () => {
    const ladder = await createPendingMatch();
    await openMatches(ladder, ladder.member);

    await pressButton("Withdraw");
    await pressButton("Withdraw result");

    expect(await findButton(/^Withdrawn match/)).toBeOnTheScreen();
  });
});

describe("the void sheet", () => {
  async function openVoidSheet(): Promise<void> {
    await openMatches(await createConfirmedMatch());
    await pressButton("Void");
  }

  async function submitVoid(): Promise<void> {
    await fillField("Reason", "Entered twice");
    await pressButton("Void match");
  }

  it("strikes the match through", async () => {
    await openVoidSheet();

    await submitVoid();

    await findButton(/^Voided match.*Voided by you: Entered twice$/);
    expect(screen.getByText("Ada", { includeHiddenElements: true })).toHaveStyle({
      textDecorationLine: "line-through",
    });
  });

  it("shows the change for someone who only played later", async () => {
    const ladder = await createConfirmedMatch();
    await submitWin(ladder.owner, ladder.competition, ladder.competition.playerId, ladder.ada.id);
    await openMatches(ladder);
    await findButton(/1st Ada/);

    fireEvent.press(screen.getAllByRole("button", { name: "Void" })[1]!);

    expect(
      await screen.findByLabelText("Maya Chen, 1517 to 1516, down 1, stays 1st"),
    ).toBeOnTheScreen();
  });

  it("requires a reason", async () => {
    await openVoidSheet();

    await pressButton("Void match");

    expect(await screen.findByHintText("Give a reason")).toBeOnTheScreen();
  });

  it("voids without waiting for what will change", async () => {
    await setFault({ kind: "timeout", path: "/void-preview$" });
    await openVoidSheet();

    await submitVoid();

    expect(await findButton(/^Voided match/)).toBeOnTheScreen();
  });

  it("says so when what will change fails to load", async () => {
    await setFault({ kind: "500", path: "/void-preview$" });

    await openVoidSheet();

    expect(await screen.findByText(/You can still void the match/)).toBeOnTheScreen();
  });

  it("keeps the reason for Retry", async () => {
    await openVoidSheet();
    await setFault({ kind: "500", method: "POST" });
    await submitVoid();
    await findButton("Retry");
    await clearFault();

    await pressButton("Retry");

    expect(await findButton(/^Voided match.*Entered twice$/)).toBeOnTheScreen();
  });

  it("succeeds when the server finished a void that timed out", async () => {
    await openVoidSheet();
    await setFault({ kind: "timeout", method: "POST", afterHandling: true });

    await submitVoid();

    expect(await screen.findByText("Match voided", {}, { timeout: 30_000 })).toBeOnTheScreen();
  });

  it("carries the result and the typed reason into a correction", async () => {
    await openVoidSheet();
    await fillField("Reason", "Wrong winner & time");

    await pressButton("Correct it instead");

    expect(await screen.findByRole("radio", { name: "Ada won" })).toBeChecked();
    expect(screen.getByLabelText("Reason for the correction")).toHaveDisplayValue(
      "Wrong winner & time",
    );
  });
});
