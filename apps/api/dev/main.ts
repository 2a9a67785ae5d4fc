import { createApp } from "../src/app";
import { startCleanupJob } from "../src/cleanup-job";
import type { Context } from "../src/context";
import { connectDatabase } from "../src/db/connection";
import { migrateDatabase } from "../src/db/migrate";
import { users } from "../src/db/schema";
import { startServer } from "../src/http/server";
import { createLogger } from "../src/logger";
import { createPostgresRateLimiter } from "../src/rate-limiter";
import { DEMO_LOGINS, DEMO_PASSWORD } from "./demo-data";
import { seedDemoData } from "./demo-seed";
import { createDatabaseIfMissing, getDevDatabaseUrl } from "./local-database";
import { createDevHost, createInbox, DEV_RATE_LIMITS, devGoogleVerifier } from "./stand-ins";

const databaseUrl = getDevDatabaseUrl();
const port = Number(process.env.PORT ?? 3000);
// Every interface by default, so that a phone on the same network can connect.
const host = process.env.HOST ?? "0.0.0.0";

try {
  await createDatabaseIfMissing(databaseUrl);
} catch (error) {
  const address = new URL(databaseUrl).host;
  console.error(
    `Cannot use PostgreSQL at ${address} (${String(error)}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/laurel`,
  );
  process.exit(1);
}

const logger = createLogger("warn");
const { database, pool } = connectDatabase(databaseUrl, logger);
const inbox = createInbox(console.log);
const context: Context = {
  database,
  logger,
  mailer: inbox,
  googleVerifier: devGoogleVerifier,
  rateLimiter: createPostgresRateLimiter(pool, DEV_RATE_LIMITS),
  getCurrentTime: () => new Date(),
};

await migrateDatabase(pool);
if ((await database.$count(users)) === 0) await seedDemoData(context);
await startServer(createDevHost(inbox).use(createApp(context)), host, port);
startCleanupJob(context);

console.log(`API: http://localhost:${port}`);
console.log(`Test logins (password ${DEMO_PASSWORD}): ${DEMO_LOGINS.join(", ")}`);
