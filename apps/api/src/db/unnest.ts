import { sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn } from "drizzle-orm/pg-core";

/** Ids, enum labels, instants as text and numbers: values that need no quoting in an array. */
type PlainValue = string | number | null;

export type UnnestedRows = {
  /** The comma-separated column names. */
  columnNames: SQL;
  /** A set-returning call that yields the rows. */
  source: SQL;
};

/**
 * Passes many rows as one array parameter per column, which is several times as fast to build and
 * to parse as a VALUES list. Never use it for users' text: the values are not escaped.
 */
export function unnestRows<Key extends string>(
  table: Record<NoInfer<Key>, PgColumn>,
  keys: readonly Key[],
  rows: readonly Record<NoInfer<Key>, PlainValue>[],
): UnnestedRows {
  const arrays = keys.map((key) => {
    const arrayLiteral = `{${rows.map((row) => row[key] ?? "null").join(",")}}`;
    return sql`${arrayLiteral}::${sql.raw(table[key].getSQLType())}[]`;
  });
  const names = keys.map((key) => sql.identifier(toSnakeCase(key)));
  return {
    columnNames: sql.join(names, sql`, `),
    source: sql`unnest(${sql.join(arrays, sql`, `)})`,
  };
}
