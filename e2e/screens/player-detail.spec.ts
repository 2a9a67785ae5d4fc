import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { submitMatchBatch } from "@/api/generated/sdk.gen";
import type { SystemName } from "@/api/generated/types.gen";
import { addPlayer, createCompetition, createUser } from "../support/factories";
import type { Names } from "../support/names";
import { failRequests, goOffline, stallRequests } from "../support/network";
import { captureScreen, expect, openApp, test } from "../support/test";

const HOUR_MS = 60 * 60 * 1000;
const BATCH_SIZE = 1000;

type History = { matchCount: number; intervalHours?: number; system?: SystemName };

/** Irregular but repeatable: the user's form rises and falls over the history. */
function getOwnPlacement(index: number, matchCount: number): [own: number, opponent: number] {
  const noise = Math.abs(Math.sin(index + 1) * 10_000) % 1;
  if (noise > 0.94) return [1, 1];
  return noise < 0.55 + 0.15 * Math.sin((8 * index) / matchCount) ? [1, 2] : [2, 1];
}

/** Opens the user's own player after `matchCount` matches, the last of which was an hour ago. */
async function openOwnPlayer(
  page: Page,
  names: Names,
  { matchCount, intervalHours = 48, system = "glicko2" }: History,
): Promise<void> {
  const owner = await createUser({ displayName: names.user });
  const competition = await createCompetition(owner, { name: names.competition, system });
  const opponents = await Promise.all(
    names.players.map((name) => addPlayer(owner, competition, name)),
  );
  const lastPlayedMs = Date.now() - HOUR_MS;

  const matches = Array.from({ length: matchCount }, (_, index) => {
    const [ownPlacement, opponentPlacement] = getOwnPlacement(index, matchCount);
    const opponentIds = opponents
      .filter((_opponent, opponentIndex) => opponentIndex === index % opponents.length)
      .map(({ id }) => id);
    return {
      playedAt: new Date(
        lastPlayedMs - (matchCount - 1 - index) * intervalHours * HOUR_MS,
      ).toISOString(),
      sides: [
        { playerIds: [competition.playerId], placement: ownPlacement },
        { playerIds: opponentIds, placement: opponentPlacement },
      ],
    };
  });
  for (let start = 0; start < matchCount; start += BATCH_SIZE) {
    const body = { matches: matches.slice(start, start + BATCH_SIZE) };
    await submitMatchBatch({ client: owner.client, path: { competitionId: competition.id }, body });
  }
  await openApp(page, owner, `/competitions/${competition.id}/player/${competition.playerId}`);
}

const CHART_NAME = /^Rating chart/;

test("player", async ({ page, names }) => {
  await openOwnPlayer(page, names, { matchCount: 52 });
  const chart = page.getByRole("img", { name: CHART_NAME });
  await expect(chart).toBeVisible();
  await captureScreen(page, "player");

  await page.getByRole("radio", { name: "Month" }).click();
  await chart.hover({ position: { x: 60, y: 100 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 100, y: 100 } });
  await chart.hover({ position: { x: 180, y: 100 } });
  await captureScreen(page, "player-scrubbing");
  await page.mouse.up();

  await page.getByRole("button", { name: /more opponents/ }).click();
  await page.mouse.wheel(0, 400);
  await captureScreen(page, "player-matches");
});

const HISTORIES: Record<string, History> = {
  "one-match": { matchCount: 1 },
  "same-instant": { matchCount: 6, intervalHours: 0, system: "elo" },
  "long-history": { matchCount: 10_000, intervalHours: 4 },
};

for (const [name, history] of Object.entries(HISTORIES)) {
  test(`player, ${name}`, async ({ page, names }) => {
    await openOwnPlayer(page, names, history);
    await expect(page.getByRole("img", { name: CHART_NAME })).toBeVisible();
    await captureScreen(page, `player-${name}`);
  });
}

test("player, no matches", async ({ page, names }) => {
  await openOwnPlayer(page, names, { matchCount: 0 });
  await expect(page.getByText("No rated matches yet")).toBeVisible();
  await captureScreen(page, "player-empty");
});

test("player, offline", async ({ page, names }) => {
  await openOwnPlayer(page, names, { matchCount: 30 });
  await expect(page.getByRole("img", { name: CHART_NAME })).toBeVisible();
  await goOffline(page);
  await page.getByRole("radio", { name: "Month" }).click();
  await captureScreen(page, "player-offline");
});

test("player, loading", async ({ page, names }) => {
  await stallRequests(page, "**/v1/**/players/*");
  await openOwnPlayer(page, names, { matchCount: 0 });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "player-loading");
});

test("player, error", async ({ page, names }) => {
  await failRequests(page, "**/v1/**/players/*");
  await openOwnPlayer(page, names, { matchCount: 0 });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "player-error");
});

test("player, gone", async ({ page }) => {
  const owner = await createUser();
  const competition = await createCompetition(owner);
  await openApp(page, owner, `/competitions/${competition.id}/player/${randomUUID()}`);
  await expect(page.getByText("No such player")).toBeVisible();
  await captureScreen(page, "player-gone");
});
