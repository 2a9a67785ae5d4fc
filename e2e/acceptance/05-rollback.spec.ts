import type { Page } from "@playwright/test";
import { addPlayer, createLadder } from "../support/factories";
import { enterWin, getButton, getStanding, openTab } from "../support/results";
import { expect, openApp, test } from "../support/test";

async function openNewCompetition(page: Page): Promise<void> {
  const { owner, competition } = await createLadder();
  await addPlayer(owner, competition, "Cy");
  await openApp(page, owner, `/competitions/${competition.id}/matches`);
}

test("5. Rollback: ratings are as if the voided match had never been entered", async ({
  page,
  secondPage,
}) => {
  await openNewCompetition(secondPage);
  await enterWin(secondPage, "Ada", "Ben");
  await enterWin(secondPage, "Cy", "Ada");
  await openNewCompetition(page);
  await enterWin(page, "Ada", "Ben");
  await enterWin(page, "Ben", "Cy");
  await enterWin(page, "Cy", "Ada");
  await expect(getButton(page, "Void")).toHaveCount(3);

  await getButton(page, "Void").nth(1).click();
  await page.getByRole("textbox", { name: "Reason" }).fill("Never played");
  await getButton(page, "Void match").click();

  const voidedCard = getButton(page, /^Voided match.*1st Ben, 2nd Cy/).locator("..");
  await expect(voidedCard.getByText("Ben")).toHaveCSS("text-decoration-line", "line-through");
  for (const comparedPage of [page, secondPage]) {
    await openTab(comparedPage, "Leaderboard");
    await expect(getStanding(comparedPage, "Cy")).toHaveAccessibleName(/rating 1517.*1 game/);
    await expect(getStanding(comparedPage, "Ada")).toHaveAccessibleName(/rating 1499.*2 games/);
    await expect(getStanding(comparedPage, "Ben")).toHaveAccessibleName(/rating 1484.*1 game/);
  }
});
