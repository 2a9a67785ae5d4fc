import { and, eq, isNull } from "drizzle-orm";
import type { Database } from "../db/database";
import { competitions, players, users } from "../db/schema";
import { createRefusalError } from "../errors";
import { getPlayer } from "../players/roster";
import { withMembershipLock, type Membership } from "./membership";
import { getCompetition, type CompetitionSummary } from "./summaries";

/** Works in an archived competition too, so that its owner can leave or delete their account. */
export function transferOwnership(
  database: Database,
  membership: Membership,
  playerId: string,
): Promise<CompetitionSummary> {
  return withMembershipLock(
    database,
    membership,
    async (transaction, { competition, player, userId }) => {
      const successor = await getPlayer(transaction, competition.id, playerId);
      const [account] = successor.userId
        ? await transaction
            .select({ id: users.id })
            .from(users)
            .where(and(eq(users.id, successor.userId), isNull(users.deletionRequestedAt)))
        : [];
      if (!account) {
        throw createRefusalError({
          code: "player_not_linked",
          field: "playerId",
          message: "Only a player with an account can be the owner",
          detail: `Player ${playerId} has no account, or one whose deletion is requested`,
        });
      }

      await transaction.update(players).set({ role: "admin" }).where(eq(players.id, player.id));
      await transaction.update(players).set({ role: "owner" }).where(eq(players.id, successor.id));
      await transaction
        .update(competitions)
        .set({ ownerId: account.id })
        .where(eq(competitions.id, competition.id));
      return getCompetition(transaction, competition.id, userId);
    },
  );
}
