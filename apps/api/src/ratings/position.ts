import { sql, type SQL } from "drizzle-orm";

/** A point in a competition's replay order. `playedAt` is text that PostgreSQL can read. */
export type Position = { playedAt: string; seq: number };

export const HISTORY_START: Position = { playedAt: "-infinity", seq: 0 };
export const HISTORY_END: Position = { playedAt: "infinity", seq: 0 };

/** A `seq` after that of every match. */
export const MAX_SEQ = 2 ** 31 - 1;

export function getEarliestPosition(matches: readonly { playedAt: Date; seq: number }[]): Position {
  const earliest = matches.reduce((a, b) =>
    (+a.playedAt - +b.playedAt || a.seq - b.seq) <= 0 ? a : b,
  );
  return getPosition(earliest);
}

export function getPosition({ playedAt, seq }: { playedAt: Date; seq: number }): Position {
  return { playedAt: playedAt.toISOString(), seq };
}

/** A row value to compare with `(played_at, seq)`. */
export function toRowValue({ playedAt, seq }: Position): SQL {
  return sql`(${playedAt}::timestamptz, ${seq}::integer)`;
}
