import { and, eq, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { getOnlyRow, isAnyOf, type Database, type Transaction } from "../db/database";
import { competitions, matches, type MatchRow } from "../db/schema";
import { createNotFoundError, createRefusalError } from "../errors";

export type MatchStatus = MatchRow["status"];
export type StatusChange = Pick<MatchRow, "status"> &
  Partial<Pick<MatchRow, "reviewedBy" | "reviewedAt" | "voidedBy" | "voidedAt" | "voidReason">>;

const STATUS_MESSAGES: Record<MatchStatus, string> = {
  pending: "This result is still waiting for approval",
  confirmed: "This result is already confirmed",
  rejected: "This result has been rejected",
  voided: "This match has been voided",
};

export function findMatchRows(
  database: Database,
  competitionId: string,
  matchIds: readonly string[],
): Promise<MatchRow[]> {
  return database
    .select()
    .from(matches)
    .where(and(isAnyOf(matches.id, matchIds), eq(matches.competitionId, competitionId)));
}

export async function getMatchRow(
  database: Database,
  competitionId: string,
  matchId: string,
): Promise<MatchRow> {
  const [match] = await findMatchRows(database, competitionId, [matchId]);
  if (!match) throw createNotFoundError("match", matchId);
  return match;
}

export function requireStatus(match: MatchRow, expectedStatus: MatchStatus): void {
  if (match.status === expectedStatus) return;
  throw createRefusalError({
    code: "invalid_match_status",
    message: STATUS_MESSAGES[match.status],
    detail: `Match ${match.id} has status ${match.status}, expected ${expectedStatus}`,
  });
}

/** Stores matches with their side members, and keeps the competition's counters in step. */
export async function insertMatches(
  transaction: Transaction,
  competitionId: string,
  newMatches: readonly MatchRow[],
): Promise<void> {
  // One JSON parameter: a VALUES list for a full batch would block the event loop while it is built.
  const records = newMatches.map((match) =>
    Object.fromEntries(Object.entries(match).map(([key, value]) => [toSnakeCase(key), value])),
  );
  await transaction.execute(sql`
    with inserted as (
      insert into matches
      select * from jsonb_populate_recordset(null::matches, ${JSON.stringify(records)}::text::jsonb)
      returning *
    )
    insert into side_members (match_id, competition_id, player_id, side_index, placement, played_at, seq, revision)
    select id, competition_id, player_id::uuid, side_number - 1, (side ->> 'placement')::integer, played_at, seq, revision
    from inserted,
      json_array_elements(sides) with ordinality as match_side (side, side_number),
      json_array_elements_text(side -> 'playerIds') as player_id`);

  const confirmedCount = newMatches.filter((match) => match.status === "confirmed").length;
  await transaction
    .update(competitions)
    .set({
      matchCount: sql`match_count + ${confirmedCount}`,
      lastSeq: sql`greatest(last_seq, ${Math.max(...newMatches.map((match) => match.seq))})`,
      lastScoreOrder: newMatches.at(-1)?.scoreOrder,
    })
    .where(eq(competitions.id, competitionId));
}

/** Changes a match's status, and keeps the competition's counter in step. */
export async function updateMatchStatus(
  transaction: Transaction,
  match: MatchRow,
  change: StatusChange,
): Promise<MatchRow> {
  const countChange = Number(change.status === "confirmed") - Number(match.status === "confirmed");
  await transaction
    .update(competitions)
    .set({ matchCount: sql`match_count + ${countChange}` })
    .where(eq(competitions.id, match.competitionId));
  return getOnlyRow(
    await transaction
      .update(matches)
      .set(change)
      .where(and(eq(matches.id, match.id), eq(matches.competitionId, match.competitionId)))
      .returning(),
  );
}
