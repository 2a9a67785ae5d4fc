import { addPlayer, createLadder } from "../support/factories";
import { choosePlayers, getButton, saveResult } from "../support/results";
import { expect, openApp, test } from "../support/test";

test("9. Team match: in a 2v2 of players rated 1500, all four change by 16", async ({ page }) => {
  const { owner, competition } = await createLadder({ mode: "team" });
  await addPlayer(owner, competition, "Cy");
  await addPlayer(owner, competition, "Dee");
  await openApp(page, owner, `/competitions/${competition.id}/leaderboard`);

  await getButton(page, "Enter result").click();
  await choosePlayers(page, ["Ada", "Ben", "Cy", "Dee"]);
  await page.getByRole("radio", { name: "Ada and Ben won" }).click();
  await saveResult(page);

  await expect(getButton(page, /^Confirmed match/)).toHaveAccessibleName(
    /1st Ada, up 16, 1st Ben, up 16, 2nd Cy, down 16, 2nd Dee, down 16$/,
  );
});
