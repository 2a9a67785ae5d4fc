import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { Pool } from "pg";

/** `migrationsDirectory` defaults to the one in apps/api, where npm runs the server's scripts. */
export async function migrateDatabase(pool: Pool, migrationsDirectory = "drizzle"): Promise<void> {
  await migrate(drizzle(pool), { migrationsFolder: migrationsDirectory });
}
