import { createLadder } from "../support/factories";
import { enterWin, getStanding, openTab } from "../support/results";
import { expect, openApp, test } from "../support/test";

test("4. Glicko-2 first match: the winner gains, both RDs fall, both are provisional", async ({
  page,
}) => {
  const { owner, competition } = await createLadder({ system: "glicko2" });
  await openApp(page, owner, `/competitions/${competition.id}/leaderboard`);

  await enterWin(page, "Ada", "Ben");
  await openTab(page, "Leaderboard");

  await expect(getStanding(page, "Ada")).toContainText("1662");
  for (const name of ["Ada", "Ben"]) {
    await expect(getStanding(page, name)).toContainText("RD 290");
    await expect(getStanding(page, name)).toContainText("Provisional");
  }
});
