import { expect, it, onTestFinished } from "vitest";
import { createLogger } from "../../src/logger";
import { expectError } from "../support/assertions";
import { Client } from "../support/client";
import { createEmail, PASSWORD } from "../support/factories";
import { startServerProcess } from "../support/processes";
import { extractResetCode } from "../support/reset-codes";
import { pool, startExtraServer } from "../support/server";
import { startSmtpServer } from "../support/smtp-server";
import { waitUntil } from "../support/wait";

it("logs JSON lines without tokens, passwords or reset codes", async () => {
  const { url: smtpUrl, mails } = await startSmtpServer();
  const server = await startServerProcess({ SMTP_URL: smtpUrl, LOG_LEVEL: "debug" });
  const client = new Client(server.url);
  const email = createEmail();
  const { token } = await client.signUp({ email, password: PASSWORD, displayName: "Ada" });
  await new Client(server.url, token).getMe();
  await client
    .createRequest("post", "/v1/auth/sign-in")
    .type("json")
    .send(`{"password":"${PASSWORD}"`);
  await client.requestPasswordReset(email);
  const code = extractResetCode((await waitUntil(() => mails[0])).source);
  const session = await client.confirmPasswordReset(email, code, PASSWORD);

  server.child.kill("SIGTERM");
  await server.waitForExit();

  const entries = server
    .getOutput()
    .trim()
    .split("\n")
    .map((line): unknown => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ req: { method: "GET", path: "/v1/me" }, res: { statusCode: 200 } }),
  );
  for (const secret of [token, session.token, PASSWORD, code]) {
    expect(server.getOutput()).not.toContain(secret);
  }
});

it("logs a failed query's cause without its parameters or row", async () => {
  const lines: string[] = [];
  const logger = createLogger("info", { write: (line) => void lines.push(line) });
  const client = new Client(await startExtraServer({ logger }));
  await pool.query("alter table users add constraint refuse_rows check (false) not valid");
  onTestFinished(async () => {
    await pool.query("alter table users drop constraint refuse_rows");
  });
  const email = createEmail();

  await expectError(
    client.signUp({ email, password: PASSWORD, displayName: "Ada" }),
    500,
    "internal_error",
  );

  expect(lines.join()).toContain("refuse_rows");
  expect(lines.join()).not.toContain("argon2");
  expect(lines.join()).not.toContain(email);
});
