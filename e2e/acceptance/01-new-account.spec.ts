import { createEmail, DEFAULT_PASSWORD } from "../support/factories";
import { expect, openApp, test } from "../support/test";

test("1. New account: Competitions shows the empty state with a create button", async ({
  page,
}) => {
  await openApp(page, null);

  await page.getByRole("button", { name: "Create an account" }).click();
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Maya Chen");
  await page.getByRole("textbox", { name: "E-mail" }).fill(createEmail());
  await page.getByRole("textbox", { name: "Password" }).fill(DEFAULT_PASSWORD);
  await page.getByRole("button", { name: "Create account" }).click();

  await expect(page.getByRole("heading", { name: "Competitions" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Create your first competition" })).toBeEnabled();
});
