import { createLadder } from "../support/factories";
import { enterWin, getStanding, openTab } from "../support/results";
import { expect, openApp, test } from "../support/test";

test("2. Elo result: A beats B, and they show 1516 and 1484", async ({ page }) => {
  const { owner, competition } = await createLadder();
  await openApp(page, owner, `/competitions/${competition.id}/leaderboard`);

  await enterWin(page, "Ada", "Ben");
  await openTab(page, "Leaderboard");

  await expect(getStanding(page, "Ada")).toContainText("1516");
  await expect(getStanding(page, "Ben")).toContainText("1484");
});
