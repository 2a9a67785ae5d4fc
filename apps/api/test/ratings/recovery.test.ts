import { describe, expect, it } from "vitest";
import { expectError, expectFreshReplay, getDerivedState } from "../support/assertions";
import type { CompetitionClient } from "../support/competition-client";
import { startDatabaseProxy } from "../support/database-proxy";
import { createLeague } from "../support/factories";
import { createWin } from "../support/match-inputs";
import { startServerProcess } from "../support/processes";
import { pauseReplays, waitForRollback } from "../support/replay-pause";
import { pool } from "../support/server";
import { waitUntil } from "../support/wait";

async function createHistory(): Promise<{ owner: CompetitionClient; matchId: string }> {
  const { owner, a, b, c } = await createLeague({ system: "glicko2" });
  const [first] = await owner.submitBatch([createWin(a, b), createWin(b, c), createWin(c, a)]);
  return { owner, matchId: first!.id };
}

async function getHealthStatus(client: CompetitionClient): Promise<number> {
  return (await client.createRequest("get", "/health")).status;
}

it("keeps the previous ratings when the server is killed in mid-replay", async () => {
  const { owner, matchId } = await createHistory();
  const state = await getDerivedState(owner);
  const server = await startServerProcess();
  const pause = await pauseReplays(owner.competitionId);
  const failure = expect(owner.connectTo(server.url).voidMatch(matchId)).rejects.toMatchObject({
    code: "ECONNRESET",
  });
  await pause.waitForReplay();

  server.child.kill("SIGKILL");
  await failure;
  await pause.resumeReplay();
  await waitForRollback();

  expect(await getDerivedState(owner)).toEqual(state);
});

describe("when the database connection is cut in mid-replay", () => {
  async function interruptVoid(client: CompetitionClient, matchId: string): Promise<void> {
    const pause = await pauseReplays(client.competitionId);
    const failure = expectError(client.voidMatch(matchId), 500, "internal_error");
    await pool.query("select pg_terminate_backend($1)", [await pause.waitForReplay()]);
    await failure;
    await pause.resumeReplay();
    await waitForRollback();
  }

  it("the previous ratings stay", async () => {
    const { owner, matchId } = await createHistory();
    const state = await getDerivedState(owner);

    await interruptVoid(owner.connectTo((await startServerProcess()).url), matchId);

    expect(await getDerivedState(owner)).toEqual(state);
  });

  it("the same process completes a retry", async () => {
    const { owner, matchId } = await createHistory();
    const client = owner.connectTo((await startServerProcess()).url);
    await interruptVoid(client, matchId);

    expect(await client.voidMatch(matchId)).toMatchObject({ status: "voided" });

    await expectFreshReplay(owner);
  });
});

describe("a database outage", () => {
  it("makes the health check fail until it ends", async () => {
    const { owner } = await createHistory();
    const proxy = await startDatabaseProxy();
    const client = owner.connectTo(
      (await startServerProcess({ DATABASE_URL: proxy.databaseUrl })).url,
    );
    const statuses = [await getHealthStatus(client)];

    proxy.startOutage();
    statuses.push(await getHealthStatus(client));
    proxy.endOutage();
    await waitUntil(async () => (await getHealthStatus(client)) === 200);

    expect(statuses).toEqual([200, 503]);
  });

  // More outages than the pool has connections, so that a leak of one each time would show.
  it("is survived 25 times in mid-replay without a restart", async () => {
    const { owner, matchId } = await createHistory();
    const proxy = await startDatabaseProxy();
    const client = owner.connectTo(
      (await startServerProcess({ DATABASE_URL: proxy.databaseUrl })).url,
    );

    for (let index = 0; index < 25; index++) {
      const pause = await pauseReplays(owner.competitionId);
      const failure = expectError(client.voidMatch(matchId), 500, "internal_error");
      await pause.waitForReplay();
      proxy.startOutage();
      await failure;
      proxy.endOutage();
      await pause.resumeReplay();
      await waitForRollback();
      await waitUntil(async () => (await getHealthStatus(client)) === 200);
    }

    expect(await client.voidMatch(matchId)).toMatchObject({ status: "voided" });
    await expectFreshReplay(owner);
  });
});
