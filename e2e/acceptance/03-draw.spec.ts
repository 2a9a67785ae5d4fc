import { addPlayer, createLadder, submitWin } from "../support/factories";
import { choosePlayers, getButton, getStanding, openTab, saveResult } from "../support/results";
import { expect, openApp, test } from "../support/test";

test("3. Draw: two players rated 1500 stay at 1500, and each gains a draw", async ({ page }) => {
  const { owner, competition, ada, ben } = await createLadder();
  await submitWin(owner, competition, ada.id, ben.id);
  await addPlayer(owner, competition, "Cy");
  await addPlayer(owner, competition, "Dee");
  await openApp(page, owner, `/competitions/${competition.id}/leaderboard`);

  await getButton(page, "Enter result").click();
  await choosePlayers(page, ["Cy", "Dee"]);
  await page.getByRole("radio", { name: "Draw" }).click();
  await saveResult(page);
  await openTab(page, "Leaderboard");

  await expect(getStanding(page, "Cy")).toContainText(/0–1–0.*1500/);
  await expect(getStanding(page, "Dee")).toContainText(/0–1–0.*1500/);
});
