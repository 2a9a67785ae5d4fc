import { addMember, createLadder } from "../support/factories";
import { choosePlayers, getButton, getStanding, openTab, saveResult } from "../support/results";
import { expect, openApp, test } from "../support/test";

test("6. Approval policy: a member's result counts only once an admin approves it", async ({
  page: memberPage,
  secondPage: adminPage,
}) => {
  const { owner, competition } = await createLadder({ reportingPolicy: "approval" });
  const member = await addMember(owner, competition, "Jonas Weber");
  const matchesUrl = `/competitions/${competition.id}/matches`;
  await openApp(memberPage, member, matchesUrl);

  await getButton(memberPage, "Enter result").click();
  await choosePlayers(memberPage, ["Ada"]);
  await memberPage.getByRole("radio", { name: "Jonas Weber won" }).click();
  await saveResult(memberPage);

  await expect(getButton(memberPage, /^Pending match/)).toBeVisible();
  await openTab(memberPage, "Leaderboard");
  await expect(getStanding(memberPage, "Jonas Weber")).toHaveAccessibleName(/rating 1500, 0 games/);

  await openApp(adminPage, owner, matchesUrl);
  await getButton(adminPage, "Approve").click();

  await expect(getButton(adminPage, /^Confirmed match/)).toBeVisible();
  await memberPage.reload();
  await expect(getStanding(memberPage, "Jonas Weber")).toContainText("1516");
  await expect(getStanding(memberPage, "Ada")).toContainText("1484");
});
