import path from "node:path";
import { test as base, expect, type Page } from "@playwright/test";
import type { TestUser } from "./factories";
import { LONG_NAMES, ORDINARY_NAMES, type Names } from "./names";

export type TestOptions = {
  hasLongNames: boolean;
};

type TestFixtures = {
  names: Names;
  /** A page with storage of its own, for a second user. */
  secondPage: Page;
};

export { expect };

export const test = base.extend<TestOptions & TestFixtures>({
  hasLongNames: [false, { option: true }],
  names: ({ hasLongNames }, use) => use(hasLongNames ? LONG_NAMES : ORDINARY_NAMES),
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on("pageerror", (error) => errors.push(error));
    await use(page);
    expect(errors, "uncaught errors in the page").toEqual([]);
  },
  secondPage: async ({ browser }, use) => {
    const page = await browser.newPage();
    await use(page);
    await page.close();
  },
});

/** Loads the app at `url`, signed in as `user` or signed out. */
export async function openApp(page: Page, user: TestUser | null, url = "/"): Promise<void> {
  // A development server would reload the page whenever a source file changes.
  await page.routeWebSocket(/./, () => undefined);
  const script = await page.addInitScript(
    (session) => {
      if (session) localStorage.setItem("session", session);
    },
    user && JSON.stringify(user.session),
  );
  await page.goto(url);
  await script.dispose();
}

/** Saves a screenshot as output/screens/<light|dark|narrow>/<name>.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variant = test.info().project.name.replace("screens-", "");
  // Sheets and toasts animate in JavaScript, which Playwright cannot fast-forward.
  await page.waitForTimeout(800);
  await page.screenshot({
    path: path.join(__dirname, "../output/screens", variant, `${name}.png`),
  });
}
