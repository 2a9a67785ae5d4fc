import type { Page } from "@playwright/test";

/** Leaves every request that matches `url` unanswered, to show a loading state. */
export async function stallRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, () => undefined);
}

/** Answers every request that matches `url` with a 500. */
export async function failRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, (route) => route.fulfill({ status: 500 }));
}

export async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
}
