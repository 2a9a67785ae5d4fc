import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/durations";
import { runCleanup } from "../../src/cleanup-job";
import { expectError, expectFieldError } from "../support/assertions";
import { Client } from "../support/client";
import { findTablesContaining } from "../support/database-contents";
import { createAccount, createEmail, createUsername, PASSWORD } from "../support/factories";
import { advanceClock, anonymous, context, pool } from "../support/server";
import type { Session } from "../support/types";

function signUp(overrides: object = {}): Promise<Session> {
  return anonymous.signUp({
    email: createEmail(),
    password: PASSWORD,
    displayName: "Maya",
    ...overrides,
  });
}

describe("sign-up", () => {
  it("starts a session", async () => {
    const { token, user } = await signUp();

    expect(await new Client(anonymous.serverUrl, token).getMe()).toEqual(user);
  });

  it("returns only the public fields of the user", async () => {
    const { user } = await signUp();

    expect(Object.keys(user).sort()).toEqual([
      "createdAt",
      "deletionRequestedAt",
      "displayName",
      "email",
      "id",
      "username",
    ]);
  });

  it("hashes the password with argon2id", async () => {
    const { user } = await signUp();

    const { rows } = await pool.query<{ hash: string }>(
      "select password_hash as hash from users where id = $1",
      [user.id],
    );

    expect(rows[0]?.hash).toMatch(/^\$argon2id\$/);
  });

  it("stores neither the password nor the token", async () => {
    const { token } = await signUp();

    expect(await findTablesContaining(PASSWORD)).toEqual([]);
    expect(await findTablesContaining(token)).toEqual([]);
  });

  it("derives distinct usernames from one display name", async () => {
    const first = await signUp({ displayName: "Tomás Reyes" });
    const second = await signUp({ displayName: "Tomás Reyes" });

    expect(first.user.username).toBe("tomas");
    expect(second.user.username).toMatch(/^tomas\d+$/);
  });

  it("refuses a taken e-mail address in any case", async () => {
    const { email } = await createAccount();

    await expectFieldError(signUp({ email: ` ${email.toUpperCase()} ` }), "email", "email_taken");
  });

  it("refuses a taken username in any case", async () => {
    const { username } = await createAccount();

    await expectFieldError(
      signUp({ username: username.toUpperCase() }),
      "username",
      "username_taken",
    );
  });

  it("creates one account for two simultaneous requests", async () => {
    const email = createEmail();

    const results = await Promise.allSettled([signUp({ email }), signUp({ email })]);

    expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
      { reason: { body: { code: "email_taken" } } },
    ]);
  });

  it.each([
    ["email", "maya.example.com"],
    ["password", "1234567"],
    ["displayName", " "],
    ["displayName", "n".repeat(41)],
    ["username", "maya@example.com"],
  ])("refuses %s %j", async (field, value) => {
    await expectFieldError(signUp({ [field]: value }), field);
  });
});

describe("sign-in", () => {
  it("matches the e-mail address without regard to case or spaces", async () => {
    const { id, email } = await createAccount();

    expect(await anonymous.signIn(` ${email.toUpperCase()} `, PASSWORD)).toMatchObject({
      user: { id },
    });
  });

  it("matches a password in another Unicode normal form", async () => {
    const { user } = await signUp({ password: "caf\u00e9 au lait" });

    expect(await anonymous.signIn(user.email, "cafe\u0301 au lait")).toMatchObject({ user });
  });

  it("refuses a wrong password", async () => {
    const { email } = await createAccount();

    await expectError(anonymous.signIn(email, "wrong password"), 401, "invalid_credentials");
  });

  it("answers an unknown address like a wrong password", async () => {
    await expectError(anonymous.signIn(createEmail(), PASSWORD), 401, "invalid_credentials");
  });
});

describe("a session", () => {
  it("ends on sign-out", async () => {
    const { client } = await createAccount();

    await client.sendRequest("post", "/v1/auth/sign-out");

    await expectError(client.getMe(), 401, "session_invalid");
  });

  it("outlasts the sign-out of another session", async () => {
    const { client, email } = await createAccount();
    const { token } = await anonymous.signIn(email, PASSWORD);

    await new Client(anonymous.serverUrl, token).sendRequest("post", "/v1/auth/sign-out");

    expect(await client.getMe()).toMatchObject({ email });
  });

  it("expires after 90 days without use", async () => {
    const { client } = await createAccount();

    advanceClock(90 * DAY_MS);

    await expectError(client.getMe(), 401, "session_invalid");
  });

  it("is extended by use", async () => {
    const { client, email } = await createAccount();
    advanceClock(89 * DAY_MS);
    await client.getMe();

    advanceClock(89 * DAY_MS);

    expect(await client.getMe()).toMatchObject({ email });
  });

  it("is deleted by the cleanup job once it has expired", async () => {
    const { id } = await createAccount();
    advanceClock(91 * DAY_MS);

    await runCleanup(context);

    expect(await findTablesContaining(id)).toEqual(["users"]);
  });

  it("is not granted for an unknown token", async () => {
    await expectError(new Client(anonymous.serverUrl, "unknown").getMe(), 401, "session_invalid");
  });
});

describe("the profile", () => {
  it("takes a new display name and username", async () => {
    const { client } = await createAccount();
    const username = createUsername();

    await client.sendRequest("patch", "/v1/me", {
      displayName: "Ada",
      username: username.toUpperCase(),
    });

    expect(await client.getMe()).toMatchObject({ displayName: "Ada", username });
  });

  it("refuses another account's username", async () => {
    const [{ client }, { username }] = [await createAccount(), await createAccount()];

    await expectFieldError(
      client.sendRequest("patch", "/v1/me", { username }),
      "username",
      "username_taken",
    );
  });

  it("ignores fields that a user may not set", async () => {
    const { client, email } = await createAccount();

    await client.sendRequest("patch", "/v1/me", { email: createEmail() });

    expect(await client.getMe()).toMatchObject({ email });
  });
});
