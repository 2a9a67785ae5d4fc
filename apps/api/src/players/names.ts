import { DELETED_PLAYER_NAME, getNameKey, LIMITS } from "@laurel/core";
import { and, eq, ne } from "drizzle-orm";
import type { Transaction } from "../db/database";
import { players } from "../db/schema";
import { createRefusalError } from "../errors";

/** The columns for a name. Any number of players may be called "Deleted player". */
export function getNameColumns(name: string): { name: string; nameKey: string | null } {
  return { name, nameKey: name === DELETED_PLAYER_NAME ? null : getNameKey(name) };
}

export async function requireAvailableName(
  transaction: Transaction,
  competitionId: string,
  name: string,
  renamedPlayerId?: string,
): Promise<void> {
  const holder = await findNameHolder(transaction, competitionId, name, renamedPlayerId);
  if (!holder) return;
  throw createRefusalError({
    code: "name_taken",
    field: "name",
    message: holder.active
      ? `${holder.name} is already a player`
      : `${holder.name} is a deactivated player. Reactivate them instead.`,
    detail: `name ${JSON.stringify(name)} is taken by player ${holder.id}`,
  });
}

/** Returns `name`, or if that is taken, `name` with the lowest free numeric suffix. */
export async function findAvailableName(
  transaction: Transaction,
  competitionId: string,
  name: string,
  renamedPlayerId?: string,
): Promise<string> {
  let candidate = name;
  let suffixNumber = 1;
  while (await findNameHolder(transaction, competitionId, candidate, renamedPlayerId)) {
    suffixNumber++;
    const suffix = ` ${suffixNumber}`;
    candidate = truncateName(name, LIMITS.playerNameLength - suffix.length) + suffix;
  }
  return candidate;
}

/** Cuts between code points, so that no half of a surrogate pair remains. */
export function truncateName(name: string, maxLength: number): string {
  return name
    .slice(0, maxLength)
    .replace(/\p{Cs}$/u, "")
    .trimEnd();
}

async function findNameHolder(
  transaction: Transaction,
  competitionId: string,
  name: string,
  ignoredPlayerId?: string,
): Promise<{ id: string; name: string; active: boolean } | undefined> {
  const { nameKey } = getNameColumns(name);
  if (nameKey === null) return undefined;

  const [holder] = await transaction
    .select({ id: players.id, name: players.name, active: players.active })
    .from(players)
    .where(
      and(
        eq(players.competitionId, competitionId),
        eq(players.nameKey, nameKey),
        ignoredPlayerId ? ne(players.id, ignoredPlayerId) : undefined,
      ),
    );
  return holder;
}
