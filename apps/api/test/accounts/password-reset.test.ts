import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "../../src/durations";
import { createLogger } from "../../src/logger";
import { createSmtpMailer } from "../../src/mailer";
import { expectError, expectFieldError } from "../support/assertions";
import { Client } from "../support/client";
import { findTablesContaining } from "../support/database-contents";
import { createAccount, createEmail, PASSWORD } from "../support/factories";
import { extractResetCode, requestResetCode } from "../support/reset-codes";
import { advanceClock, anonymous, context, inbox, startExtraServer } from "../support/server";
import { startSmtpServer } from "../support/smtp-server";
import { waitUntil } from "../support/wait";

const NEW_PASSWORD = "a new password";
const SENDER = "laurel@example.com";

function getWrongCode(code: string): string {
  return code === "00000000" ? "11111111" : "00000000";
}

function expectInvalidCode(email: string, code: string): Promise<void> {
  return expectFieldError(
    anonymous.confirmPasswordReset(email, code, NEW_PASSWORD),
    "code",
    "invalid_reset_code",
  );
}

async function expectValidCode(email: string, code: string): Promise<void> {
  expect(await anonymous.confirmPasswordReset(email, code, NEW_PASSWORD)).toMatchObject({
    user: { email },
  });
}

describe("over SMTP", () => {
  it("mails a code that works", async () => {
    const { url, mails } = await startSmtpServer();
    const client = new Client(await startExtraServer({ mailer: createSmtpMailer(url, SENDER) }));
    const { email } = await createAccount();

    await client.requestPasswordReset(email);

    const mail = await waitUntil(() => mails[0]);
    expect(mail.recipients).toEqual([email]);
    expect(mail.source).toContain(`From: ${SENDER}`);
    await expectValidCode(email, extractResetCode(mail.source));
  });

  // Only Linux routes 127.0.0.2 by default. The mailer treats it as a remote host.
  it.runIf(process.platform === "linux")(
    "sends nothing to a remote server that offers no TLS",
    async () => {
      const { url, mails } = await startSmtpServer("127.0.0.2");

      const sending = createSmtpMailer(url, SENDER).sendMail({
        to: createEmail(),
        subject: "Code",
        text: "12345678",
      });

      await expect(sending).rejects.toMatchObject({ code: "ETLS" });
      expect(mails).toEqual([]);
    },
  );
});

describe("a request", () => {
  it("for an unknown address succeeds and sends nothing", async () => {
    const email = createEmail();

    await anonymous.createRequest("post", "/v1/auth/password-reset").send({ email }).expect(204);

    expect(inbox.mails.filter(({ to }) => to === email)).toEqual([]);
  });

  it("does not reveal the account through a failing mail server", async () => {
    const mailer = { sendMail: () => Promise.reject(new Error("Connection refused")) };
    const client = new Client(await startExtraServer({ mailer, logger: createLogger("silent") }));
    const { email } = await createAccount();

    const { status } = await client
      .createRequest("post", "/v1/auth/password-reset")
      .send({ email });

    expect(status).toBe(204);
  });

  it("replaces the previous code", async () => {
    const { email } = await createAccount();
    const previousCode = await requestResetCode(email);

    await requestResetCode(email);

    await expectInvalidCode(email, previousCode);
  });
});

describe("a code", () => {
  it("is not stored in plain text", async () => {
    const code = await requestResetCode((await createAccount()).email);

    expect(await findTablesContaining(code)).toEqual([]);
  });

  it("works once", async () => {
    const { email } = await createAccount();
    const code = await requestResetCode(email);

    await expectValidCode(email, code);

    await expectInvalidCode(email, code);
  });

  it("works for one of two simultaneous requests", async () => {
    const { email } = await createAccount();
    const code = await requestResetCode(email);

    const results = await Promise.allSettled(
      [1, 2].map(() => anonymous.confirmPasswordReset(email, code, NEW_PASSWORD)),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  it("works until just before 15 minutes", async () => {
    const { email } = await createAccount();
    const code = await requestResetCode(email);

    advanceClock(15 * MINUTE_MS - 1);

    await expectValidCode(email, code);
  });

  it("expires after 15 minutes", async () => {
    const { email } = await createAccount();
    const code = await requestResetCode(email);

    advanceClock(15 * MINUTE_MS);

    await expectInvalidCode(email, code);
  });

  it("works on the fifth attempt", async () => {
    const { email } = await createAccount();
    const code = await requestResetCode(email);

    await Promise.all([1, 2, 3, 4].map(() => expectInvalidCode(email, getWrongCode(code))));

    await expectValidCode(email, code);
  });

  it("is invalidated by five wrong attempts, also simultaneous ones", async () => {
    const { email } = await createAccount();
    const code = await requestResetCode(email);

    await Promise.all([1, 2, 3, 4, 5].map(() => expectInvalidCode(email, getWrongCode(code))));

    await expectInvalidCode(email, code);
  });

  it("does not work for another account", async () => {
    const code = await requestResetCode((await createAccount()).email);

    await expectInvalidCode((await createAccount()).email, code);
  });
});

describe("a reset", () => {
  it("replaces the password", async () => {
    const { email } = await createAccount();

    await expectValidCode(email, await requestResetCode(email));

    await expectError(anonymous.signIn(email, PASSWORD), 401, "invalid_credentials");
    expect(await anonymous.signIn(email, NEW_PASSWORD)).toMatchObject({ user: { email } });
  });

  it("refuses a sign-in that checked the previous password just before it", async () => {
    const { email } = await createAccount();
    const code = await requestResetCode(email);
    // A sign-in calls resetCount between its password check and the start of its session.
    const rateLimiter = { ...context.rateLimiter, resetCount: () => expectValidCode(email, code) };
    const client = new Client(await startExtraServer({ rateLimiter }));

    await expectError(client.signIn(email, PASSWORD), 401, "invalid_credentials");
  });

  it("ends every other session", async () => {
    const { client, email } = await createAccount();

    const { token } = await anonymous.confirmPasswordReset(
      email,
      await requestResetCode(email),
      NEW_PASSWORD,
    );

    await expectError(client.getMe(), 401, "session_invalid");
    expect(await new Client(anonymous.serverUrl, token).getMe()).toMatchObject({ email });
  });
});
