import { DELETED_PLAYER_NAME } from "@laurel/core";
import { eq } from "drizzle-orm";
import { requireUnarchived } from "../competitions/membership";
import type { Transaction } from "../db/database";
import { players, type PlayerRow } from "../db/schema";
import { createRefusalError } from "../errors";
import { findAvailableName, getNameColumns } from "../players/names";
import { insertPlayer } from "../players/roster";
import type { Invitation } from "./queries";

/** Links the invitee to the invitation's player, or to a new one. Returns that player's id. */
export async function linkInvitee(
  transaction: Transaction,
  { competition, player, invitee, inviteeUserId: userId }: Invitation,
): Promise<string> {
  requireUnarchived(competition);
  if (!player) {
    const name = await findAvailableName(transaction, competition.id, invitee.displayName);
    return (await insertPlayer(transaction, competition, { name, userId })).id;
  }
  if (player.userId) {
    throw createRefusalError({
      code: "player_already_linked",
      message: `Someone else has joined as ${player.name}. Decline this invitation and ask for a new one.`,
      detail: `Player ${player.id} was linked to another user after the invitation was sent`,
    });
  }

  // Linking clears formerUserId, after which account deletion could not remove that user's name.
  const name =
    hasFormerUser(player) && player.formerUserId !== userId
      ? await findAvailableName(transaction, competition.id, invitee.displayName, player.id)
      : player.name;
  // Unlinking deactivated a former user's player. Any other deactivation was an admin's choice.
  const active = player.active || hasFormerUser(player);
  await transaction
    .update(players)
    .set({ ...getNameColumns(name), userId, formerUserId: null, active })
    .where(eq(players.id, player.id));
  return player.id;
}

function hasFormerUser({ formerUserId, name }: PlayerRow): boolean {
  return formerUserId !== null || name === DELETED_PLAYER_NAME;
}
