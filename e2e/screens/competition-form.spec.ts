import { createSeason } from "../support/createSeason";
import { createUser } from "../support/factories";
import { failRequests, stallRequests } from "../support/network";
import { captureScreen, expect, openApp, test } from "../support/test";

test("new competition", async ({ page, names }) => {
  await openApp(page, await createUser(), "/competitions/new");
  await page.getByRole("textbox", { name: "Name" }).fill(names.competition);
  await captureScreen(page, "competition-new");

  await page.getByRole("radio", { name: "Glicko-1" }).click();
  await page.getByRole("radio", { name: "Teams" }).click();
  await captureScreen(page, "competition-new-glicko");

  await page.getByRole("button", { name: "Adjust" }).click();
  await page.getByRole("textbox", { name: "RD growth (c)" }).fill("900");
  await page.getByRole("button", { name: "Create competition" }).click();
  await page.getByText("Enter a number from 0 to 200").scrollIntoViewIfNeeded();
  await captureScreen(page, "competition-new-invalid");

  await page.getByRole("button", { name: "Close" }).click();
  await captureScreen(page, "competition-new-discard");
});

test("new competition, failed and submitting", async ({ page, names }) => {
  await openApp(page, await createUser(), "/competitions/new");
  await page.getByRole("textbox", { name: "Name" }).fill(names.competition);
  await failRequests(page, "**/v1/competitions");
  await page.getByRole("button", { name: "Create competition" }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "competition-new-error");

  await stallRequests(page, "**/v1/competitions");
  await page.getByRole("button", { name: "Retry" }).click();
  await captureScreen(page, "competition-new-submitting");
});

test("locked competition and its duplicate", async ({ page, names }) => {
  const owner = await createUser();
  const { id } = await createSeason(owner, names, { reportingPolicy: "approval" });
  await openApp(page, owner, `/competitions/${id}/edit`);
  await expect(page.getByText(/^Locked/)).toBeVisible();
  await captureScreen(page, "competition-edit-locked");

  await page.getByRole("button", { name: "Duplicate with another system" }).click();
  await expect(page.getByRole("switch", { name: "Match history" })).toBeVisible();
  await captureScreen(page, "competition-duplicate");
});
