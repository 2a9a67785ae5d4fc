// The real routes on PGlite, for the app's tests. Prints its URL, and ends when stdin closes.
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { PGlite } from "@electric-sql/pglite";
import { drizzle } from "drizzle-orm/pglite";
import { migrate } from "drizzle-orm/pglite/migrator";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { createApp } from "../src/app";
import { startServer } from "../src/http/server";
import { createLogger } from "../src/logger";
import { createRateLimiter } from "../src/rate-limiter";
import { createFaultSwitch } from "./fault-switch";
import { createDevHost, createInbox, DEV_RATE_LIMITS, devGoogleVerifier } from "./stand-ins";

const database = drizzle(new PGlite(), { casing: "snake_case" });
await migrate(database, {
  migrationsFolder: fileURLToPath(new URL("../drizzle", import.meta.url)),
});

const inbox = createInbox();
const app = createApp({
  database,
  logger: createLogger("error", process.stderr),
  mailer: inbox,
  googleVerifier: devGoogleVerifier,
  rateLimiter: createRateLimiter((options) => new RateLimiterMemory(options), DEV_RATE_LIMITS),
  getCurrentTime: () => new Date(),
});

const server = await startServer(
  createDevHost(inbox).use(createFaultSwitch(), app),
  "127.0.0.1",
  0,
);
console.log(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
process.stdin.on("end", () => process.exit()).resume();
