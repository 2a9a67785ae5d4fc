import { LIMITS, normalizeName } from "@laurel/core";
import { eq } from "drizzle-orm";
import { createUser, findUserByEmail, updateUser } from "../accounts/users";
import type { Context } from "../context";
import { users, type UserRow } from "../db/schema";
import { createRefusalError } from "../errors";
import { truncateName } from "../players/names";
import type { GoogleIdentity } from "./google-verifier";
import { verifyCredentials } from "./password-sign-in";
import { startSession, type Session } from "./sessions";

export async function signInWithGoogle(
  context: Context,
  { idToken, password }: { idToken: string; password?: string },
): Promise<Session> {
  if (!context.googleVerifier) {
    throw createRefusalError({
      code: "google_not_configured",
      message: "Google sign-in is not available on this server",
      detail: "GOOGLE_CLIENT_IDS is not set",
    });
  }
  const identity = await context.googleVerifier.verifyIdToken(idToken);
  const [linkedUser] = await context.database
    .select()
    .from(users)
    .where(eq(users.googleSubject, identity.subject));
  return startSession(context, linkedUser ?? (await linkOrCreateUser(context, identity, password)));
}

async function linkOrCreateUser(
  context: Context,
  { subject, email, name }: GoogleIdentity,
  password: string | undefined,
): Promise<UserRow> {
  const googleLink = { googleSubject: subject, emailVerified: true };
  const user = await findUserByEmail(context.database, email);
  if (!user) {
    const fullName = normalizeName(name ?? "") || email.slice(0, email.indexOf("@"));
    return createUser(context, {
      email,
      displayName: truncateName(fullName, LIMITS.displayNameLength),
      ...googleLink,
    });
  }

  // Someone else may have registered an address that was never proven.
  if (!user.emailVerified) {
    if (password === undefined) {
      throw createRefusalError({
        code: "password_required",
        message:
          "This e-mail already has a Laurel account. Enter its password once to link Google.",
        detail: "password is required, because the account's e-mail address has not been verified",
      });
    }
    await verifyCredentials(context, { email, password });
  }
  return updateUser(context.database, user.id, googleLink);
}
