import { Mutex } from "async-mutex";
import { sql } from "drizzle-orm";
import { getPostgresError, type Database, type Transaction } from "../db/database";
import { ApiError } from "../errors";

const LOCK_TIMEOUT_MS = 500;
const LOCK_NOT_AVAILABLE = "55P03";

// Writers queue here before they take a connection, so a busy competition occupies only one of the
// pool's connections. Correctness rests on the advisory lock alone.
const writeQueues = new Map<string, Mutex>();

/**
 * Runs `write` in a transaction that holds the competition's lock. A writer waits through any
 * number of short writes, and gets the 409 when a single one outlasts the timeout.
 */
export async function withCompetitionLock<Result>(
  database: Database,
  competitionId: string,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const queue = writeQueues.get(competitionId) ?? new Mutex(createBusyError(competitionId));
  writeQueues.set(competitionId, queue);

  const releaseQueue = await queue.acquire();
  const cancellationTimer = setInterval(() => queue.cancel(), LOCK_TIMEOUT_MS);
  try {
    return await database.transaction(
      async (transaction) => {
        await acquireCompetitionLock(transaction, competitionId);
        return write(transaction);
      },
      { isolationLevel: "read committed" },
    );
  } catch (error) {
    throw getPostgresError(error).code === LOCK_NOT_AVAILABLE
      ? createBusyError(competitionId)
      : error;
  } finally {
    clearInterval(cancellationTimer);
    releaseQueue();
    if (!queue.isLocked()) writeQueues.delete(competitionId);
  }
}

/** Takes the lock until `transaction` ends. */
export async function acquireCompetitionLock(
  transaction: Transaction,
  competitionId: string,
): Promise<void> {
  await transaction.execute(sql.raw(`set local lock_timeout = ${LOCK_TIMEOUT_MS}`));
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${competitionId}::uuid::text, 0))`,
  );
}

function createBusyError(competitionId: string): ApiError {
  return new ApiError(409, {
    code: "ratings_updating",
    message: "Ratings are updating, try again in a moment",
    detail: `Another write held the lock of competition ${competitionId} for over ${LOCK_TIMEOUT_MS} ms`,
  });
}
