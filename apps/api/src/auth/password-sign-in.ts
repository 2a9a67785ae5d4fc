import { createUser, findUserByEmail } from "../accounts/users";
import type { Context } from "../context";
import type { UserRow } from "../db/schema";
import { ApiError } from "../errors";
import { hashSecret, verifySecret } from "./secrets";
import { startSession, type Session } from "./sessions";

type Credentials = { email: string; password: string };

export async function signUp(
  context: Context,
  { password, ...profile }: Credentials & { displayName: string; username?: string },
): Promise<Session> {
  const user = await createUser(context, { ...profile, passwordHash: await hashSecret(password) });
  return startSession(context, user);
}

export async function signIn(context: Context, credentials: Credentials): Promise<Session> {
  return startSession(context, await verifyCredentials(context, credentials));
}

export async function verifyCredentials(
  context: Context,
  { email, password }: Credentials,
): Promise<UserRow> {
  await context.rateLimiter.enforceLimit("passwordAttemptsPerEmail", email);
  const user = await findUserByEmail(context.database, email);
  const isPasswordCorrect = await verifySecret(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) {
    const message = "The e-mail or password is wrong";
    throw new ApiError(401, {
      code: "invalid_credentials",
      message,
      detail: "email and password match no account",
      fieldErrors: { password: message },
    });
  }
  await context.rateLimiter.resetCount("passwordAttemptsPerEmail", email);
  return user;
}
