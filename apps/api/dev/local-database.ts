import { userInfo } from "node:os";
import pg from "pg";

/** DATABASE_URL, or the local default. Names the system's user, since pg only reads $USER. */
export function getDevDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgres://localhost:5432/laurel");
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await withMaintenanceClient(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceClient(databaseUrl, async (client, name) => {
    await client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
  });
}

async function withMaintenanceClient(
  databaseUrl: string,
  run: (client: pg.Client, databaseName: string) => Promise<void>,
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, "postgres"));
  await client.connect();
  try {
    await run(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}
