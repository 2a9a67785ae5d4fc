import { REPORTING_POLICIES, type ReportingPolicy } from "@laurel/core";
import { describe, expect, it } from "vitest";
import { expectError, expectFieldError } from "../support/assertions";
import type { CompetitionClient } from "../support/competition-client";
import { addAdmin, addMember, createLeague, type League } from "../support/factories";
import { getDayTime } from "../support/match-inputs";
import { context } from "../support/server";
import type { Match } from "../support/types";

type LeagueWithMember = League & { member: CompetitionClient };

async function createLeagueWithMember(reportingPolicy: ReportingPolicy): Promise<LeagueWithMember> {
  const league = await createLeague({ reportingPolicy });
  return { ...league, member: await addMember(league.owner) };
}

/** The member reports a win over A on day 1. */
async function createPendingMatch(): Promise<LeagueWithMember & { match: Match }> {
  const league = await createLeagueWithMember("approval");
  const { member, a } = league;
  return { ...league, match: await member.submitWin(member.playerId, a, getDayTime(1)) };
}

it.each(REPORTING_POLICIES)(
  "confirms an admin's result at once under policy %s",
  async (reportingPolicy) => {
    const { owner, a, b } = await createLeague({ reportingPolicy });
    const admin = await addAdmin(owner);

    expect(await admin.submitWin(a, b)).toMatchObject({ status: "confirmed" });
  },
);

it("refuses a member's result under policy admins", async () => {
  const { member, a } = await createLeagueWithMember("admins");

  await expectError(member.submitWin(member.playerId, a), 403, "forbidden");
});

it("rates a member's result at once under policy open", async () => {
  const { member, a } = await createLeagueWithMember("open");

  await member.submitWin(member.playerId, a);

  expect(await member.getRating(a)).toBe(1484);
});

it.each(["open", "approval"] as const)(
  "refuses a member's result of other players under policy %s",
  async (policy) => {
    const { member, a, b } = await createLeagueWithMember(policy);

    await expectFieldError(member.submitWin(a, b), "sides");
  },
);

describe("a pending match", () => {
  it("leaves the leaderboard unchanged", async () => {
    const { member, a } = await createLeagueWithMember("approval");
    const leaderboard = await member.getLeaderboard();

    const match = await member.submitWin(member.playerId, a);

    expect(match.status).toBe("pending");
    expect(await member.getLeaderboard()).toEqual(leaderboard);
  });

  it("is counted as waiting and does not lock the system", async () => {
    const { owner } = await createPendingMatch();

    expect(await owner.getCompetition()).toMatchObject({
      pendingCount: 1,
      matchCount: 0,
      locked: false,
    });
  });

  it("stays out of a replay that passes it", async () => {
    const { owner, a, b } = await createPendingMatch();

    await owner.submitWin(a, b, getDayTime(0));

    expect(await owner.getRating(a)).toBe(1516);
  });
});

describe("approval", () => {
  it("records who approved and when", async () => {
    const { owner, match } = await createPendingMatch();

    expect(await owner.approveMatch(match.id)).toMatchObject({
      status: "confirmed",
      enteredBy: { name: "Member" },
      reviewedBy: { name: "Owner" },
      reviewedAt: context.getCurrentTime().toISOString(),
    });
  });

  it("replays from the match's time", async () => {
    const { owner, member, a, match } = await createPendingMatch();
    await owner.submitWin(a, member.playerId, getDayTime(2));

    await owner.approveMatch(match.id);

    expect(await owner.getRating(a)).toBeCloseTo(1501.47, 2);
  });

  it("counts once when it is sent twice", async () => {
    const { owner, match } = await createPendingMatch();

    await Promise.all([owner.approveMatch(match.id), owner.approveMatch(match.id)]);

    expect((await owner.getLeaderboard())[0]).toMatchObject({ rating: 1516, played: 1 });
    expect((await owner.getCompetition()).matchCount).toBe(1);
  });

  it("is not blocked by a later deactivation", async () => {
    const { owner, a, match } = await createPendingMatch();
    await owner.updatePlayer(a, { active: false });

    await owner.approveMatch(match.id);

    expect(await owner.getRating(a)).toBe(1484);
  });

  it("is refused for a rejected match", async () => {
    const { owner, match } = await createPendingMatch();
    await owner.rejectMatch(match.id);

    await expectError(owner.approveMatch(match.id), 422, "invalid_match_status");
  });

  it("is refused for a voided match", async () => {
    const { owner, match } = await createPendingMatch();
    await owner.approveMatch(match.id);
    await owner.voidMatch(match.id);

    await expectError(owner.approveMatch(match.id), 422, "invalid_match_status");
  });
});

describe("rejection", () => {
  it("keeps the match in the list", async () => {
    const { owner, match } = await createPendingMatch();

    await owner.rejectMatch(match.id);

    expect(await owner.listMatches()).toMatchObject([
      { status: "rejected", reviewedBy: { name: "Owner" } },
    ]);
  });

  it("lets a member withdraw their own result", async () => {
    const { member, match } = await createPendingMatch();

    expect(await member.rejectMatch(match.id)).toMatchObject({ status: "rejected" });
  });

  it("is refused for another member's result", async () => {
    const { owner, match } = await createPendingMatch();
    const otherMember = await addMember(owner);

    await expectError(otherMember.rejectMatch(match.id), 403, "forbidden");
  });

  it("is refused for a confirmed match", async () => {
    const { owner, member, match } = await createPendingMatch();
    await owner.approveMatch(match.id);

    await expectError(member.rejectMatch(match.id), 422, "invalid_match_status");
  });
});
