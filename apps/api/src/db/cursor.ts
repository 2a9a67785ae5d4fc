import { sql, type SQL } from "drizzle-orm";
import type { Transaction } from "./database";

let cursorCount = 0;

/**
 * Reads `query` through a server-side cursor, so that memory stays flat and the query is planned
 * once. Column names and types are PostgreSQL's: instants arrive as text.
 */
export async function* readInBatches<Row extends Record<string, unknown>>(
  transaction: Transaction,
  query: SQL,
  batchSize: number,
): AsyncGenerator<Row[]> {
  const cursor = sql.identifier(`cursor_${++cursorCount}`);
  await transaction.execute(sql`declare ${cursor} no scroll cursor for ${query}`);
  const fetchStatement = sql`fetch ${sql.raw(String(batchSize))} from ${cursor}`;
  let rows: Row[];
  do {
    ({ rows } = await transaction.execute<Row>(fetchStatement));
    if (rows.length > 0) yield rows;
  } while (rows.length === batchSize);
}
