import pg from "pg";
import { onTestFinished } from "vitest";
import { databaseUrl, pool } from "./server";
import { waitUntil } from "./wait";

export type ReplayPause = {
  /** Resolves with the PostgreSQL process id of the replay, once it has stopped. */
  waitForReplay(): Promise<number>;
  resumeReplay(): Promise<void>;
};

// The two-key form of advisory lock shares no keys with the server's competition locks.
const CREATE_TRIGGER = `
  create or replace function wait_for_resume() returns trigger language plpgsql set lock_timeout = 0 as $$
  begin
    perform pg_advisory_xact_lock_shared(0, hashtext(new.competition_id::text));
    return new;
  end $$;
  create or replace trigger wait_for_resume before update of rating on players
    for each row execute function wait_for_resume()`;

const SELECT_LOCKS = `
  select pid, granted from pg_locks join pg_database on pg_database.oid = database
  where locktype = 'advisory' and datname = current_database()`;

/** Stops a competition's replays after they write rating_changes and before they write players. */
export async function pauseReplays(competitionId: string): Promise<ReplayPause> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(CREATE_TRIGGER);
  await client.query("select pg_advisory_lock(0, hashtext($1))", [competitionId]);

  return {
    waitForReplay: () =>
      waitUntil(async () => (await listLocks()).find(({ granted }) => !granted)?.pid),
    // Ending the session releases its lock.
    resumeReplay: () => client.end(),
  };
}

/** Resolves when no transaction holds a competition's lock. */
export async function waitForRollback(): Promise<void> {
  await waitUntil(async () => (await listLocks()).length === 0);
}

async function listLocks(): Promise<{ pid: number; granted: boolean }[]> {
  return (await pool.query<{ pid: number; granted: boolean }>(SELECT_LOCKS)).rows;
}
