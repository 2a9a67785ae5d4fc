import { expect, it } from "vitest";
import { MINUTE_MS } from "../../src/durations";
import { expectError, expectFieldError } from "../support/assertions";
import { addMember, createLeague } from "../support/factories";
import { advanceClock, context } from "../support/server";

it("restores the starting state when the only match is voided", async () => {
  const { owner, a, b } = await createLeague({ system: "glicko2" });
  const match = await owner.submitWin(a, b);

  await owner.voidMatch(match.id);

  expect(await owner.getPlayer(b)).toMatchObject({
    rating: 1500,
    rd: 350,
    vol: 0.06,
    played: 0,
    losses: 0,
    rank: null,
    lastChange: null,
    lastPlayedAt: null,
  });
});

it("rates the later matches as if the voided one had never been entered", async () => {
  const { owner, a, b, c } = await createLeague();
  await owner.submitWin(a, b);
  const second = await owner.submitWin(b, c);
  await owner.submitWin(c, a);

  await owner.voidMatch(second.id);

  const leaderboard = (await owner.getLeaderboard()).slice(0, 3);
  expect(leaderboard.map(({ name, rating, played }) => [name, rating.toFixed(2), played])).toEqual([
    ["C", "1516.74", 1],
    ["A", "1499.26", 2],
    ["B", "1484.00", 1],
  ]);
});

it("rewrites the rating changes of later matches", async () => {
  const { owner, a, b, c } = await createLeague();
  const first = await owner.submitWin(b, c);
  const second = await owner.submitWin(c, a);

  await owner.voidMatch(first.id);

  const { sides } = await owner.getMatch(second.id);
  expect(sides[0]?.members[0]?.ratingChange).toMatchObject({ before: 1500, after: 1516 });
});

it("keeps the match in the list, with who voided it and why", async () => {
  const { owner, a, b } = await createLeague();
  const match = await owner.submitWin(a, b);

  await owner.voidMatch(match.id, " Entered twice ");

  expect(await owner.listMatches()).toMatchObject([
    {
      status: "voided",
      voidReason: "Entered twice",
      voidedBy: { name: "Owner" },
      voidedAt: context.getCurrentTime().toISOString(),
      sides: [{ members: [{ ratingChange: null }] }, { members: [{ ratingChange: null }] }],
    },
  ]);
});

it("changes nothing when a void is repeated", async () => {
  const { owner, a, b } = await createLeague();
  const voidedMatch = await owner.voidMatch((await owner.submitWin(a, b)).id);
  advanceClock(MINUTE_MS);

  expect(await owner.voidMatch(voidedMatch.id, "Another reason")).toEqual(voidedMatch);
});

it("replays the matches of a deactivated player", async () => {
  const { owner, a, b } = await createLeague();
  const first = await owner.submitWin(a, b);
  await owner.submitWin(b, a);
  await owner.updatePlayer(b, { active: false });

  await owner.voidMatch(first.id);

  expect(await owner.getRating(b)).toBe(1516);
});

it.each([
  ["a blank reason", " "],
  ["a reason of 201 characters", "x".repeat(201)],
])("refuses %s", async (_name, reason) => {
  const { owner, a, b } = await createLeague();
  const match = await owner.submitWin(a, b);

  await expectFieldError(owner.voidMatch(match.id, reason), "reason");
});

it("refuses to void a pending match", async () => {
  const { owner, a } = await createLeague({ reportingPolicy: "approval" });
  const member = await addMember(owner);
  const match = await member.submitWin(member.playerId, a);

  await expectError(owner.voidMatch(match.id), 422, "invalid_match_status");
});
