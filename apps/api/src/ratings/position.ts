import { sql, type SQL } from "drizzle-orm";

/** A point in a competition's replay order. `playedAt` is text that PostgreSQL can read. */
export type Position = { playedAt: string; seq: number };

type OrderedMatch = { playedAt: Date; seq: number };

export const HISTORY_START: Position = { playedAt: "-infinity", seq: 0 };
export const HISTORY_END: Position = { playedAt: "infinity", seq: 0 };

/** A `seq` after that of every match. */
export const MAX_SEQ = 2 ** 31 - 1;

export function getEarliestPosition(matches: readonly OrderedMatch[]): Position {
  return getPosition(
    matches.reduce((earliest, match) => (isBefore(match, earliest) ? match : earliest)),
  );
}

export function getPosition({ playedAt, seq }: OrderedMatch): Position {
  return { playedAt: playedAt.toISOString(), seq };
}

/** A row value to compare with `(played_at, seq)`. */
export function toRowValue({ playedAt, seq }: Position): SQL {
  return sql`(${playedAt}::timestamptz, ${seq}::integer)`;
}

function isBefore(match: OrderedMatch, other: OrderedMatch): boolean {
  const timeDifference = match.playedAt.getTime() - other.playedAt.getTime();
  return timeDifference === 0 ? match.seq < other.seq : timeDifference < 0;
}
