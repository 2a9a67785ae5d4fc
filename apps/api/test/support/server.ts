// Importing this module gives a test file a database and a server of its own.
import { randomUUID } from "node:crypto";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import pg from "pg";
import { afterAll, beforeEach, onTestFinished } from "vitest";
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from "../../dev/local-database";
import { createInbox, DEV_RATE_LIMITS } from "../../dev/stand-ins";
import { createApp, type AppOptions } from "../../src/app";
import type { Context } from "../../src/context";
import { connectDatabase } from "../../src/db/connection";
import { migrateDatabase } from "../../src/db/migrate";
import { addMilliseconds } from "../../src/durations";
import { startServer, stopServer } from "../../src/http/server";
import { createLogger } from "../../src/logger";
import { createPostgresRateLimiter } from "../../src/rate-limiter";
import { Client } from "./client";

const databaseName = `laurel_test_${randomUUID().replaceAll("-", "")}`;
export const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
await createDatabaseIfMissing(databaseUrl);

// A commit that waits for a busy disk could outlast the lock timeout and cause a spurious 409.
const setupClient = new pg.Client(databaseUrl);
await setupClient.connect();
await setupClient.query(`alter database ${databaseName} set synchronous_commit = off`);
await setupClient.end();

const logger = createLogger("error", process.stderr);
const connection = connectDatabase(databaseUrl, createLogger("silent"));
export const { pool } = connection;
await migrateDatabase(pool);

let currentTime = new Date();
export const inbox = createInbox();
export const context: Context = {
  database: connection.database,
  logger,
  mailer: inbox,
  googleVerifier: null,
  rateLimiter: createPostgresRateLimiter(pool, DEV_RATE_LIMITS),
  getCurrentTime: () => currentTime,
};

const defaultServer = await startServer(createApp(context), "127.0.0.1", 0);
export const anonymous = new Client(getServerUrl(defaultServer));

beforeEach(() => {
  currentTime = new Date();
});

afterAll(async () => {
  await stopServer(defaultServer);
  await pool.end();
  await dropDatabase(databaseUrl);
});

/** Within a test, the server's clock moves only through this function. */
export function advanceClock(durationMs: number): void {
  currentTime = addMilliseconds(currentTime, durationMs);
}

export function getServerUrl(server: Pick<Server, "address">): string {
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Starts a further server on the same database until the test ends, and returns its URL. */
export async function startExtraServer(
  overrides: Partial<Context>,
  options?: AppOptions,
): Promise<string> {
  const server = await startServer(
    createApp({ ...context, ...overrides }, options),
    "127.0.0.1",
    0,
  );
  onTestFinished(() => stopServer(server));
  return getServerUrl(server);
}
