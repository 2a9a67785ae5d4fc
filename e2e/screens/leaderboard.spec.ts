import { randomUUID } from "node:crypto";
import { updateCompetition } from "@/api/generated/sdk.gen";
import { createSeason } from "../support/createSeason";
import { createCompetition, createLadder, createUser, submitWin } from "../support/factories";
import { failRequests, goOffline, stallRequests } from "../support/network";
import { captureScreen, expect, openApp, test } from "../support/test";

const leaderboardRequest = "**/v1/competitions/*/leaderboard";

test("leaderboard", async ({ page, names }) => {
  const owner = await createUser({ displayName: names.user });
  const { id } = await createSeason(owner, names, {
    description: "Games to 11, best of three. Lunchtimes on the second floor.",
  });
  await openApp(page, owner, `/competitions/${id}/leaderboard`);
  await expect(page.getByRole("button", { name: /^1st/ })).toBeVisible();
  await captureScreen(page, "leaderboard");

  await page.getByText(/Lunchtimes/).scrollIntoViewIfNeeded();
  await captureScreen(page, "leaderboard-end");

  await page.getByText("Provisional", { exact: true }).last().click();
  await expect(page.getByText("How sure is a rating?")).toBeVisible();
  await captureScreen(page, "leaderboard-rd");
});

test("leaderboard, offline with provisional players hidden", async ({ page, names }) => {
  const owner = await createUser({ displayName: names.user });
  const { id } = await createSeason(owner, names);
  await openApp(page, owner, `/competitions/${id}/leaderboard`);
  await page.getByRole("switch", { name: "Hide provisional" }).click();
  await goOffline(page);
  await captureScreen(page, "leaderboard-offline");
});

test("leaderboard, archived under Elo", async ({ page, names }) => {
  const owner = await createUser({ displayName: names.user });
  const { id } = await createSeason(owner, names, { system: "elo" });
  await updateCompetition({
    client: owner.client,
    path: { competitionId: id },
    body: { archived: true },
  });
  await openApp(page, owner, `/competitions/${id}/leaderboard`);
  await expect(page.getByRole("button", { name: /^1st/ })).toBeVisible();
  await captureScreen(page, "leaderboard-archived");
});

test("leaderboard, everyone provisional", async ({ page }) => {
  const { owner, competition, ada, ben } = await createLadder({ system: "glicko2" });
  await submitWin(owner, competition, ada.id, ben.id);
  await openApp(page, owner, `/competitions/${competition.id}/leaderboard`);
  await expect(page.getByRole("button", { name: /^1st/ })).toBeVisible();
  await captureScreen(page, "leaderboard-provisional");

  await page.getByRole("switch", { name: "Hide provisional" }).click();
  await captureScreen(page, "leaderboard-all-hidden");
});

test("leaderboard, without players", async ({ page, names }) => {
  const owner = await createUser({ displayName: names.user });
  const { id } = await createCompetition(owner, { name: names.competition });
  await openApp(page, owner, `/competitions/${id}/leaderboard`);
  await expect(page.getByText("Who do you play with?")).toBeVisible();
  await captureScreen(page, "leaderboard-no-players");
});

test("leaderboard, without results", async ({ page }) => {
  const { owner, competition } = await createLadder();
  await openApp(page, owner, `/competitions/${competition.id}/leaderboard`);
  await expect(page.getByText("First place is open")).toBeVisible();
  await captureScreen(page, "leaderboard-no-results");
});

test("leaderboard, loading", async ({ page }) => {
  const { owner, competition } = await createLadder();
  await stallRequests(page, leaderboardRequest);
  await openApp(page, owner, `/competitions/${competition.id}/leaderboard`);
  await expect(page.getByRole("tablist")).toBeVisible();
  await captureScreen(page, "leaderboard-loading");
});

test("leaderboard, error", async ({ page }) => {
  const { owner, competition } = await createLadder();
  await failRequests(page, leaderboardRequest);
  await openApp(page, owner, `/competitions/${competition.id}/leaderboard`);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "leaderboard-error");
});

test("competition, gone", async ({ page }) => {
  await openApp(page, await createUser(), `/competitions/${randomUUID()}/leaderboard`);
  await expect(page.getByText("This competition is gone")).toBeVisible();
  await captureScreen(page, "competition-gone");
});
