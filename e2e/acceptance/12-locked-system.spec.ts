import { createLadder, submitWin } from "../support/factories";
import { expect, openApp, test } from "../support/test";

test("12. Locked system: after a confirmed match, the system and its parameters are read-only", async ({
  page,
}) => {
  const { owner, competition, ada, ben } = await createLadder();
  await submitWin(owner, competition, ada.id, ben.id);
  await openApp(page, owner);

  await page.getByRole("button", { name: /Office Table Tennis/ }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Edit/ }).click();

  await expect(page.getByText("Locked, because results have been rated with it.")).toBeVisible();
  await expect(page.getByLabel("K-factor 32")).toBeVisible();
  await expect(page.getByRole("radiogroup", { name: "Rating system" })).toHaveCount(0);
  await expect(page.getByRole("button", { name: "Adjust" })).toHaveCount(0);
  await expect(page.getByRole("textbox", { name: "K-factor" })).toHaveCount(0);
});
