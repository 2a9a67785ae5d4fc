import type { Locator, Page } from "@playwright/test";
import { expect } from "./test";

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export async function openTab(page: Page, name: "Leaderboard" | "Matches"): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** Taps the named players among the form's recent players, in order. */
export async function choosePlayers(page: Page, names: string[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

/** Previews and confirms the filled form, and waits for the Matches tab. */
export async function saveResult(page: Page): Promise<void> {
  await getButton(page, "Preview ratings").click();
  await confirmPreview(page);
}

export async function confirmPreview(page: Page): Promise<void> {
  await getButton(page, /^Confirm (result|correction)$/).click();
  await expect(page.getByRole("tab", { name: "Matches", selected: true })).toBeVisible();
}

/** Enters a 1v1 from any of the competition's tabs. */
export async function enterWin(page: Page, winner: string, loser: string): Promise<void> {
  await getButton(page, "Enter result").click();
  await choosePlayers(page, [winner, loser]);
  await page.getByRole("radio", { name: `${winner} won` }).click();
  await saveResult(page);
}

/** The leaderboard's row or leader panel for `name`. */
export function getStanding(page: Page, name: string): Locator {
  return page.getByRole("button", { name: new RegExp(`${name},.*rating`) });
}
