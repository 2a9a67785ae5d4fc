import type { Page } from "@playwright/test";
import { createUser } from "../support/factories";
import { failRequests, goOffline, stallRequests } from "../support/network";
import { captureScreen, expect, openApp, test } from "../support/test";

async function fillSignInForm(page: Page): Promise<void> {
  await openApp(page, null);
  await page.getByRole("textbox", { name: "E-mail" }).fill("nobody@example.com");
  await page.getByRole("textbox", { name: "Password" }).fill("not the password");
}

async function submitSignInForm(page: Page): Promise<void> {
  await fillSignInForm(page);
  await page.getByRole("button", { name: "Sign in" }).click();
}

test("sign-in", async ({ page }) => {
  await fillSignInForm(page);
  await captureScreen(page, "sign-in");
});

test("sign-in, submitting", async ({ page }) => {
  await stallRequests(page, "**/v1/auth/sign-in");
  await submitSignInForm(page);
  await captureScreen(page, "sign-in-submitting");
});

test("sign-in, refused", async ({ page }) => {
  await submitSignInForm(page);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-refused");
});

test("sign-in, server error", async ({ page }) => {
  await failRequests(page, "**/v1/auth/sign-in");
  await submitSignInForm(page);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "sign-in-error");
});

test("sign-in, offline", async ({ page }) => {
  await fillSignInForm(page);
  await goOffline(page);
  await captureScreen(page, "sign-in-offline");
});

test("sign-in, after the session expired", async ({ page }) => {
  const user = await createUser();
  await openApp(page, { ...user, session: { ...user.session, token: "expired" } });
  await expect(page.getByText("Your session has ended")).toBeVisible();
  await captureScreen(page, "sign-in-expired");
});

test("sign-up", async ({ page, names }) => {
  await openApp(page, null, "/sign-up");
  await page.getByRole("textbox", { name: "Name", exact: true }).fill(names.user);
  await captureScreen(page, "sign-up");

  await page.getByRole("button", { name: "Create account" }).click();
  await captureScreen(page, "sign-up-invalid");
});

test("password reset", async ({ page }) => {
  const { email } = await createUser();
  await openApp(page, null, "/reset-password");
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await captureScreen(page, "reset-password");

  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("textbox", { name: "Code" }).fill("48201937");
  await captureScreen(page, "reset-password-code");
});

test("unknown route", async ({ page }) => {
  await openApp(page, null, "/no-such-screen");
  await expect(page.getByText("There is nothing here")).toBeVisible();
  await captureScreen(page, "not-found");
});

test("linking Google to an existing account", async ({ page }) => {
  const { email } = await createUser();
  page.once("dialog", (dialog) => void dialog.accept(email));
  await openApp(page, null);
  await page.getByRole("button", { name: "Continue with Google" }).click();
  await expect(page.getByText("Link Google to your account")).toBeVisible();
  await captureScreen(page, "sign-in-link-google");
});

test("render error", async ({ page }) => {
  await openApp(page, await createUser());
  await page.waitForFunction(() =>
    localStorage.getItem("offline-cache")?.includes("listCompetitions"),
  );
  await page.addInitScript(() => {
    const cache = localStorage.getItem("offline-cache") ?? "";
    localStorage.setItem("offline-cache", cache.replaceAll('"items":[]', '"items":null'));
  });
  await page.reload();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "render-error");
});
