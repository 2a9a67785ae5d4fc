import { DELETED_PLAYER_NAME, LIMITS } from "@laurel/core";
import { and, eq, lte, or, type SQL } from "drizzle-orm";
import { endAllSessions } from "../auth/sessions";
import { deleteCompetitionRows } from "../competitions/deletion";
import type { Context } from "../context";
import type { Database, Transaction } from "../db/database";
import { competitions, players, users, type UserRow } from "../db/schema";
import { addMilliseconds, DAY_MS } from "../durations";
import { getNameColumns } from "../players/names";
import { acquireCompetitionLock } from "../ratings/lock";
import { updateUser } from "./users";

/** A repeated request keeps the first one's date. */
export function requestDeletion(context: Context, user: UserRow): Promise<void> {
  const deletionRequestedAt = user.deletionRequestedAt ?? context.getCurrentTime();
  return context.database.transaction(async (transaction) => {
    await updateUser(transaction, user.id, { deletionRequestedAt });
    await endAllSessions(transaction, user.id);
  });
}

export function cancelDeletion(database: Database, user: UserRow): Promise<UserRow> {
  return updateUser(database, user.id, { deletionRequestedAt: null });
}

/** An account that fails, as when one of its competitions is replaying, waits for the next run. */
export async function deleteDueAccounts({
  database,
  logger,
  getCurrentTime,
}: Context): Promise<void> {
  const cutoffTime = addMilliseconds(getCurrentTime(), -LIMITS.deletionGraceDays * DAY_MS);
  const isDue = lte(users.deletionRequestedAt, cutoffTime);
  for (const { id: userId } of await database.select({ id: users.id }).from(users).where(isDue)) {
    try {
      await database.transaction((transaction) => deleteAccount(transaction, userId, isDue));
    } catch (error) {
      logger.error({ err: error, userId }, "Account deletion failed");
    }
  }
}

async function deleteAccount(transaction: Transaction, userId: string, isDue: SQL): Promise<void> {
  // The row lock keeps out other instances' jobs, a cancellation, and new rows that name the user.
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isDue))
    .for("update", { skipLocked: true });
  if (!user) return;

  const isOwnPlayer = or(eq(players.userId, userId), eq(players.formerUserId, userId));
  const ownPlayers = await transaction
    .select({ competitionId: players.competitionId })
    .from(players)
    .where(isOwnPlayer)
    .orderBy(players.competitionId);
  for (const { competitionId } of ownPlayers) {
    await acquireCompetitionLock(transaction, competitionId);
  }

  const ownedCompetitions = await transaction
    .select({ id: competitions.id })
    .from(competitions)
    .where(eq(competitions.ownerId, userId));
  for (const { id } of ownedCompetitions) await deleteCompetitionRows(transaction, id);

  await transaction
    .update(players)
    .set({
      ...getNameColumns(DELETED_PLAYER_NAME),
      userId: null,
      formerUserId: null,
      role: "member",
      active: false,
    })
    .where(isOwnPlayer);
  // Sessions, invitations and reset codes cascade.
  await transaction.delete(users).where(eq(users.id, userId));
}
