import { createLadder, submitWin } from "../support/factories";
import { goOffline } from "../support/network";
import { expect, openApp, test } from "../support/test";

test("11. Offline: the leaderboard and the banner show, and Enter result is disabled", async ({
  page,
}) => {
  const { owner, competition, ada, ben } = await createLadder();
  await submitWin(owner, competition, ada.id, ben.id);
  await openApp(page, owner);
  await page.waitForFunction(() =>
    localStorage.getItem("offline-cache")?.includes("getLeaderboard"),
  );

  await goOffline(page);
  await page.getByRole("button", { name: /Office Table Tennis/ }).click();

  await expect(page.getByRole("button", { name: /Ada.*1516/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Ben.*1484/ })).toBeVisible();
  await expect(page.getByRole("alert")).toHaveText("Offline — changes need a connection");
  await expect(page.getByRole("button", { name: "Enter result" })).toBeDisabled();
});
