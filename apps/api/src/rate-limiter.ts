import { getTableName } from "drizzle-orm";
import type { Pool } from "pg";
import { RateLimiterPostgres, type RateLimiterAbstract } from "rate-limiter-flexible";
import { rateLimits } from "./db/schema";
import { ApiError } from "./errors";
import { getSha256 } from "./hash";

/** The per-address limits leave room for a whole club behind one IP address. */
export const DEFAULT_RATE_LIMITS = {
  requestsPerAccount: { points: 600, duration: 60 },
  signInsPerAddress: { points: 600, duration: 15 * 60 },
  passwordAttemptsPerEmail: { points: 20, duration: 15 * 60 },
  signUpsPerAddress: { points: 300, duration: 60 * 60 },
  resetsPerAddress: { points: 100, duration: 60 * 60 },
  resetsPerEmail: { points: 5, duration: 60 * 60 },
  invitationsPerAccount: { points: 300, duration: 60 * 60 },
};

/** Each rule allows `points` calls in `duration` seconds. */
export type RateLimits = typeof DEFAULT_RATE_LIMITS;
export type RateLimitRule = keyof RateLimits;
type StoreOptions = RateLimits[RateLimitRule] & { keyPrefix: string };

export type RateLimiter = {
  /** Counts a call by `subject`, and throws a 429 past `limit`, which defaults to the rule's. */
  enforceLimit(rule: RateLimitRule, subject: string, limit?: number | null): Promise<void>;
  resetCount(rule: RateLimitRule, subject: string): Promise<void>;
};

export function createRateLimiter(
  createStore: (options: StoreOptions) => RateLimiterAbstract,
  limits: RateLimits,
): RateLimiter {
  const stores = new Map<RateLimitRule, RateLimiterAbstract>();

  function getStore(rule: RateLimitRule): RateLimiterAbstract {
    const store = stores.get(rule) ?? createStore({ ...limits[rule], keyPrefix: rule });
    stores.set(rule, store);
    return store;
  }

  // Subjects are hashed because some of them are e-mail addresses.
  return {
    async enforceLimit(rule, subject, limit) {
      // Unlike consume, penalty only counts, which lets each account have its own limit.
      const { consumedPoints, msBeforeNext } = await getStore(rule).penalty(getSha256(subject));
      const allowedPoints = limit ?? limits[rule].points;
      if (consumedPoints > allowedPoints) {
        throw createRateLimitError(rule, allowedPoints, msBeforeNext);
      }
    },
    async resetCount(rule, subject) {
      await getStore(rule).delete(getSha256(subject));
    },
  };
}

export function createPostgresRateLimiter(pool: Pool, limits: RateLimits): RateLimiter {
  const storeOptions = {
    storeClient: pool,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
  };
  return createRateLimiter((rule) => new RateLimiterPostgres({ ...storeOptions, ...rule }), limits);
}

function createRateLimitError(rule: RateLimitRule, limit: number, retryAfterMs: number): ApiError {
  const seconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const waitText = seconds <= 60 ? "a minute" : `${Math.ceil(seconds / 60)} minutes`;
  const body = {
    code: "rate_limited",
    message: `Too many attempts. Try again in ${waitText}.`,
    detail: `Rate limit ${rule} of ${limit} exceeded; it resets in ${seconds} s`,
  };
  return new ApiError(429, body, { "Retry-After": String(seconds) });
}
