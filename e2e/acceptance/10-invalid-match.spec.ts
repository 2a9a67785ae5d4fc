import { createLadder } from "../support/factories";
import { choosePlayers, getButton } from "../support/results";
import { expect, openApp, test } from "../support/test";

test("10. Invalid match: the same player on both sides blocks the submit", async ({ page }) => {
  const { owner, competition } = await createLadder();
  await openApp(page, owner, `/competitions/${competition.id}/enter-result`);
  await choosePlayers(page, ["Ada", "Ada"]);
  await page.getByRole("radio", { name: "Ada won" }).first().click();

  await getButton(page, "Preview ratings").click();

  await expect(page.getByRole("alert")).toHaveText("A player can only be on one side");
  await expect(getButton(page, "Confirm result")).toHaveCount(0);
});
