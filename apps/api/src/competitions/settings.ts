import { isDeepStrictEqual } from "node:util";
import { and, eq, inArray, sql } from "drizzle-orm";
import { getOnlyRow, type Database, type Transaction } from "../db/database";
import { competitions, matches } from "../db/schema";
import { createRefusalError } from "../errors";
import { HISTORY_START } from "../ratings/position";
import { replayRatings } from "../ratings/replay";
import type { CompetitionSettings } from "./creation";
import { requireUnarchived, withMembershipLock, type Membership } from "./membership";
import { applyConfigChanges } from "./rating-config";
import { getCompetition, type CompetitionSummary } from "./summaries";

type CompetitionChanges = Partial<CompetitionSettings & { archived: boolean }>;

export function updateCompetition(
  database: Database,
  membership: Membership,
  changes: CompetitionChanges,
): Promise<CompetitionSummary> {
  return withMembershipLock(database, membership, async (transaction, { competition, userId }) => {
    const { archived, ...settings } = changes;
    if (archived !== false && Object.keys(settings).length > 0) requireUnarchived(competition);

    const config = applyConfigChanges(competition, changes);
    const isConfigChanged = !isDeepStrictEqual(config, {
      system: competition.system,
      params: competition.params,
    });
    if (isConfigChanged && competition.matchCount > 0) {
      throw createRefusalError({
        code: "system_locked",
        field: config.system === competition.system ? "params" : "system",
        message: "The rating system is locked, because results have been rated with it",
        detail: `system and params cannot change while ${competition.matchCount} confirmed matches exist`,
      });
    }
    if (competition.mode === "team" && changes.mode === "individual") {
      await requireNoTeamMatch(transaction, competition.id);
    }

    const updatedCompetition = getOnlyRow(
      await transaction
        .update(competitions)
        .set({ ...changes, ...config })
        .where(eq(competitions.id, competition.id))
        .returning(),
    );
    // With no confirmed match, this resets every player to the new starting state.
    if (isConfigChanged) await replayRatings(transaction, updatedCompetition, HISTORY_START);
    return getCompetition(transaction, competition.id, userId);
  });
}

async function requireNoTeamMatch(transaction: Transaction, competitionId: string): Promise<void> {
  const [teamMatch] = await transaction
    .select({ id: matches.id })
    .from(matches)
    .where(
      and(
        eq(matches.competitionId, competitionId),
        inArray(matches.status, ["pending", "confirmed"]),
        sql`jsonb_path_exists(${matches.sides}::jsonb, 'strict $[*] ? (@.playerIds.size() > 1)')`,
      ),
    )
    .limit(1);
  if (!teamMatch) return;
  throw createRefusalError({
    code: "team_matches_exist",
    field: "mode",
    message: "This competition has team matches, so it stays a team competition",
    detail: `mode cannot become individual, because match ${teamMatch.id} has a side of several players`,
  });
}
