import { normalizeUsername } from "@laurel/core";
import { and, eq, isNull, or } from "drizzle-orm";
import { requireUnarchived, withMembershipLock, type Membership } from "../competitions/membership";
import type { Context } from "../context";
import type { Transaction } from "../db/database";
import { invitations, players, users, type UserRow } from "../db/schema";
import { createRefusalError } from "../errors";
import { getPlayer } from "../players/roster";
import { getInvitation, type Invitation } from "./queries";

type InvitationInput = { emailOrUsername: string; playerId?: string };

export async function inviteUser(
  context: Context,
  membership: Membership,
  input: InvitationInput,
): Promise<Invitation> {
  await context.rateLimiter.enforceLimit("invitationsPerAccount", membership.userId);
  return withMembershipLock(
    context.database,
    membership,
    async (transaction, { competition, userId }) => {
      requireUnarchived(competition);
      const invitee = await getInvitee(transaction, input.emailOrUsername);
      const playerId = await choosePlayerId(transaction, competition.id, invitee, input.playerId);

      const [invitation] = await transaction
        .insert(invitations)
        .values({
          competitionId: competition.id,
          inviteeUserId: invitee.id,
          playerId,
          invitedBy: userId,
          createdAt: context.getCurrentTime(),
        })
        .onConflictDoNothing()
        .returning({ id: invitations.id });
      if (!invitation) {
        throw createRefusalError({
          code: "already_invited",
          field: "emailOrUsername",
          message: `${invitee.displayName} has already been invited`,
          detail: `User ${invitee.id} has a pending invitation to competition ${competition.id}`,
        });
      }
      return getInvitation(transaction, invitation.id);
    },
  );
}

async function getInvitee(transaction: Transaction, emailOrUsername: string): Promise<UserRow> {
  const key = normalizeUsername(emailOrUsername);
  const [invitee] = await transaction
    .select()
    .from(users)
    .where(
      and(or(eq(users.email, key), eq(users.username, key)), isNull(users.deletionRequestedAt)),
    );
  if (invitee) return invitee;
  throw createRefusalError({
    code: "user_not_found",
    field: "emailOrUsername",
    message: "No user found",
    detail: `No account matches emailOrUsername ${JSON.stringify(key)}`,
  });
}

/** A returning user gets their former player back, so that nobody ends up with two. */
async function choosePlayerId(
  transaction: Transaction,
  competitionId: string,
  invitee: UserRow,
  requestedPlayerId: string | undefined,
): Promise<string | undefined> {
  const [ownPlayer] = await transaction
    .select()
    .from(players)
    .where(
      and(
        eq(players.competitionId, competitionId),
        or(eq(players.userId, invitee.id), eq(players.formerUserId, invitee.id)),
      ),
    );
  if (ownPlayer?.userId) {
    throw createRefusalError({
      code: "already_member",
      field: "emailOrUsername",
      message: `${invitee.displayName} is already in this competition`,
      detail: `User ${invitee.id} is linked to player ${ownPlayer.id}`,
    });
  }
  if (requestedPlayerId === undefined) return ownPlayer?.id;

  const requestedPlayer = await getPlayer(transaction, competitionId, requestedPlayerId);
  if (requestedPlayer.userId) {
    throw createRefusalError({
      code: "player_already_linked",
      field: "playerId",
      message: `${requestedPlayer.name} already has an account`,
      detail: `Player ${requestedPlayer.id} is linked to another user`,
    });
  }
  if (ownPlayer && ownPlayer.id !== requestedPlayer.id) {
    throw createRefusalError({
      code: "former_player_exists",
      field: "playerId",
      message: `${invitee.displayName} has played here as ${ownPlayer.name}. Choose “New player” to give that player back.`,
      detail: `playerId is ${requestedPlayer.id}, but the former player of user ${invitee.id} is ${ownPlayer.id}`,
    });
  }
  return requestedPlayer.id;
}
