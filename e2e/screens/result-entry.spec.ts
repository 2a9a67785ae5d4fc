import type { Page } from "@playwright/test";
import { createClub, submitScores, submitSingles } from "../support/club";
import { failRequests, goOffline, stallRequests } from "../support/network";
import { choosePlayers, getButton } from "../support/results";
import { captureScreen, expect, openApp, test } from "../support/test";

async function capturePreview(page: Page, name: string): Promise<void> {
  await getButton(page, "Preview ratings").click();
  await expect(getButton(page, /^Confirm/)).toBeEnabled();
  await captureScreen(page, name);
}

test("enter result, by score", async ({ page, names }) => {
  const club = await createClub(names, { system: "glicko2" });
  for (const [winner, loser] of [
    [0, 1],
    [2, 3],
    [2, 4],
    [0, 5],
    [6, 0],
    [2, 6],
  ] as const) {
    await submitSingles(club, winner, loser, { hoursAgo: 2 });
  }
  await openApp(page, club.owner, `${club.url}/enter-result`);
  await choosePlayers(page, [names.user, names.players[1]]);
  await page.getByLabel(`Score for ${names.user}`).fill("11");
  await page.getByLabel(`Score for ${names.players[1]}`).fill("8");
  await page.getByLabel(`Score for ${names.players[1]}`).blur();
  await captureScreen(page, "enter-result-score");
  await capturePreview(page, "preview");

  await failRequests(page, "**/v1/**/matches");
  await getButton(page, "Confirm result").click();
  await captureScreen(page, "preview-save-error");

  await getButton(page, "Edit").click();
  await getButton(page, "Played: Now").click();
  await page.getByLabel("Date and time").fill("2024-03-08T17:30");
  await captureScreen(page, "enter-result-played-at");
  await capturePreview(page, "preview-back-dated");

  await getButton(page, "Edit").click();
  await getButton(page, "Close").click();
  await captureScreen(page, "enter-result-discard");
});

test("enter result, by placement", async ({ page, names }) => {
  const club = await createClub(names);
  await openApp(page, club.owner, `${club.url}/enter-result`);
  await expect(getButton(page, "All players")).toBeVisible();
  await captureScreen(page, "enter-result-empty");

  await choosePlayers(page, [names.user, names.user]);
  await getButton(page, "Preview ratings").click();
  await captureScreen(page, "enter-result-refused");

  await getButton(page, /^Side 2/).click();
  await captureScreen(page, "enter-result-picker");
  await page.getByRole("textbox", { name: "Search or add a player" }).fill("Lena Fischer");
  await captureScreen(page, "enter-result-picker-add");

  await getButton(page, /^Add “Lena Fischer”/).click();
  await page.getByRole("radio", { name: "Lena Fischer won" }).click();
  await captureScreen(page, "enter-result-placement");

  await page.getByRole("radio", { name: "Draw" }).click();
  await capturePreview(page, "preview-draw");

  await getButton(page, "Edit").click();
  await goOffline(page);
  await captureScreen(page, "enter-result-offline");
});

test("enter result, with teams, as a member", async ({ page, names }) => {
  const club = await createClub(names, { mode: "team" });
  await submitScores(club, [
    [[1, 0], 10],
    [[2, 3], 8],
  ]);
  await openApp(page, club.member, `${club.url}/enter-result`);
  await choosePlayers(page, [names.user, names.players[1], names.players[2]]);
  await page.getByLabel("Score for").first().fill("10");
  await page.getByLabel("Score for").last().fill("8");
  await page.getByLabel("Score for").last().blur();
  await captureScreen(page, "enter-result-teams");
  await capturePreview(page, "preview-approval-duplicate");
});

test("enter result, with many sides", async ({ page, names }) => {
  const club = await createClub(names);
  await openApp(page, club.owner, `${club.url}/enter-result`);
  await choosePlayers(page, names.players);
  for (const name of names.players.slice(0, 3)) await page.getByLabel(`Place ${name}`).click();
  await captureScreen(page, "enter-result-many-sides");

  await page.getByLabel(`${names.players[2]} came`).click();
  await captureScreen(page, "enter-result-placement-sheet");

  await page.getByRole("radio", { name: "2nd" }).click();
  for (const name of names.players.slice(3)) await page.getByLabel(`Place ${name}`).click();
  await capturePreview(page, "preview-many-sides");
});

test("correct result", async ({ page, names }) => {
  const club = await createClub(names);
  const scores = [64, 12.5, 87, 64, -1250.75];
  const match = await submitScores(
    club,
    scores.map((score, index) => [[index], score]),
  );
  await openApp(page, club.owner, `${club.url}/enter-result?correctMatchId=${match.id}`);
  await expect(getButton(page, "All players")).toBeVisible();
  await captureScreen(page, "correct-result");

  await stallRequests(page, "**/ratings?*");
  await getButton(page, "Preview ratings").click();
  await captureScreen(page, "preview-loading");

  await getButton(page, "Edit").click();
  await failRequests(page, "**/ratings?*");
  await page.getByLabel("Score for").first().fill("65");
  await getButton(page, "Preview ratings").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "preview-error");
});

test("enter result, loading", async ({ page, names }) => {
  const club = await createClub(names);
  await stallRequests(page, "**/v1/**/players");
  await openApp(page, club.owner, `${club.url}/enter-result`);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "enter-result-loading");
});

test("enter result, not allowed", async ({ page, names }) => {
  const club = await createClub(names, { reportingPolicy: "admins" });
  await openApp(page, club.member, `${club.url}/enter-result`);
  await expect(page.getByText("Only admins enter results here.")).toBeVisible();
  await captureScreen(page, "enter-result-restricted");
});
