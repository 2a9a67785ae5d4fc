import { acceptInvitation } from "@/api/generated/sdk.gen";
import {
  addPlayer,
  createCompetition,
  createUser,
  inviteUser,
  submitWin,
} from "../support/factories";
import type { Names } from "../support/names";
import { failRequests, goOffline, stallRequests } from "../support/network";
import { captureScreen, expect, openApp, test } from "../support/test";

async function createInvitations(names: Names) {
  const inviteeName = names.players[2];
  const invitee = await createUser({ displayName: inviteeName });
  const owner = await createUser({ displayName: names.user });
  await inviteUser(
    owner,
    await createCompetition(owner, { name: "Friday Foosball", mode: "team" }),
    invitee,
  );

  const competition = await createCompetition(owner, {
    name: names.competition,
    system: "glicko2",
    description: "Lunchtime games on the third floor.",
  });
  const player = await addPlayer(owner, competition, inviteeName);
  await submitWin(owner, competition, player.id, competition.playerId);
  await inviteUser(owner, competition, invitee, player.id);
  return { invitee, owner, competition, player };
}

test("invitations", async ({ page, names }) => {
  const { invitee } = await createInvitations(names);
  await openApp(page, invitee, "/invitations");
  await expect(page.getByText("Friday Foosball")).toBeVisible();
  await captureScreen(page, "invitations");

  await goOffline(page);
  await captureScreen(page, "invitations-offline");
});

test("invitations, player linked meanwhile", async ({ page, names }) => {
  const { invitee, owner, competition, player } = await createInvitations(names);
  const otherUser = await createUser();
  const { id: invitationId } = await inviteUser(owner, competition, otherUser, player.id);
  await acceptInvitation({ client: otherUser.client, path: { invitationId } });
  await openApp(page, invitee, "/invitations");
  await page.getByRole("button", { name: `Accept ${names.competition}` }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "invitations-refused");

  await page.getByRole("button", { name: `Decline ${names.competition}` }).click();
  await captureScreen(page, "invitations-decline");
});

test("invitations, empty", async ({ page, names }) => {
  await openApp(page, await createUser({ displayName: names.user }), "/invitations");
  await expect(page.getByText("No invitations")).toBeVisible();
  await captureScreen(page, "invitations-empty");
});

test("invitations, loading", async ({ page }) => {
  await stallRequests(page, "**/v1/invitations");
  await openApp(page, await createUser(), "/invitations");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "invitations-loading");
});

test("invitations, error", async ({ page }) => {
  await failRequests(page, "**/v1/invitations");
  await openApp(page, await createUser(), "/invitations");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "invitations-error");
});
