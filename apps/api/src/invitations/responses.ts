import { eq } from "drizzle-orm";
import { getMembership, withMembershipLock } from "../competitions/membership";
import type { Database, Transaction } from "../db/database";
import { invitations, type InvitationRow, type UserRow } from "../db/schema";
import { createNotFoundError, createRefusalError } from "../errors";
import { withCompetitionLock } from "../ratings/lock";
import { linkInvitee } from "./linking";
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
