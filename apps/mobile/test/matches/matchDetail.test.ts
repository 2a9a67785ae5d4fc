import { screen } from "@testing-library/react-native";
import { approveMatch, correctMatch, deleteCompetition, voidMatch } from "@/api/generated/sdk.gen";
import { fillField, findButton, pressButton } from "../support/actions";
import { setOnline } from "../support/network";
import { renderApp } from "../support/renderApp";
import { clearFault, setFault } from "../support/server";
import {
  createConfirmedMatch,
  createPendingMatch,
  openMatches,
  type LadderWithMatch,
} from "./matchActions";

async function openMatch(
  { owner, matchPath }: LadderWithMatch,
  matchId = matchPath.matchId,
): Promise<void> {
  await renderApp(owner, `/competitions/${matchPath.competitionId}/match/${matchId}`);
}

it("shows who entered, approved and voided the match", async () => {
  const ladder = await createPendingMatch();
  const request = { client: ladder.owner.client, path: ladder.matchPath };
  await approveMatch(request);
  await voidMatch({ ...request, body: { reason: "Never played" } });

  await openMatch(ladder);

  for (const text of [
    "Entered by Jonas Weber",
    "Approved by you",
    "Voided by you",
    "“Never played”",
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it("shows the ratings once it is approved", async () => {
  await openMatch(await createPendingMatch());

  await pressButton("Approve");

  expect(await findButton("1st Jonas Weber, up 16, 1500 to 1516")).toBeOnTheScreen();
});

it("shows the void once it is made", async () => {
  await openMatch(await createConfirmedMatch());
  await pressButton(/^Void match, /);
  await fillField("Reason", "Never played");

  await pressButton(/^Void match$/);

  expect(await screen.findByText("Voided by you")).toBeOnTheScreen();
});

it("prefills the players on Enter again, but no winner", async () => {
  await openMatch(await createConfirmedMatch());

  await pressButton("Enter again");

  expect(await screen.findByRole("radio", { name: "Ada won" })).not.toBeChecked();
  expect(screen.getByRole("radio", { name: "Ben won" })).not.toBeChecked();
});

it("leads from a correction to the match that it replaced", async () => {
  const ladder = await createConfirmedMatch();
  const sides = [ladder.ada, ladder.ben].map(({ id }) => ({ playerIds: [id], placement: 1 }));
  const body = { reason: "It was a draw", match: { sides } };
  const { data } = await correctMatch({
    client: ladder.owner.client,
    path: ladder.matchPath,
    body,
  });
  await openMatch(ladder, data.id);

  await pressButton("See the match it replaced");

  expect(await screen.findByText("“It was a draw”")).toBeOnTheScreen();
});

it("opens from the list while offline, with its actions disabled", async () => {
  await openMatches(await createConfirmedMatch());
  await findButton(/^Confirmed match/);
  setOnline(false);

  await pressButton(/^Confirmed match/);

  for (const name of ["Enter again", /^Correct result/, /^Void match/]) {
    expect(await findButton(name)).toBeDisabled();
  }
});

it("shows a skeleton while it loads", async () => {
  const ladder = await createConfirmedMatch();
  await setFault({ kind: "delay", path: ladder.matchPath.matchId, delayMs: 3000 });

  await openMatch(ladder);

  await screen.findByText("Office Table Tennis");
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

it("loads on Retry", async () => {
  const ladder = await createConfirmedMatch();
  await setFault({ kind: "invalid", path: ladder.matchPath.matchId });
  await openMatch(ladder);
  await findButton("Retry");
  await clearFault();

  await pressButton("Retry");

  expect(await screen.findByRole("heading", { name: "Ada wins" })).toBeOnTheScreen();
});

it("says so when no match has the id", async () => {
  await openMatch(await createConfirmedMatch(), crypto.randomUUID());

  expect(await screen.findByText("This match isn’t here")).toBeOnTheScreen();
});

it("says so when the competition is gone", async () => {
  const ladder = await createConfirmedMatch();
  await deleteCompetition({
    client: ladder.owner.client,
    path: { competitionId: ladder.competition.id },
  });

  await openMatch(ladder);

  expect(await screen.findByText("This competition is gone")).toBeOnTheScreen();
});
