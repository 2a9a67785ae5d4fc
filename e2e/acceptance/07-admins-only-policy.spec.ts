import { addMember, createLadder } from "../support/factories";
import { enterWin, getButton } from "../support/results";
import { expect, openApp, test } from "../support/test";

test("7. Admins-only policy: a member sees Matches without Enter result", async ({
  page: memberPage,
  secondPage: adminPage,
}) => {
  const { owner, competition } = await createLadder({ reportingPolicy: "admins" });
  const member = await addMember(owner, competition);
  const matchesUrl = `/competitions/${competition.id}/matches`;
  await openApp(adminPage, owner, matchesUrl);
  await enterWin(adminPage, "Ada", "Ben");

  await openApp(memberPage, member, matchesUrl);

  await expect(getButton(memberPage, /^Confirmed match/)).toBeVisible();
  await expect(getButton(memberPage, "Enter result")).toHaveCount(0);
});
