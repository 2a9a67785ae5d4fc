import { eq } from "drizzle-orm";
import { createUser, findUserByEmail } from "../accounts/users";
import type { Context } from "../context";
import { users, type UserRow } from "../db/schema";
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
  const { id, passwordHash } = await verifyCredentials(context, credentials);
  // A reset may replace the password during the slow check, and must end this session too.
  return context.database.transaction(async (transaction) => {
    const [user] = await transaction.select().from(users).where(eq(users.id, id)).for("share");
    if (user?.passwordHash !== passwordHash) throw createInvalidCredentialsError();
    return startSession({ ...context, database: transaction }, user);
  });
}

export async function verifyCredentials(
  context: Context,
  { email, password }: Credentials,
): Promise<UserRow> {
  await context.rateLimiter.enforceLimit("passwordAttemptsPerEmail", email);
  const user = await findUserByEmail(context.database, email);
  const isPasswordCorrect = await verifySecret(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) throw createInvalidCredentialsError();
  await context.rateLimiter.resetCount("passwordAttemptsPerEmail", email);
  return user;
}

function createInvalidCredentialsError(): ApiError {
  const message = "The e-mail or password is wrong";
  return new ApiError(401, {
    code: "invalid_credentials",
    message,
    detail: "email and password match no account",
    fieldErrors: { password: message },
  });
}
