import { createCompetition, createUser } from "../support/factories";
import { expect, openApp, test } from "../support/test";

test("8. Invitation: an invitee accepts, and the competition appears on their home screen", async ({
  page: adminPage,
  secondPage: inviteePage,
}) => {
  const admin = await createUser({ displayName: "Maya Chen" });
  const invitee = await createUser({ displayName: "Ada Okafor" });
  const competition = await createCompetition(admin, { name: "Office Table Tennis" });

  await openApp(adminPage, admin, `/competitions/${competition.id}/players`);
  await adminPage.getByRole("button", { name: "Invite", exact: true }).click();
  await adminPage.getByRole("textbox", { name: "E-mail or username" }).fill(invitee.email);
  await adminPage.getByRole("button", { name: "Send invitation" }).click();
  await expect(adminPage.getByText("Invitation sent to Ada Okafor")).toBeVisible();

  await openApp(inviteePage, invitee);
  await inviteePage.getByRole("button", { name: "Invitations, 1 waiting" }).click();
  await expect(inviteePage.getByText("Maya Chen invited you to")).toBeVisible();
  await inviteePage.getByRole("button", { name: "Accept Office Table Tennis" }).click();
  await expect(inviteePage.getByRole("tab", { name: "Leaderboard" })).toBeVisible();
  await inviteePage.getByRole("button", { name: "Back", exact: true }).click();

  await expect(inviteePage.getByRole("heading", { name: "Competitions" })).toBeVisible();
  await expect(inviteePage.getByRole("button", { name: /^Office Table Tennis/ })).toBeVisible();
});
