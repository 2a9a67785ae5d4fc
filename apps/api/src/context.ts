import type { Logger } from "pino";
import type { GoogleVerifier } from "./auth/google-verifier";
import type { Database } from "./db/database";
import type { Mailer } from "./mailer";
import type { RateLimiter } from "./rate-limiter";

/** Everything outside the process that the server depends on. An entry point builds it. */
export type Context = {
  database: Database;
  mailer: Mailer;
  /** Null when Google sign-in is not configured. */
  googleVerifier: GoogleVerifier | null;
  rateLimiter: RateLimiter;
  logger: Logger;
  getCurrentTime: () => Date;
};
