import { submitMatchBatch } from "@/api/generated/sdk.gen";
import { createLadder, submitWin } from "../support/factories";
import { getButton } from "../support/results";
import { expect, openApp, test } from "../support/test";

test.use({ timezoneId: "Europe/Berlin" });

test("matches around a daylight-saving change fall on their local days", async ({ page }) => {
  const { owner, competition, ada, ben } = await createLadder();
  // 23:30 on the 30th, 00:30 and 23:30 on the 23-hour day, and 00:30 on 1 April.
  for (const time of ["03-30T22:30", "03-30T23:30", "03-31T21:30", "03-31T22:30"]) {
    await submitWin(owner, competition, ada.id, ben.id, `2024-${time}:00Z`);
  }

  await openApp(page, owner, `/competitions/${competition.id}/matches`);

  await expect(page.getByText(/day .* 2024$| · by you$/)).toHaveText([
    "Monday 1 April 2024",
    "00:30 · by you",
    "Sunday 31 March 2024",
    "23:30 · by you",
    "00:30 · by you",
    "Saturday 30 March 2024",
    "23:30 · by you",
  ]);
});

test("a long history scrolls to its first match with few cards mounted", async ({ page }) => {
  const { owner, competition, ada, ben } = await createLadder();
  const matches = Array.from({ length: 160 }, (_, index) => ({
    playedAt: new Date(Date.UTC(2024, 0, 1, 12 + index)).toISOString(),
    sides: [
      { playerIds: [ada.id], score: index },
      { playerIds: [ben.id], score: -1 },
    ],
  }));
  const path = { competitionId: competition.id };
  await submitMatchBatch({ client: owner.client, path, body: { matches } });
  await openApp(page, owner, `/competitions/${competition.id}/matches`);
  await getButton(page, /1st Ada, score 159,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getButton(page, /1st Ada, score 0,/)).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await getButton(page, /^Confirmed match/).count()).toBeLessThan(60);
});
