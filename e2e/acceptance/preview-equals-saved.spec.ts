import { SYSTEMS, type SystemName } from "@laurel/core";
import type { Page } from "@playwright/test";
import { addPlayer, createLadder, submitWin } from "../support/factories";
import { choosePlayers, confirmPreview, getButton } from "../support/results";
import { expect, openApp, test } from "../support/test";

test.use({ timezoneId: "UTC" });

const RATINGS_PATTERN = /\d+ to \d+/;

/** Opens a competition with one match on each of 1, 2, 3 and 4 March 2024. */
async function openSeason(page: Page, system: SystemName): Promise<void> {
  const { owner, competition, ada, ben } = await createLadder({ system });
  const cy = await addPlayer(owner, competition, "Cy");
  await submitWin(owner, competition, ada.id, cy.id, "2024-03-01T12:00:00Z");
  await submitWin(owner, competition, ada.id, ben.id, "2024-03-02T12:00:00Z");
  await submitWin(owner, competition, ben.id, cy.id, "2024-03-03T12:00:00Z");
  await submitWin(owner, competition, cy.id, ada.id, "2024-03-04T12:00:00Z");
  await openApp(page, owner, `/competitions/${competition.id}/matches`);
}

async function startCorrectingSecondMatch(page: Page): Promise<void> {
  await getButton(page, "Void").nth(2).click();
  await getButton(page, "Correct it instead").click();
}

async function setPlayedTime(page: Page, localTime: string): Promise<void> {
  await getButton(page, /^Played:/).click();
  await page.getByLabel("Date and time").fill(localTime);
}

/** Reads "1500 to 1516" for Ben and then for Ada, from the preview or from an open match. */
async function readRatings(page: Page): Promise<(string | undefined)[]> {
  const ratings = [];
  for (const name of ["Ben", "Ada"]) {
    // The void sheet has such rows too, and is still closing on the screen underneath.
    const row = page
      .getByLabel(new RegExp(`${name}, .*${RATINGS_PATTERN.source}`))
      .filter({ visible: true });
    ratings.push((await row.getAttribute("aria-label"))?.match(RATINGS_PATTERN)?.[0]);
  }
  return ratings;
}

/** Saves the filled form as a win of Ben over Ada. */
async function previewAndSave(page: Page): Promise<{ previewed: unknown; saved: unknown }> {
  await page.getByRole("radio", { name: "Ben won" }).click();
  await getButton(page, "Preview ratings").click();
  const previewed = await readRatings(page);
  await confirmPreview(page);
  await getButton(page, /^Confirmed match.*1st Ben.*2nd Ada/).click();
  await expect(page.getByRole("heading", { name: "Ben wins", exact: true })).toBeVisible();
  return { previewed, saved: await readRatings(page) };
}

for (const system of SYSTEMS) {
  test(`the preview of a back-dated result equals what is saved, under ${system}`, async ({
    page,
  }) => {
    await openSeason(page, system);
    await getButton(page, "Enter result").click();
    await choosePlayers(page, ["Ada", "Ben"]);
    await setPlayedTime(page, "2024-03-02T18:00");

    const { previewed, saved } = await previewAndSave(page);

    expect(saved).toEqual(previewed);
  });
}

test("the preview of a correction equals what is saved", async ({ page }) => {
  await openSeason(page, "elo");
  await startCorrectingSecondMatch(page);

  const { previewed, saved } = await previewAndSave(page);

  expect(previewed).toEqual(["1500 to 1517", "1516 to 1499"]);
  expect(saved).toEqual(previewed);
});

test("the preview of a correction to a later time equals what is saved", async ({ page }) => {
  await openSeason(page, "glicko2");
  await startCorrectingSecondMatch(page);
  await setPlayedTime(page, "2024-03-03T18:00");

  const { previewed, saved } = await previewAndSave(page);

  expect(saved).toEqual(previewed);
});
