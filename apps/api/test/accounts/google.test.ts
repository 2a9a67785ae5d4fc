import { randomUUID } from "node:crypto";
import express from "express";
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT, type JWTPayload } from "jose";
import { afterAll, describe, expect, it } from "vitest";
import { createGoogleVerifier } from "../../src/auth/google-verifier";
import { startServer, stopServer } from "../../src/http/server";
import { createLogger } from "../../src/logger";
import { expectError } from "../support/assertions";
import { Client } from "../support/client";
import { createAccount, createEmail, PASSWORD } from "../support/factories";
import { requestResetCode } from "../support/reset-codes";
import { anonymous, getServerUrl, startExtraServer } from "../support/server";
import type { Session } from "../support/types";

const CLIENT_ID = "laurel-ios";
const keys = await generateKeyPair("RS256");
const keySet = { keys: [{ ...(await exportJWK(keys.publicKey)), kid: "key-1", alg: "RS256" }] };
const keySetServer = await startServer(
  express().get("/certs", (_request, response) => response.json(keySet)),
  "127.0.0.1",
  0,
);
afterAll(() => stopServer(keySetServer));

function createClaims(overrides: JWTPayload = {}): JWTPayload {
  return {
    iss: "https://accounts.google.com",
    aud: CLIENT_ID,
    sub: randomUUID(),
    exp: Math.floor(Date.now() / 1000) + 3600,
    email: createEmail(),
    email_verified: true,
    name: "Ada Lovelace",
    ...overrides,
  };
}

function createIdToken(overrides?: JWTPayload, privateKey = keys.privateKey): Promise<string> {
  return new SignJWT(createClaims(overrides))
    .setProtectedHeader({ alg: "RS256", kid: "key-1" })
    .sign(privateKey);
}

async function signInWithGoogle(
  idToken: string,
  password?: string,
  keySetPath = "/certs",
): Promise<Session> {
  const googleVerifier = createGoogleVerifier(
    ["laurel-web", CLIENT_ID],
    getServerUrl(keySetServer) + keySetPath,
  );
  const client = new Client(
    await startExtraServer({ googleVerifier, logger: createLogger("silent") }),
  );
  return client.sendRequest("post", "/v1/auth/google", { idToken, password });
}

describe("a valid token", () => {
  it.each(["https://accounts.google.com", "accounts.google.com"])(
    "from issuer %s creates an account and a session",
    async (iss) => {
      const email = createEmail();

      const { token } = await signInWithGoogle(
        await createIdToken({ iss, email: email.toUpperCase() }),
      );

      expect(await new Client(anonymous.serverUrl, token).getMe()).toMatchObject({
        email,
        displayName: "Ada Lovelace",
      });
    },
  );

  it("finds the same account after its Google address changes", async () => {
    const sub = randomUUID();
    const { user } = await signInWithGoogle(await createIdToken({ sub }));

    expect(await signInWithGoogle(await createIdToken({ sub }))).toMatchObject({ user });
  });

  it.each([
    { name: undefined, email: "ada@example.com", displayName: "ada" },
    { name: "n".repeat(50), email: "long@example.com", displayName: "n".repeat(40) },
  ])("gives $email the display name $displayName", async ({ name, email, displayName }) => {
    expect(await signInWithGoogle(await createIdToken({ name, email }))).toMatchObject({
      user: { displayName },
    });
  });

  it("creates an account that refuses a password sign-in", async () => {
    const { user } = await signInWithGoogle(await createIdToken());

    await expectError(anonymous.signIn(user.email, ""), 401, "invalid_credentials");
  });
});

describe("a token is refused", () => {
  it.each([
    ["from another issuer", { iss: "https://accounts.example.com" }],
    ["for another audience", { aud: "another-app" }],
    ["after its expiry", { exp: 1 }],
    ["without an expiry", { exp: undefined }],
    ["with an unverified address", { email_verified: false }],
    ["without email_verified", { email_verified: undefined }],
  ])("%s", async (_name, claims) => {
    await expectError(signInWithGoogle(await createIdToken(claims)), 401, "invalid_google_token");
  });

  it("with another key's signature", async () => {
    const { privateKey } = await generateKeyPair("RS256");

    await expectError(
      signInWithGoogle(await createIdToken({}, privateKey)),
      401,
      "invalid_google_token",
    );
  });

  it.each([
    ["without a signature", new UnsecuredJWT(createClaims()).encode()],
    ["in the development server's format", "dev-google:ada@example.com:Ada"],
    ["when it is empty", ""],
  ])("%s", async (_name, idToken) => {
    await expectError(signInWithGoogle(idToken), 401, "invalid_google_token");
  });
});

describe("linking to an account whose address was never proven", () => {
  it("asks for the password", async () => {
    const { email } = await createAccount();

    await expectError(signInWithGoogle(await createIdToken({ email })), 422, "password_required");
  });

  it("refuses a wrong password", async () => {
    const { email } = await createAccount();

    await expectError(
      signInWithGoogle(await createIdToken({ email }), "wrong password"),
      401,
      "invalid_credentials",
    );
  });

  it("needs the password only once", async () => {
    const { id, email } = await createAccount();
    const idToken = await createIdToken({ email });
    await signInWithGoogle(idToken, PASSWORD);

    expect(await signInWithGoogle(idToken)).toMatchObject({ user: { id } });
  });

  it("needs no password after a reset code has proven the address", async () => {
    const { id, email } = await createAccount();
    await anonymous.confirmPasswordReset(email, await requestResetCode(email), "a new password");

    expect(await signInWithGoogle(await createIdToken({ email }))).toMatchObject({ user: { id } });
  });
});

it("answers 500, not 401, when the key set is unavailable", async () => {
  await expectError(
    signInWithGoogle(await createIdToken(), undefined, "/missing"),
    500,
    "internal_error",
  );
});

it("refuses every token when Google sign-in is not configured", async () => {
  const request = anonymous.sendRequest("post", "/v1/auth/google", {
    idToken: await createIdToken(),
  });

  await expectError(request, 422, "google_not_configured");
});
