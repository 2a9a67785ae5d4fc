import { canManagePlayer } from "@laurel/core";
import { eq } from "drizzle-orm";
import { requireUnarchived, withMembershipLock, type Membership } from "../competitions/membership";
import type { Database, Transaction } from "../db/database";
import { players } from "../db/schema";
import { createForbiddenError, createRefusalError } from "../errors";
import { getNameColumns, requireAvailableName } from "./names";
import { getPlayer, insertPlayer, type Player } from "./roster";

type PlayerChanges = { name?: string; role?: "admin" | "member"; active?: boolean };

export function addPlayer(
  database: Database,
  membership: Membership,
  name: string,
): Promise<Player> {
  return withMembershipLock(database, membership, async (transaction, { competition }) => {
    requireUnarchived(competition);
    await requireAvailableName(transaction, competition.id, name);
    return { ...(await insertPlayer(transaction, competition, { name })), username: null };
  });
}

export function updatePlayer(
  database: Database,
  membership: Membership,
  playerId: string,
  changes: PlayerChanges,
): Promise<Player> {
  return withMembershipLock(database, membership, async (transaction, current) => {
    const player = await getManagedPlayer(transaction, current, playerId);
    const { name = player.name, role = player.role, active = player.active } = changes;
    await requireAvailableName(transaction, player.competitionId, name, player.id);
    if (role !== player.role) requireNonOwner(player);
    if (role === "admin" && !player.userId) {
      throw createRefusalError({
        code: "player_not_linked",
        field: "role",
        message: "Only a player with an account can be an admin",
        detail: `role cannot be admin, because player ${player.id} has no userId`,
      });
    }

    await transaction
      .update(players)
      .set({ ...getNameColumns(name), role, active })
      .where(eq(players.id, player.id));
    return { ...player, name, role, active };
  });
}

export function removePlayer(
  database: Database,
  membership: Membership,
  playerId: string,
): Promise<Player> {
  return withMembershipLock(database, membership, async (transaction, current) => {
    await unlinkPlayer(transaction, await getManagedPlayer(transaction, current, playerId));
    return getPlayer(transaction, current.competitionId, playerId);
  });
}

/** Works in an archived competition too: nobody is kept in one. */
export function leaveCompetition(database: Database, membership: Membership): Promise<void> {
  return withMembershipLock(
    database,
    membership,
    async (transaction, { competitionId, player }) => {
      await unlinkPlayer(transaction, await getPlayer(transaction, competitionId, player.id));
    },
  );
}

async function getManagedPlayer(
  transaction: Transaction,
  { competition, player: actor }: Membership,
  playerId: string,
): Promise<Player> {
  const player = await getPlayer(transaction, competition.id, playerId);
  if (!canManagePlayer(actor, player)) {
    throw createForbiddenError(
      "Only the owner can manage admins",
      `Role ${actor.role} cannot manage player ${player.id} with role ${player.role}`,
    );
  }
  requireUnarchived(competition);
  return player;
}

async function unlinkPlayer(transaction: Transaction, player: Player): Promise<void> {
  requireNonOwner(player);
  await transaction
    .update(players)
    .set({
      userId: null,
      formerUserId: player.userId ?? player.formerUserId,
      role: "member",
      active: false,
    })
    .where(eq(players.id, player.id));
}

function requireNonOwner(player: Player): void {
  if (player.role !== "owner") return;
  throw createRefusalError({
    code: "ownership_transfer_required",
    message: "Transfer ownership to someone else first",
    detail: `Player ${player.id} is the owner, and a competition always has one`,
  });
}
