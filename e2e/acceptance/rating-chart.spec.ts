import type { Page } from "@playwright/test";
import { createLadder, submitWin } from "../support/factories";
import { expect, openApp, test } from "../support/test";

test.use({ timezoneId: "Europe/Berlin", hasTouch: true });

// Clocks in Berlin went forward on 30 March 2025. Locally, each match is within an hour of midnight.
const PLAYED_TIMES = ["2025-03-28T23:30:00Z", "2025-03-30T21:30:00Z", "2025-03-30T22:30:00Z"];

type Position = { x: number; y: number };

/** Opens a player who won three matches, and returns the chart's centre. */
async function openChart(page: Page): Promise<Position> {
  const { owner, competition, ada, ben } = await createLadder();
  for (const playedAt of PLAYED_TIMES)
    await submitWin(owner, competition, ada.id, ben.id, playedAt);
  await openApp(page, owner, `/competitions/${competition.id}/player/${ada.id}`);
  await expect(page.getByText("Confirmed", { exact: true })).toHaveCount(3);

  const box = await page.getByRole("img", { name: /^Rating chart/ }).boundingBox();
  if (!box) throw new Error("The rating chart has no bounding box");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragFinger(page: Page, start: Position, offset: Position): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    const x = start.x + (offset.x * step) / stepCount;
    const y = start.y + (offset.y * step) / stepCount;
    const type = step === 0 ? "touchStart" : "touchMove";
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y }] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("the chart shows three local dates around a daylight-saving change", async ({ page }) => {
  await openChart(page);

  const dateLabels = page.locator("svg text").filter({ hasText: "Mar" });

  await expect(dateLabels).toHaveText(["29 Mar", "30 Mar", "31 Mar"]);
});

test("a horizontal drag selects the match under the finger", async ({ page }) => {
  const centre = await openChart(page);

  await dragFinger(page, centre, { x: -50, y: 0 });

  await expect(page.getByText("1516 · 29 Mar 2025")).toBeVisible();
});

test("a tap selects the match under the finger", async ({ page }) => {
  const centre = await openChart(page);

  await page.touchscreen.tap(centre.x + 70, centre.y);

  await expect(page.getByText("1531 · 30 Mar 2025")).toBeVisible();
});

test("a vertical drag on the chart scrolls the screen and selects nothing", async ({ page }) => {
  const centre = await openChart(page);

  await dragFinger(page, centre, { x: 0, y: -140 });

  await expect(page.getByRole("heading", { name: "Ada" })).not.toBeInViewport();
  await expect(page.getByText("Peak 1544 · 31 Mar 2025")).toBeAttached();
});
