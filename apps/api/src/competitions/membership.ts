import { hasRole, type Role } from "@laurel/core";
import { and, eq } from "drizzle-orm";
import type { Database, Transaction } from "../db/database";
import { competitions, players, type CompetitionRow } from "../db/schema";
import { createForbiddenError, createNotFoundError, createRefusalError } from "../errors";
import { withCompetitionLock } from "../ratings/lock";

type MembershipQuery = { competitionId: string; userId: string; requiredRole: Role };

/** Proof that a user had at least `requiredRole` in a competition when it was read. */
export type Membership = MembershipQuery & {
  competition: CompetitionRow;
  player: { id: string; role: Role };
};

/** A non-member gets the same 404 as for a competition that does not exist. */
export async function getMembership(
  database: Database,
  { competitionId, userId, requiredRole }: MembershipQuery,
): Promise<Membership> {
  const [row] = await database
    .select({ competition: competitions, player: { id: players.id, role: players.role } })
    .from(players)
    .innerJoin(competitions, eq(competitions.id, players.competitionId))
    .where(and(eq(players.userId, userId), eq(players.competitionId, competitionId)));
  if (!row) throw createNotFoundError("competition", competitionId);
  if (!hasRole(row.player.role, requiredRole)) {
    throw createForbiddenError(
      requiredRole === "owner" ? "Only the owner can do this" : "Only admins can do this",
      `Role ${requiredRole} is required in competition ${competitionId}; the caller is ${row.player.role}`,
    );
  }
  return { competitionId, userId, requiredRole, ...row };
}

/** Takes the competition's lock and reads the membership again, since it may have changed. */
export function withMembershipLock<Result>(
  database: Database,
  membership: MembershipQuery,
  write: (transaction: Transaction, currentMembership: Membership) => Promise<Result>,
): Promise<Result> {
  return withCompetitionLock(database, membership.competitionId, async (transaction) =>
    write(transaction, await getMembership(transaction, membership)),
  );
}

export function requireUnarchived(competition: CompetitionRow): void {
  if (!competition.archived) return;
  throw createRefusalError({
    code: "competition_archived",
    message: "This competition is archived. An admin can restore it.",
    detail: `Competition ${competition.id} is archived and therefore read-only`,
  });
}
