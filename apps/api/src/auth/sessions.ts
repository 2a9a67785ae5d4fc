import { randomBytes } from "node:crypto";
import { and, eq, gt } from "drizzle-orm";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { sessions, users, type UserRow } from "../db/schema";
import { addMilliseconds, DAY_MS } from "../durations";
import { ApiError } from "../errors";
import { getSha256 } from "../hash";

export type Session = { token: string; user: UserRow };

const SESSION_DURATION_MS = 90 * DAY_MS;

export async function startSession(context: Context, user: UserRow): Promise<Session> {
  const token = randomBytes(32).toString("base64url");
  const expiresAt = addMilliseconds(context.getCurrentTime(), SESSION_DURATION_MS);
  await context.database
    .insert(sessions)
    .values({ tokenHash: getSha256(token), userId: user.id, expiresAt });
  return { token, user };
}

/** Use extends a session, so it expires only after 90 days without a request. */
export async function authenticateSession(context: Context, token: string): Promise<Session> {
  const now = context.getCurrentTime();
  const hasToken = eq(sessions.tokenHash, getSha256(token));
  const [session] = await context.database
    .select({ user: users, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(hasToken, gt(sessions.expiresAt, now)));
  if (!session) {
    throw new ApiError(401, {
      code: "session_invalid",
      message: "Your session has ended. Sign in again.",
      detail: "The Authorization header holds no bearer token of a current session",
    });
  }

  const expiresAt = addMilliseconds(now, SESSION_DURATION_MS);
  if (expiresAt > addMilliseconds(session.expiresAt, DAY_MS)) {
    await context.database.update(sessions).set({ expiresAt }).where(hasToken);
  }
  return { token, user: session.user };
}

export async function endSession(database: Database, { token }: Session): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, getSha256(token)));
}

export async function endAllSessions(database: Database, userId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.userId, userId));
}
