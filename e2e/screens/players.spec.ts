import type { Page } from "@playwright/test";
import { updateCompetition, updatePlayer } from "@/api/generated/sdk.gen";
import {
  addMember,
  addPlayer,
  createCompetition,
  createLadder,
  createUser,
  inviteUser,
} from "../support/factories";
import type { Names } from "../support/names";
import { failRequests, goOffline, stallRequests } from "../support/network";
import { captureScreen, expect, openApp, test } from "../support/test";

async function createClub(names: Names) {
  const [adminName, memberName, invitedName, unlinkedName, formerName, inviteeName] = names.players;
  const owner = await createUser({ displayName: names.user });
  const competition = await createCompetition(owner, { name: names.competition });
  const { client } = owner;
  const competitionId = competition.id;

  const admin = await addMember(owner, competition, adminName);
  await updatePlayer({
    client,
    path: { competitionId, playerId: admin.playerId },
    body: { role: "admin" },
  });
  const member = await addMember(owner, competition, memberName);
  const invitedPlayer = await addPlayer(owner, competition, invitedName);
  await inviteUser(
    owner,
    competition,
    await createUser({ displayName: invitedName }),
    invitedPlayer.id,
  );
  await inviteUser(owner, competition, await createUser({ displayName: inviteeName }));
  await addPlayer(owner, competition, unlinkedName);
  const formerPlayer = await addPlayer(owner, competition, formerName);
  await updatePlayer({
    client,
    path: { competitionId, playerId: formerPlayer.id },
    body: { active: false },
  });

  return { owner, admin, member, competition, url: `/competitions/${competitionId}/players` };
}

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

test("players, as the owner", async ({ page, names }) => {
  const { owner, url } = await createClub(names);
  await openApp(page, owner, url);
  await expect(page.getByText("Invited · 1")).toBeVisible();
  await captureScreen(page, "players");

  await page
    .getByRole("button", { name: `Actions for ${names.players[4]}` })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, "players-deactivated");

  await pressButton(page, `Actions for ${names.players[1]}`);
  await captureScreen(page, "players-actions");

  await pressButton(page, "Remove from competition");
  await captureScreen(page, "players-remove");
});

test("players, renaming", async ({ page, names }) => {
  const { owner, url } = await createClub(names);
  await openApp(page, owner, url);
  await pressButton(page, `Actions for ${names.players[3]}`);
  await captureScreen(page, "players-actions-unlinked");

  await pressButton(page, "Rename");
  await captureScreen(page, "players-rename");
});

test("players, inviting", async ({ page, names }) => {
  const { owner, url } = await createClub(names);
  await openApp(page, owner, url);
  await expect(page.getByText("Invited · 1")).toBeVisible();
  await pressButton(page, "Invite");
  await captureScreen(page, "players-invite-choice");

  await page.getByRole("dialog").getByText(names.players[3]).click();
  const inviteeField = page.getByRole("textbox", { name: "E-mail or username" });
  await expect(inviteeField).toBeFocused();
  await inviteeField.fill("nobody@example.com");
  await captureScreen(page, "players-invite");

  await pressButton(page, "Send invitation");
  await expect(page.getByText("No user found")).toBeVisible();
  await captureScreen(page, "players-invite-refused");
});

test("players, adding the first ones", async ({ page, names }) => {
  const owner = await createUser({ displayName: names.user });
  const competition = await createCompetition(owner, { name: names.competition });
  await openApp(page, owner, `/competitions/${competition.id}/players`);
  await expect(page.getByText("Who do you play with?")).toBeVisible();
  await captureScreen(page, "players-empty");

  await pressButton(page, "Add players");
  const nameField = page.getByRole("textbox", { name: "Name" });
  await expect(nameField).toBeFocused();
  for (const name of names.players.slice(0, 2)) {
    await nameField.fill(name);
    await nameField.press("Enter");
    await expect(nameField).toBeEmpty();
  }
  await captureScreen(page, "players-add");

  await nameField.fill(names.players[0].toLowerCase());
  await nameField.press("Enter");
  await expect(page.getByText(/is already a player/)).toBeVisible();
  await captureScreen(page, "players-add-refused");
});

test("players, as a member", async ({ page, names }) => {
  const { member, url } = await createClub(names);
  await openApp(page, member, url);
  await expect(page.getByText("Active · 5")).toBeVisible();
  await captureScreen(page, "players-member");

  await pressButton(page, `Actions for ${names.players[1]}`);
  await pressButton(page, "Leave competition");
  await captureScreen(page, "players-leave");
});

test("players, searching", async ({ page, names }) => {
  const { owner, competition } = await createLadder();
  for (const name of [...names.players, "Lena Fischer"]) await addPlayer(owner, competition, name);
  await openApp(page, owner, `/competitions/${competition.id}/players`);
  await page.getByRole("textbox", { name: "Search players" }).fill("tomas");
  await captureScreen(page, "players-search");

  await page.getByRole("textbox", { name: "Search players" }).fill("Zoe");
  await captureScreen(page, "players-search-empty");

  await pressButton(page, "Invite");
  await captureScreen(page, "players-invite-search");
});

test("players, offline", async ({ page, names }) => {
  const { owner, url } = await createClub(names);
  await openApp(page, owner, url);
  await expect(page.getByText("Invited · 1")).toBeVisible();
  await goOffline(page);
  await captureScreen(page, "players-offline");
});

test("players, archived", async ({ page }) => {
  const { owner, competition } = await createLadder();
  const path = { competitionId: competition.id };
  await updateCompetition({ client: owner.client, path, body: { archived: true } });
  await openApp(page, owner, `/competitions/${competition.id}/players`);
  await expect(page.getByText("Active · 3")).toBeVisible();
  await captureScreen(page, "players-archived");
});

test("players, loading", async ({ page }) => {
  const { owner, competition } = await createLadder();
  await stallRequests(page, "**/v1/**/players");
  await openApp(page, owner, `/competitions/${competition.id}/players`);
  await expect(page.getByRole("tab", { name: "Players" })).toBeVisible();
  await captureScreen(page, "players-loading");
});

test("players, error", async ({ page }) => {
  const { owner, competition } = await createLadder();
  await failRequests(page, "**/v1/**/players");
  await openApp(page, owner, `/competitions/${competition.id}/players`);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "players-error");
});
