import { randomInt } from "node:crypto";
import { LIMITS } from "@laurel/core";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { findUserByEmail, updateUser } from "../accounts/users";
import type { Context } from "../context";
import { passwordResetCodes as codes, users } from "../db/schema";
import { addMilliseconds, MINUTE_MS } from "../durations";
import { createRefusalError, type ApiError } from "../errors";
import type { Mail } from "../mailer";
import { hashSecret, verifySecret } from "./secrets";
import { endAllSessions, startSession, type Session } from "./sessions";

const MAX_ATTEMPTS = 5;

export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  await context.rateLimiter.enforceLimit("resetsPerEmail", email);
  const code = generateResetCode();
  // Hashed before the lookup, so that an unknown address takes as long.
  const codeHash = await hashSecret(code);
  const user = await findUserByEmail(context.database, email);
  if (!user) return;

  const expiresAt = addMilliseconds(context.getCurrentTime(), LIMITS.resetCodeMinutes * MINUTE_MS);
  const values = { userId: user.id, codeHash, expiresAt, attemptCount: 0 };
  await context.database
    .insert(codes)
    .values(values)
    .onConflictDoUpdate({ target: codes.userId, set: values });

  // Not awaited: the delay or failure of the mail server would reveal that the account exists.
  context.mailer.sendMail(createResetMail(email, code)).catch((error: unknown) => {
    context.logger.error({ err: error, userId: user.id }, "Sending the reset mail failed");
  });
}

export async function confirmPasswordReset(
  context: Context,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<Session> {
  // Counted before the check and in one statement, so that parallel guesses share the limit.
  const [stored] = await context.database
    .update(codes)
    .set({ attemptCount: sql`${codes.attemptCount} + 1` })
    .from(users)
    .where(
      and(
        eq(users.id, codes.userId),
        eq(users.email, email),
        gt(codes.expiresAt, context.getCurrentTime()),
        lt(codes.attemptCount, MAX_ATTEMPTS),
      ),
    )
    .returning({ userId: codes.userId, codeHash: codes.codeHash });
  const isCodeCorrect = await verifySecret(stored?.codeHash, code);
  if (!stored || !isCodeCorrect) throw createInvalidCodeError();

  const passwordHash = await hashSecret(password);
  const user = await context.database.transaction(async (transaction) => {
    const usedCodes = await transaction
      .delete(codes)
      .where(and(eq(codes.userId, stored.userId), eq(codes.codeHash, stored.codeHash)))
      .returning();
    if (usedCodes.length === 0) throw createInvalidCodeError();
    // The update comes first: it waits for a sign-in that is storing its session.
    const updatedUser = await updateUser(transaction, stored.userId, {
      passwordHash,
      emailVerified: true,
    });
    await endAllSessions(transaction, stored.userId);
    return updatedUser;
  });
  await context.rateLimiter.resetCount("passwordAttemptsPerEmail", email);
  return startSession(context, user);
}

function generateResetCode(): string {
  const digitCount = LIMITS.resetCodeLength;
  return String(randomInt(10 ** digitCount)).padStart(digitCount, "0");
}

function createResetMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: "Your Laurel reset code",
    text: [
      `Your code is ${code}`,
      `Enter it in Laurel within ${LIMITS.resetCodeMinutes} minutes to choose a new password.`,
      "If you did not ask for it, ignore this message. Your password stays as it is.",
    ].join("\n\n"),
  };
}

function createInvalidCodeError(): ApiError {
  return createRefusalError({
    code: "invalid_reset_code",
    field: "code",
    message: "This code is wrong or has expired",
    detail: `code is wrong, used, older than ${LIMITS.resetCodeMinutes} minutes, or past ${MAX_ATTEMPTS} attempts`,
  });
}
