import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";
import type { Database } from "./database";

export type Connection = { database: Database; pool: pg.Pool };

const POOL_SIZE = 20;
const CONNECT_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

const SESSION_OPTIONS = [
  // Date cannot parse the historical offsets of other time zones.
  "-c timezone=UTC",
  // A replay resumes from stored ratings, which must therefore be read back bit for bit.
  "-c extra_float_digits=1",
  // Compiling takes longer than any of the server's queries.
  "-c jit=off",
].join(" ");

export function connectDatabase(databaseUrl: string, logger: Logger): Connection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    options: SESSION_OPTIONS,
    // A replay sends its next statement while PostgreSQL still runs the previous one.
    pipeline: true,
  });

  // An "error" event without a listener ends the process. The pool listens to idle clients only.
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, "Database connection lost");
  }
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));

  const database: Database = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle's pooled transaction never releases a client whose BEGIN fails, so every database
  // outage would shrink the pool.
  database.transaction = async (run, config) => {
    const client = await pool.connect();
    const clientDatabase: Database = drizzle(client, DRIZZLE_OPTIONS);
    try {
      return await clientDatabase.transaction(run, config);
    } finally {
      client.release();
    }
  };
  return { database, pool };
}
