import { describe, expect, it } from "vitest";
import { createRandom } from "../../dev/random";
import { getMembership } from "../../src/competitions/membership";
import { correctMatch } from "../../src/matches/submission";
import { expectError, expectFreshReplay, getDerivedState } from "../support/assertions";
import { ResponseError } from "../support/client";
import { addAdmin, createLeague, type League } from "../support/factories";
import { createWin } from "../support/match-inputs";
import { startServerProcess } from "../support/processes";
import { applyRandomOperation, createEmptyHistory } from "../support/random-operations";
import { pauseReplays } from "../support/replay-pause";
import { context, pool } from "../support/server";

type PlayedLeague = League & { firstMatchId: string };

/** Holds the void of a league's first match in mid-replay. `finishVoid` lets it commit. */
async function startPausedVoid({
  owner,
  firstMatchId,
}: PlayedLeague): Promise<{ finishVoid: () => Promise<void> }> {
  const pause = await pauseReplays(owner.competitionId);
  const voiding = owner.voidMatch(firstMatchId);
  await pause.waitForReplay();
  return {
    async finishVoid() {
      await pause.resumeReplay();
      await voiding;
    },
  };
}

/** The most connections that wait for an advisory lock at once, sampled until `work` settles. */
async function getMaxWaitingCount(work: Promise<unknown>): Promise<number> {
  let isSettled = false;
  void Promise.allSettled([work]).then(() => (isSettled = true));
  let maxCount = 0;
  while (!isSettled) {
    const { rows } = await pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'",
    );
    maxCount = Math.max(maxCount, rows.length);
  }
  return maxCount;
}

async function createPlayedLeague(): Promise<PlayedLeague> {
  const league = await createLeague();
  const { owner, a, b, c } = league;
  const [first] = await owner.submitBatch([createWin(a, b), createWin(b, c), createWin(c, a)]);
  return { ...league, firstMatchId: first!.id };
}

it("accepts 20 simultaneous appends without a 409", async () => {
  const { owner, a, b } = await createLeague();

  const matches = await Promise.all(Array.from({ length: 20 }, () => owner.submitWin(a, b)));

  expect(new Set(matches.map(({ seq }) => seq)).size).toBe(20);
  await expectFreshReplay(owner);
});

it("equals a fresh replay after 20 clients mix operations on two server processes", async () => {
  const history = await createEmptyHistory("glicko2");
  const { owner, member } = history;
  const servers = await Promise.all([startServerProcess(), startServerProcess()]);

  async function runClient(clientIndex: number): Promise<void> {
    const { url } = servers[clientIndex % 2]!;
    const random = createRandom(7919 * (clientIndex + 1));
    const clientHistory = {
      ...history,
      owner: owner.connectTo(url),
      member: member.connectTo(url),
    };
    for (let index = 0; index < 10; index++) {
      await applyRandomOperation(clientHistory, random).catch((error: unknown) => {
        // A slow machine may cause a 409, which must store nothing.
        if (!(error instanceof ResponseError && error.status === 409)) throw error;
      });
    }
  }
  await Promise.all(Array.from({ length: 20 }, (_, clientIndex) => runClient(clientIndex)));

  const storedIds = (await owner.listMatches()).map(({ id }) => id);
  expect(storedIds.sort()).toEqual(history.acknowledgedIds.sort());
  await expectFreshReplay(owner);
});

describe("during a replay", () => {
  it("a reader sees the ratings and matches from before it", async () => {
    const league = await createPlayedLeague();
    const state = await getDerivedState(league.owner);
    const { finishVoid } = await startPausedVoid(league);

    const stateDuringReplay = await getDerivedState(league.owner);

    await finishVoid();
    expect(stateDuringReplay).toEqual(state);
  });

  it("a submit gets the 409 and stores nothing", async () => {
    const league = await createPlayedLeague();
    const { owner, a, b } = league;
    const { finishVoid } = await startPausedVoid(league);

    await expect(owner.submitWin(a, b)).rejects.toMatchObject({
      status: 409,
      body: { code: "ratings_updating", message: "Ratings are updating, try again in a moment" },
    });

    await finishVoid();
    expect(await owner.listMatches()).toHaveLength(3);
  });

  it("a submit to another server process gets the 409", async () => {
    const league = await createPlayedLeague();
    const otherOwner = league.owner.connectTo((await startServerProcess()).url);
    const { finishVoid } = await startPausedVoid(league);

    await expectError(otherOwner.submitWin(league.a, league.b), 409, "ratings_updating");

    await finishVoid();
  });

  it("60 waiting submits leave the pool's connections to other competitions", async () => {
    const [league, otherLeague] = [await createPlayedLeague(), await createLeague()];
    const { finishVoid } = await startPausedVoid(league);
    const refusals = Promise.all(
      Array.from({ length: 60 }, () =>
        expectError(league.owner.submitWin(league.a, league.b), 409, "ratings_updating"),
      ),
    );

    const [maxWaitingCount, otherMatch] = await Promise.all([
      getMaxWaitingCount(refusals),
      otherLeague.owner.submitWin(otherLeague.a, otherLeague.b),
      refusals,
    ]);

    await finishVoid();
    expect(otherMatch.status).toBe("confirmed");
    expect(maxWaitingCount).toBeLessThanOrEqual(2);
  });
});

it("never shows a reader a mixture of two replays", async () => {
  const { owner, a, b } = await createLeague();
  const matches = await owner.submitBatch(Array.from({ length: 25 }, () => createWin(a, b)));

  async function voidMatches(): Promise<void> {
    for (const { id } of matches.slice(0, -1)) await owner.voidMatch(id);
  }

  // A detail takes several statements, and A has only won, so the fields must agree.
  async function readDetails(): Promise<void> {
    for (let index = 0; index < 30; index++) {
      const { rating, played, peak, streak, headToHead } = await owner.getPlayer(a);
      expect({ peak, streak: streak?.length, wins: headToHead[0]?.wins }).toEqual({
        peak: rating,
        streak: played,
        wins: played,
      });
    }
  }

  await Promise.all([voidMatches(), readDetails(), readDetails()]);
});

it("checks the caller's role again after waiting for the lock", async () => {
  const { owner, a, b } = await createLeague();
  const admin = await addAdmin(owner);
  const { id: matchId } = await owner.submitWin(a, b);
  const { userId } = await owner.getPlayer(admin.playerId);
  const membership = await getMembership(context.database, {
    competitionId: owner.competitionId,
    userId: userId!,
    requiredRole: "admin",
  });
  await owner.updatePlayer(admin.playerId, { role: "member" });

  await expectError(
    correctMatch(context, membership, matchId, {
      reason: "Swapped",
      match: { sides: createWin(b, a).sides },
    }),
    403,
    "forbidden",
  );
});
