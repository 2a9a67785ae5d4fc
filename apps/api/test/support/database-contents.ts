import pg from "pg";
import { pool } from "./server";

/** Every row of every table as JSON text, by table name. */
async function dumpTables(): Promise<Record<string, string[]>> {
  const { rows: tables } = await pool.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await pool.query<{ json: string }>(
      `select to_jsonb(record)::text as json from ${pg.escapeIdentifier(name)} as record order by 1`,
    );
    dump[name] = rows.map(({ json }) => json);
  }
  return dump;
}

/** Like `dumpTables`, without the request counters that every call changes. */
export async function dumpDomainTables(): Promise<Record<string, string[]>> {
  const { rate_limits, ...dump } = await dumpTables();
  return dump;
}

/** Searches without regard to case. */
export async function findTablesContaining(text: string): Promise<string[]> {
  return Object.entries(await dumpTables())
    .filter(([, rows]) => rows.join().toLowerCase().includes(text.toLowerCase()))
    .map(([name]) => name)
    .sort();
}
