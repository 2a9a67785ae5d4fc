import { requestDeletion } from "@/api/generated/sdk.gen";
import { createCompetition, createUser } from "../support/factories";
import { failRequests, goOffline, stallRequests } from "../support/network";
import { captureScreen, expect, openApp, test } from "../support/test";

test("account", async ({ page, names }) => {
  await openApp(page, await createUser({ displayName: names.user }), "/account");
  await expect(page.getByText(names.user)).toBeVisible();
  await captureScreen(page, "account");

  await goOffline(page);
  await captureScreen(page, "account-offline");

  await page.getByRole("button", { name: "Sign out" }).click();
  await captureScreen(page, "account-sign-out");
});

test("account, editing the profile", async ({ page, names }) => {
  const otherUser = await createUser({ displayName: "Jonas Weber" });
  await openApp(page, await createUser({ displayName: names.user }), "/account");
  await page.getByRole("button", { name: /Edit name and username/ }).click();
  await captureScreen(page, "account-edit");

  await page.getByRole("textbox", { name: "Username" }).fill(otherUser.username);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "account-edit-refused");
});

test("about", async ({ page }) => {
  await openApp(page, await createUser(), "/about");
  await expect(page.getByText("No ads")).toBeVisible();
  await captureScreen(page, "about");
});

test("delete account", async ({ page, names }) => {
  const user = await createUser();
  await createCompetition(user, { name: names.competition });
  await createCompetition(user, { name: "Friday Foosball" });
  await openApp(page, user, "/delete-account");
  await expect(page.getByText("Competitions you own")).toBeVisible();
  await captureScreen(page, "delete-account");

  await page.getByRole("button", { name: "Delete my account and data" }).click();
  await captureScreen(page, "delete-account-confirm");

  await page.getByRole("button", { name: "Delete account" }).click();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await captureScreen(page, "delete-account-done");
});

test("delete account, loading", async ({ page }) => {
  await stallRequests(page, "**/v1/competitions");
  await openApp(page, await createUser(), "/delete-account");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "delete-account-loading");
});

test("delete account, error", async ({ page }) => {
  await failRequests(page, "**/v1/competitions");
  await openApp(page, await createUser(), "/delete-account");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "delete-account-error");
});

test("sign-in with a pending deletion", async ({ page }) => {
  const { client, email, password } = await createUser();
  await requestDeletion({ client });
  await openApp(page, null);
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByText("Keep your account?")).toBeVisible();
  await captureScreen(page, "cancel-deletion");
});
