import { randomBytes } from "node:crypto";
import { getDevDatabaseUrl, replaceDatabaseName } from "../../apps/api/dev/local-database";

/** Returns a URL with an unused database name. The development server creates the database. */
export function createDatabaseUrl(): string {
  return replaceDatabaseName(getDevDatabaseUrl(), `laurel_e2e_${randomBytes(4).toString("hex")}`);
}
