import { randomUUID } from "node:crypto";
import { approveMatch } from "@/api/generated/sdk.gen";
import { createClub, submitScores, submitSingles, voidAsOwner } from "../support/club";
import { failRequests, goOffline, stallRequests } from "../support/network";
import { getButton } from "../support/results";
import { captureScreen, expect, openApp, test } from "../support/test";

const MATCH_LIST_URL = /\/v1\/.*\/matches(\?|$)/;

test("matches, as an admin", async ({ page, names }) => {
  const club = await createClub(names, { system: "glicko2" });
  await submitSingles(club, 2, 3, { hoursAgo: 96 });
  await voidAsOwner(club, await submitSingles(club, 6, 1, { hoursAgo: 72 }));
  await submitSingles(club, 0, 4, { hoursAgo: 1 });
  await submitSingles(club, 1, 5, { reporter: club.member });
  await openApp(page, club.owner, `${club.url}/matches`);
  await expect(getButton(page, "Approve")).toBeVisible();
  await captureScreen(page, "matches");

  await goOffline(page);
  await captureScreen(page, "matches-offline");
  await page.context().setOffline(false);

  await getButton(page, "Reject").click();
  await captureScreen(page, "matches-reject");
  await getButton(page, "Keep it").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await page.getByRole("radio", { name: "Pending" }).click();
  await failRequests(page, "**/approve");
  await getButton(page, "Approve").click();
  await captureScreen(page, "matches-approve-error");

  await page.unroute("**/approve");
  await getButton(page, "Retry").click();
  await expect(page.getByText("All caught up")).toBeVisible();
  await captureScreen(page, "matches-pending-empty");
});

test("matches, as a member, with teams and many sides", async ({ page, names }) => {
  const club = await createClub(names, { mode: "team" });
  const scores = [64, 12.5, 87, 64, 40, -3];
  await submitScores(
    club,
    scores.map((score, index) => [[index], score]),
    { hoursAgo: 1 },
  );
  await submitScores(
    club,
    [
      [[0, 1], 10],
      [[2, 3], 8],
    ],
    { reporter: club.member },
  );
  await openApp(page, club.member, `${club.url}/matches`);
  await expect(getButton(page, "Withdraw")).toBeVisible();
  await captureScreen(page, "matches-member");

  await getButton(page, /^Pending match/).click();
  await captureScreen(page, "match-pending-member");

  await getButton(page, "Back").click();
  await getButton(page, /^Confirmed match/).click();
  await captureScreen(page, "match-many-sides");
});

test("matches, loading, failed and empty", async ({ page, names }) => {
  const club = await createClub(names);
  await stallRequests(page, MATCH_LIST_URL);
  await openApp(page, club.owner, `${club.url}/matches`);
  await expect(page.getByRole("tab", { name: "Matches" })).toBeVisible();
  await captureScreen(page, "matches-loading");

  await failRequests(page, MATCH_LIST_URL);
  await page.reload();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "matches-error");

  await page.unroute(MATCH_LIST_URL);
  await getButton(page, "Retry").click();
  await expect(page.getByText("No matches yet")).toBeVisible();
  await captureScreen(page, "matches-empty");
});

test("match, from pending to voided", async ({ page, names }) => {
  const club = await createClub(names, { system: "glicko2" });
  const match = await submitSingles(club, 1, 0, { reporter: club.member });
  await openApp(page, club.owner, `${club.url}/match/${match.id}`);
  await expect(getButton(page, "Approve")).toBeVisible();
  await captureScreen(page, "match-pending");

  await approveMatch({
    client: club.owner.client,
    path: { competitionId: club.competition.id, matchId: match.id },
  });
  await page.reload();
  await expect(getButton(page, "Enter again")).toBeVisible();
  await captureScreen(page, "match");

  await voidAsOwner(club, match);
  await page.reload();
  await expect(page.getByText("Voided by you")).toBeVisible();
  await captureScreen(page, "match-voided");
});

test("match, gone and loading", async ({ page, names }) => {
  const club = await createClub(names);
  await openApp(page, club.owner, `${club.url}/match/${randomUUID()}`);
  await expect(page.getByText("This match isn’t here")).toBeVisible();
  await captureScreen(page, "match-gone");

  await stallRequests(page, "**/v1/**/matches/*");
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "match-loading");
});

test("void", async ({ page, names }) => {
  const club = await createClub(names);
  for (const index of [0, 1, 2, 3, 4]) await submitSingles(club, index, index + 1, { hoursAgo: 1 });
  await submitSingles(club, 0, 4);
  await openApp(page, club.owner, `${club.url}/matches`);
  await getButton(page, "Void").first().click();
  await captureScreen(page, "void");

  await page.getByRole("textbox", { name: "Reason" }).fill("Entered twice");

  await failRequests(page, "**/void");
  await getButton(page, "Void match").click();
  await captureScreen(page, "void-error");

  await getButton(page, "Keep it").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await getButton(page, "Void").nth(4).click();
  await getButton(page, "Void match").click();
  await captureScreen(page, "void-replay-refused");

  await getButton(page, "Keep it").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await stallRequests(page, "**/void-preview");
  await getButton(page, "Void").first().click();
  await captureScreen(page, "void-loading");
});
