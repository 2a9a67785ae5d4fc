import { sql, type SQL } from "drizzle-orm";
import { startStatement, type Transaction } from "./database";

let cursorCount = 0;

/**
 * Reads `query` through a server-side cursor, so that memory stays flat and the query is planned
 * once. Each batch is fetched while the caller works on the previous one. Instants arrive as text.
 */
export async function* readInBatches<Row extends Record<string, unknown>>(
  transaction: Transaction,
  query: SQL,
  batchSize: number,
): AsyncGenerator<Row[]> {
  const cursor = sql.identifier(`cursor_${++cursorCount}`);
  await transaction.execute(sql`declare ${cursor} no scroll cursor for ${query}`);
  const fetchStatement = sql`fetch ${sql.raw(String(batchSize))} from ${cursor}`;
  let { rows } = await transaction.execute<Row>(fetchStatement);
  while (rows.length === batchSize) {
    const nextBatch = startStatement<Row>(transaction, fetchStatement);
    yield rows;
    ({ rows } = await nextBatch);
  }
  yield rows;
}
