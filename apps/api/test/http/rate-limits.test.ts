import { beforeEach, expect, it } from "vitest";
import type { AppOptions } from "../../src/app";
import {
  createPostgresRateLimiter,
  DEFAULT_RATE_LIMITS,
  type RateLimitRule,
} from "../../src/rate-limiter";
import { expectError } from "../support/assertions";
import { Client } from "../support/client";
import { createAccount, createCompetition, createEmail, PASSWORD } from "../support/factories";
import { pool, startExtraServer } from "../support/server";

beforeEach(async () => {
  await pool.query("delete from rate_limits");
});

/** A server on which `rule` allows one call an hour. */
function startLimitedServer(rule: RateLimitRule, options?: AppOptions): Promise<string> {
  const limits = { ...DEFAULT_RATE_LIMITS, [rule]: { points: 1, duration: 3600 } };
  return startExtraServer({ rateLimiter: createPostgresRateLimiter(pool, limits) }, options);
}

function expectRateLimit(request: Promise<unknown>): Promise<void> {
  return expectError(request, 429, "rate_limited");
}

async function getResetStatus(serverUrl: string, forwardedAddress: string): Promise<number> {
  const request = new Client(serverUrl).createRequest("post", "/v1/auth/password-reset");
  return (await request.set("X-Forwarded-For", forwardedAddress).send({ email: createEmail() }))
    .status;
}

it("answers past an account's limit with 429 and Retry-After", async () => {
  const account = await createAccount();
  const client = new Client(await startLimitedServer("requestsPerAccount"), account.client.token);
  await client.getMe();

  const response = await client.createRequest("get", "/v1/me");

  expect(response.status).toBe(429);
  expect(response.get("Retry-After")).toMatch(/^[1-9]\d*$/);
});

it("counts each account separately", async () => {
  const serverUrl = await startLimitedServer("requestsPerAccount");
  const [first, second] = [await createAccount(), await createAccount()];
  await new Client(serverUrl, first.client.token).getMe();

  expect(await new Client(serverUrl, second.client.token).getMe()).toMatchObject({ id: second.id });
});

it("shares the counts between instances", async () => {
  const { token } = (await createAccount()).client;
  await new Client(await startLimitedServer("requestsPerAccount"), token).getMe();

  await expectRateLimit(new Client(await startLimitedServer("requestsPerAccount"), token).getMe());
});

it("allows calls again after the period", async () => {
  const account = await createAccount();
  const client = new Client(await startLimitedServer("requestsPerAccount"), account.client.token);
  await client.getMe();

  await pool.query("update rate_limits set expire = expire - 3600000");

  expect(await client.getMe()).toMatchObject({ id: account.id });
});

it("limits sign-ups per address", async () => {
  const client = new Client(await startLimitedServer("signUpsPerAddress"));
  await client.signUp({ email: createEmail(), password: PASSWORD, displayName: "Ada" });

  await expectRateLimit(
    client.signUp({ email: createEmail(), password: PASSWORD, displayName: "Ada" }),
  );
});

it("lets a club of 40 sign up behind one address by default", async () => {
  const client = new Client(
    await startExtraServer({ rateLimiter: createPostgresRateLimiter(pool, DEFAULT_RATE_LIMITS) }),
  );

  const sessions = await Promise.all(
    Array.from({ length: 40 }, () =>
      client.signUp({ email: createEmail(), password: PASSWORD, displayName: "Ada" }),
    ),
  );

  expect(new Set(sessions.map(({ user }) => user.username)).size).toBe(40);
});

it("limits sign-ins per address", async () => {
  const client = new Client(await startLimitedServer("signInsPerAddress"));
  await client.signIn((await createAccount()).email, PASSWORD);

  await expectRateLimit(client.signIn((await createAccount()).email, PASSWORD));
});

it("refuses even the right password after too many wrong ones", async () => {
  const client = new Client(await startLimitedServer("passwordAttemptsPerEmail"));
  const { email } = await createAccount();
  await expectError(client.signIn(email, "wrong password"), 401, "invalid_credentials");

  await expectRateLimit(client.signIn(email.toUpperCase(), PASSWORD));
});

it("does not count successful sign-ins as password attempts", async () => {
  const client = new Client(await startLimitedServer("passwordAttemptsPerEmail"));
  const { email } = await createAccount();
  await client.signIn(email, PASSWORD);

  expect(await client.signIn(email, PASSWORD)).toMatchObject({ user: { email } });
});

it("limits resets per e-mail address, also for an unknown one", async () => {
  const client = new Client(await startLimitedServer("resetsPerEmail"));
  const email = createEmail();
  await client.requestPasswordReset(email);

  await expectRateLimit(client.requestPasswordReset(email));
});

it("limits invitation look-ups that find nobody", async () => {
  const owner = (await createCompetition()).connectTo(
    await startLimitedServer("invitationsPerAccount"),
  );
  await expectError(owner.inviteUser(createEmail()), 422, "user_not_found");

  await expectRateLimit(owner.inviteUser(createEmail()));
});

it.each([
  { trustedProxyCount: 0, expectedStatus: 429 },
  { trustedProxyCount: 1, expectedStatus: 204 },
])(
  "answers $expectedStatus to a second forwarded address with $trustedProxyCount trusted proxies",
  async ({ trustedProxyCount, expectedStatus }) => {
    const serverUrl = await startLimitedServer("resetsPerAddress", { trustedProxyCount });
    await getResetStatus(serverUrl, "192.0.2.1");

    expect(await getResetStatus(serverUrl, "192.0.2.2")).toBe(expectedStatus);
  },
);
