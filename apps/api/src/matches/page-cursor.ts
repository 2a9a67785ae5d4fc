import { sql, type SQL } from "drizzle-orm";
import type { MatchRow } from "../db/schema";
import { createRefusalError } from "../errors";

// The played time in milliseconds, the seq and the revision, with digit counts that fit their columns.
const CURSOR_PATTERN = /^(-?\d{1,13})_(\d{1,9})_(\d{1,9})$/;

export function encodePageCursor({ playedAt, seq, revision }: MatchRow): string {
  return `${playedAt.getTime()}_${seq}_${revision}`;
}

/** Returns a row value to compare with `(played_at, seq, revision)`. */
export function decodePageCursor(cursor: string): SQL {
  const [, time, seq, revision] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (time === undefined) {
    throw createRefusalError({
      code: "invalid_input",
      field: "cursor",
      message: "This page could not be loaded",
      detail: "Query parameter cursor is not a nextCursor value of this list",
    });
  }
  return sql`(${new Date(Number(time)).toISOString()}::timestamptz, ${seq}::integer, ${revision}::integer)`;
}
