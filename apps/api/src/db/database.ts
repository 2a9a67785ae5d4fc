import { DrizzleQueryError, sql, type Column, type SQL } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

type QueryResult<Row> = { rows: Row[] };

interface RowsResult extends PgQueryResultHKT {
  type: QueryResult<this["row"]>;
}

/** A connection pool or an open transaction. */
export type Database = PgDatabase<RowsResult>;

/** A parameter of this type must be an open transaction. */
export type Transaction = Database;

/** Runs several reads on one snapshot, so that none sees half of a concurrent replay. */
export function withSnapshot<Result>(
  database: Database,
  read: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(read, { isolationLevel: "repeatable read", accessMode: "read only" });
}

/** Like `inArray`, but with one parameter however many ids there are. */
export function isAnyOf(column: Column, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Returns the row of a statement that yields exactly one. */
export function getOnlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly one row, received ${rows.length}`);
  }
  return row;
}

export function getPostgresError(error: unknown): { code?: unknown; constraint?: unknown } {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return cause && "code" in cause ? cause : {};
}

/** Sends `statement` now. The caller may work on before awaiting it, and sees a failure only then. */
export function startStatement<Row extends Record<string, unknown>>(
  transaction: Transaction,
  statement: SQL,
): Promise<QueryResult<Row>> {
  const result = transaction.execute<Row>(statement).execute();
  // Without a handler, a rejection before the await would end the process.
  result.catch(() => undefined);
  return result;
}
