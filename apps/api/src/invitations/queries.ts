import { and, desc, eq, getTableColumns, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Database } from "../db/database";
import {
  competitions,
  invitations,
  players,
  users,
  type CompetitionRow,
  type InvitationRow,
  type PlayerRow,
} from "../db/schema";
import { createNotFoundError } from "../errors";

type Person = { username: string; displayName: string };

export type Invitation = InvitationRow & {
  competition: CompetitionRow;
  player: PlayerRow | null;
  inviter: Person;
  invitee: Person;
};

const inviter = alias(users, "inviter");
const invitee = alias(users, "invitee");
const IS_PENDING = eq(invitations.status, "pending");

/** An archived competition takes no new members, so its invitations wait until it is restored. */
export function listReceivedInvitations(database: Database, userId: string): Promise<Invitation[]> {
  return selectInvitations(
    database,
    and(IS_PENDING, eq(invitations.inviteeUserId, userId), eq(competitions.archived, false)),
  );
}

export function listCompetitionInvitations(
  database: Database,
  competitionId: string,
): Promise<Invitation[]> {
  return selectInvitations(database, and(IS_PENDING, eq(invitations.competitionId, competitionId)));
}

export async function getInvitation(database: Database, invitationId: string): Promise<Invitation> {
  const [invitation] = await selectInvitations(database, eq(invitations.id, invitationId));
  if (!invitation) throw createNotFoundError("invitation", invitationId);
  return invitation;
}

function selectInvitations(database: Database, condition: SQL | undefined): Promise<Invitation[]> {
  return database
    .select({
      ...getTableColumns(invitations),
      competition: competitions,
      player: players,
      inviter: { username: inviter.username, displayName: inviter.displayName },
      invitee: { username: invitee.username, displayName: invitee.displayName },
    })
    .from(invitations)
    .innerJoin(competitions, eq(competitions.id, invitations.competitionId))
    .innerJoin(inviter, eq(inviter.id, invitations.invitedBy))
    .innerJoin(invitee, eq(invitee.id, invitations.inviteeUserId))
    .leftJoin(players, eq(players.id, invitations.playerId))
    .where(condition)
    .orderBy(desc(invitations.createdAt));
}
