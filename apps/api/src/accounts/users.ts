import { randomInt } from "node:crypto";
import { suggestUsername } from "@laurel/core";
import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { getOnlyRow, getPostgresError, type Database } from "../db/database";
import { users, type UserRow } from "../db/schema";
import { createRefusalError, type ApiError } from "../errors";

type NewUser = Omit<typeof users.$inferInsert, "username" | "createdAt"> & { username?: string };

const MAX_USERNAME_ATTEMPTS = 9;

export async function findUserByEmail(
  database: Database,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}

/** Without a `username`, derives one from the display name and adds digits until it is free. */
export async function createUser(context: Context, newUser: NewUser): Promise<UserRow> {
  const baseUsername = newUser.username ?? suggestUsername(newUser.displayName);
  const attemptCount = newUser.username ? 1 : MAX_USERNAME_ATTEMPTS;
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const username = attempt === 0 ? baseUsername : `${baseUsername}${randomInt(2, 10 ** attempt)}`;
    const [user] = await context.database
      .insert(users)
      .values({ ...newUser, username, createdAt: context.getCurrentTime() })
      .onConflictDoNothing()
      .returning();
    if (user) return user;
    if (await findUserByEmail(context.database, newUser.email)) {
      throw createRefusalError({
        code: "email_taken",
        field: "email",
        message: "This e-mail already has an account. Sign in instead.",
        detail: `email ${JSON.stringify(newUser.email)} belongs to an existing account`,
      });
    }
  }
  throw createUsernameTakenError(baseUsername);
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  return getOnlyRow(
    await database.update(users).set(changes).where(eq(users.id, userId)).returning(),
  );
}

export async function updateProfile(
  database: Database,
  user: UserRow,
  {
    displayName = user.displayName,
    username = user.username,
  }: Partial<Pick<UserRow, "displayName" | "username">>,
): Promise<UserRow> {
  try {
    return await updateUser(database, user.id, { displayName, username });
  } catch (error) {
    throw getPostgresError(error).constraint === users.username.uniqueName
      ? createUsernameTakenError(username)
      : error;
  }
}

/** A `limit` of null restores the server's default. */
export async function setAccountRateLimit(
  database: Database,
  email: string,
  limit: number | null,
): Promise<void> {
  const user = await findUserByEmail(database, email.trim().toLowerCase());
  if (!user) throw new Error(`No account has the e-mail address ${JSON.stringify(email)}`);
  await updateUser(database, user.id, { rateLimitPerMinute: limit });
}

function createUsernameTakenError(username: string): ApiError {
  return createRefusalError({
    code: "username_taken",
    field: "username",
    message: "This username is taken",
    detail: `username ${JSON.stringify(username)} belongs to another account`,
  });
}
