import { updateCompetition } from "@/api/generated/sdk.gen";
import { createSeason } from "../support/createSeason";
import {
  addMember,
  createCompetition,
  createUser,
  inviteUser,
  submitWin,
} from "../support/factories";
import { failRequests, goOffline, stallRequests } from "../support/network";
import { captureScreen, expect, openApp, test } from "../support/test";

test("competitions", async ({ page, names }) => {
  const owner = await createUser({ displayName: names.user });
  const host = await createUser({ displayName: "Priya Nair" });
  await inviteUser(host, await createCompetition(host), owner);
  await createCompetition(owner, { name: "Friday Foosball", mode: "team" });
  const archived = await createCompetition(owner, { name: "Summer Boules" });
  await updateCompetition({
    client: owner.client,
    path: { competitionId: archived.id },
    body: { archived: true },
  });
  const competition = await createSeason(owner, names, { reportingPolicy: "approval" });
  const member = await addMember(owner, competition, "Lena Fischer");
  await submitWin(member, competition, member.playerId, competition.playerId);

  await openApp(page, owner);
  await expect(page.getByText("1 result to approve")).toBeVisible();
  await captureScreen(page, "competitions");

  await goOffline(page);
  await captureScreen(page, "competitions-offline");
});

test("competitions, empty", async ({ page, names }) => {
  await openApp(page, await createUser({ displayName: names.user }));
  await expect(page.getByText("Who is really the best?")).toBeVisible();
  await captureScreen(page, "competitions-empty");
});

test("competitions, loading", async ({ page }) => {
  await stallRequests(page, "**/v1/competitions");
  await openApp(page, await createUser());
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "competitions-loading");
});

test("competitions, error", async ({ page }) => {
  await failRequests(page, "**/v1/competitions");
  await openApp(page, await createUser());
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "competitions-error");
});
