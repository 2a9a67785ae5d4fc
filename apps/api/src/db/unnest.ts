import { sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn } from "drizzle-orm/pg-core";

/** An id, an enum label, an instant as text, or a number. */
type PlainValue = string | number | null;

export type UnnestedRows = {
  /** The comma-separated column names. */
  columnNames: SQL;
  /** A subquery that yields the rows. It needs an alias. */
  source: SQL;
};

/**
 * Passes many rows as one array parameter per column, which is several times as fast to build and
 * to parse as a VALUES list. Not for users' text, whose control characters would be garbled.
 */
export function unnestRows<Key extends string>(
  table: Record<NoInfer<Key>, PgColumn>,
  keys: readonly Key[],
  rows: readonly Record<NoInfer<Key>, PlainValue>[],
): UnnestedRows {
  const columns = keys.map((key) => {
    // JSON and array literals differ only in their brackets, and this is the fastest serializer.
    const arrayLiteral = `{${JSON.stringify(rows.map((row) => row[key])).slice(1, -1)}}`;
    return sql`unnest(${arrayLiteral}::${sql.raw(table[key].getSQLType())}[])`;
  });
  const names = keys.map((key) => sql.identifier(toSnakeCase(key)));
  return {
    columnNames: sql.join(names, sql`, `),
    // In a select list, unnest streams its rows. In FROM, it would first copy them.
    source: sql`(select ${sql.join(columns, sql`, `)})`,
  };
}
