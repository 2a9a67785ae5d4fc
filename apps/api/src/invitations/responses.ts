import { eq } from "drizzle-orm";
import { getMembership, requireUnarchived, withMembershipLock } from "../competitions/membership";
import type { Database, Transaction } from "../db/database";
import { invitations, players, type InvitationRow, type UserRow } from "../db/schema";
import { createNotFoundError, createRefusalError } from "../errors";
import { findAvailableName } from "../players/names";
import { insertPlayer } from "../players/roster";
import { withCompetitionLock } from "../ratings/lock";
import { getInvitation, type Invitation } from "./queries";

type FinalStatus = Exclude<InvitationRow["status"], "pending">;

const STATUS_MESSAGES: Record<FinalStatus, string> = {
  accepted: "This invitation has already been accepted",
  declined: "This invitation has been declined",
  revoked: "This invitation has been withdrawn",
};

export function acceptInvitation(
  database: Database,
  user: UserRow,
  invitationId: string,
): Promise<Invitation> {
  return answerInvitation(database, user, invitationId, "accepted");
}

export function declineInvitation(
  database: Database,
  user: UserRow,
  invitationId: string,
): Promise<Invitation> {
  return answerInvitation(database, user, invitationId, "declined");
}

export async function revokeInvitation(
  database: Database,
  user: UserRow,
  invitationId: string,
): Promise<Invitation> {
  const { competitionId } = await getInvitation(database, invitationId);
  const membership = await getMembership(database, {
    competitionId,
    userId: user.id,
    requiredRole: "admin",
  });
  return withMembershipLock(database, membership, (transaction) =>
    closeInvitation(transaction, invitationId, "revoked"),
  );
}

async function answerInvitation(
  database: Database,
  user: UserRow,
  invitationId: string,
  status: FinalStatus,
): Promise<Invitation> {
  const { competitionId, inviteeUserId } = await getInvitation(database, invitationId);
  if (inviteeUserId !== user.id) throw createNotFoundError("invitation", invitationId);
  return withCompetitionLock(database, competitionId, (transaction) =>
    closeInvitation(transaction, invitationId, status),
  );
}

/** Repeating an answer changes nothing and succeeds. */
async function closeInvitation(
  transaction: Transaction,
  invitationId: string,
  status: FinalStatus,
): Promise<Invitation> {
  const invitation = await getInvitation(transaction, invitationId);
  if (invitation.status === status) return invitation;
  if (invitation.status !== "pending") {
    throw createRefusalError({
      code: "invitation_closed",
      message: STATUS_MESSAGES[invitation.status],
      detail: `Invitation ${invitationId} has status ${invitation.status}, expected pending`,
    });
  }

  const playerId =
    status === "accepted" ? await linkInvitee(transaction, invitation) : invitation.playerId;
  await transaction
    .update(invitations)
    .set({ status, playerId })
    .where(eq(invitations.id, invitationId));
  return getInvitation(transaction, invitationId);
}

/** Returns the id of the invitee's player. */
async function linkInvitee(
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

  // Leaving deactivated a returning user's player. Any other deactivation was an admin's choice.
  const active = player.active || player.formerUserId === userId;
  await transaction
    .update(players)
    .set({ userId, formerUserId: null, active })
    .where(eq(players.id, player.id));
  return player.id;
}
