import { addMember, createCompetition, createLadder, createUser } from "../support/factories";
import { failRequests, goOffline, stallRequests } from "../support/network";
import { captureScreen, expect, openApp, test } from "../support/test";

test("settings", async ({ page, names }) => {
  const { owner, competition } = await createLadder({ name: names.competition });
  await openApp(page, owner, `/competitions/${competition.id}/settings`);
  await expect(page.getByText("Export matches")).toBeVisible();
  await captureScreen(page, "settings");

  await page.getByRole("button", { name: /^Archive,/ }).click();
  await expect(page.getByRole("button", { name: /^Restore,/ })).toBeVisible();
  await captureScreen(page, "settings-archived");

  await expect(page.getByText("Archived", { exact: true })).not.toBeInViewport();
  await goOffline(page);
  await captureScreen(page, "settings-offline");
});

test("settings, transferring ownership", async ({ page, names }) => {
  const { owner, competition } = await createLadder({ name: names.competition });
  await addMember(owner, competition, names.players[0]);
  await addMember(owner, competition, names.players[1]);
  await openApp(page, owner, `/competitions/${competition.id}/settings`);
  await page.getByRole("button", { name: /^Transfer ownership/ }).click();
  await expect(page.getByText(names.players[0])).toBeVisible();
  await captureScreen(page, "settings-transfer");

  await page.getByText(names.players[0]).click();
  await captureScreen(page, "settings-transfer-confirm");
});

test("settings, nobody to transfer to", async ({ page }) => {
  const { owner, competition } = await createLadder();
  await openApp(page, owner, `/competitions/${competition.id}/settings`);
  await page.getByRole("button", { name: /^Transfer ownership/ }).click();
  await expect(page.getByText("Nobody to hand it to yet")).toBeVisible();
  await captureScreen(page, "settings-transfer-empty");
});

test("settings, deleting", async ({ page, names }) => {
  const { owner, competition } = await createLadder({ name: names.competition });
  await openApp(page, owner, `/competitions/${competition.id}/settings`);
  await page.getByRole("button", { name: "Delete competition" }).click();
  await captureScreen(page, "settings-delete");

  await page.getByRole("textbox", { name: "Competition name" }).fill(names.competition);
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByRole("heading", { name: "Competitions" })).toBeVisible();
  await captureScreen(page, "settings-deleted");
});

test("settings, as a member", async ({ page }) => {
  const { owner, competition } = await createLadder();
  await openApp(
    page,
    await addMember(owner, competition),
    `/competitions/${competition.id}/settings`,
  );
  await expect(page.getByText("For admins only")).toBeVisible();
  await captureScreen(page, "settings-member");
});

test("settings, loading", async ({ page }) => {
  const owner = await createUser();
  const competition = await createCompetition(owner);
  await stallRequests(page, /\/v1\/competitions/);
  await openApp(page, owner, `/competitions/${competition.id}/settings`);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "settings-loading");
});

test("settings, error", async ({ page }) => {
  const owner = await createUser();
  const competition = await createCompetition(owner);
  await failRequests(page, /\/v1\/competitions/);
  await openApp(page, owner, `/competitions/${competition.id}/settings`);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "settings-error");
});
