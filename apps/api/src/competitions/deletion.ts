import { eq } from "drizzle-orm";
import type { Database, Transaction } from "../db/database";
import { competitions, ratingChanges } from "../db/schema";
import { withMembershipLock, type Membership } from "./membership";

export function deleteCompetition(database: Database, membership: Membership): Promise<void> {
  return withMembershipLock(database, membership, (transaction) =>
    deleteCompetitionRows(transaction, membership.competitionId),
  );
}

/** `transaction` must hold the competition's lock. */
export async function deleteCompetitionRows(
  transaction: Transaction,
  competitionId: string,
): Promise<void> {
  // Every other table cascades; rating_changes has no foreign keys.
  await transaction.delete(ratingChanges).where(eq(ratingChanges.competitionId, competitionId));
  await transaction.delete(competitions).where(eq(competitions.id, competitionId));
}
