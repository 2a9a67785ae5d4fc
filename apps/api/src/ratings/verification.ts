import { eq, sql } from "drizzle-orm";
import { withSnapshot, type Database, type Transaction } from "../db/database";
import { competitions, ratingChanges, type CompetitionRow } from "../db/schema";
import { unnestRows } from "../db/unnest";
import { createNotFoundError } from "../errors";
import { withCompetitionLock } from "./lock";
import { HISTORY_START } from "./position";
import {
  computeRatingChanges,
  countMatches,
  RATING_CHANGE_KEYS,
  type RatingChange,
} from "./rating-changes";
import { replayRatings } from "./replay";
import { loadAffectedStandings, unnestStandings, type Standings } from "./standings";

export type VerificationReport = {
  matchCount: number;
  differenceCount: number;
  examples: string[];
};

const MAX_EXAMPLES = 20;
const WHOLE_HISTORY = { start: HISTORY_START };

/** Compares every stored rating with a fresh replay, bit for bit. Writes nothing. */
export function verifyRatings(
  database: Database,
  competitionId: string,
): Promise<VerificationReport> {
  return withSnapshot(database, async (transaction) => {
    const competition = await getCompetitionRow(transaction, competitionId);
    const matchCount = await countMatches(transaction, competitionId, WHOLE_HISTORY);
    const report: VerificationReport = { matchCount, differenceCount: 0, examples: [] };

    function recordDifferences(differences: string[]): void {
      report.differenceCount += differences.length;
      report.examples = [...report.examples, ...differences].slice(0, MAX_EXAMPLES);
    }

    let expectedRowCount = 0;
    const standings = await loadAffectedStandings(transaction, competition, HISTORY_START);
    const chunks = computeRatingChanges(transaction, competition, WHOLE_HISTORY, standings);
    for await (const changes of chunks) {
      expectedRowCount += changes.length;
      recordDifferences(await compareRatingChanges(transaction, changes));
    }
    recordDifferences(await compareStandings(transaction, competitionId, standings));

    const rowCount = await transaction.$count(
      ratingChanges,
      eq(ratingChanges.competitionId, competitionId),
    );
    if (rowCount > expectedRowCount) {
      recordDifferences([`rating_changes has ${rowCount} rows, expected ${expectedRowCount}`]);
    }
    if (competition.matchCount !== matchCount) {
      recordDifferences([`match_count is ${competition.matchCount}, expected ${matchCount}`]);
    }
    return report;
  });
}

export function rebuildRatings(database: Database, competitionId: string): Promise<void> {
  return withCompetitionLock(database, competitionId, async (transaction) => {
    const competition = await getCompetitionRow(transaction, competitionId);
    await replayRatings(transaction, competition, HISTORY_START);
    const matchCount = await countMatches(transaction, competitionId, WHOLE_HISTORY);
    await transaction
      .update(competitions)
      .set({ matchCount })
      .where(eq(competitions.id, competitionId));
  });
}

async function getCompetitionRow(
  transaction: Transaction,
  competitionId: string,
): Promise<CompetitionRow> {
  const [competition] = await transaction
    .select()
    .from(competitions)
    .where(eq(competitions.id, competitionId));
  if (!competition) throw createNotFoundError("competition", competitionId);
  return competition;
}

async function compareRatingChanges(
  transaction: Transaction,
  changes: RatingChange[],
): Promise<string[]> {
  const { columnNames, source } = unnestRows(ratingChanges, RATING_CHANGE_KEYS, changes);
  const { rows } = await transaction.execute<{ match_id: string; player_id: string }>(sql`
    select match_id, player_id from ${source} as expected (${columnNames})
    where expected is distinct from (
      select row(${columnNames}) from rating_changes
      where (player_id, played_at, seq) = (expected.player_id, expected.played_at, expected.seq))`);
  return rows.map(
    (row) =>
      `The rating change of player ${row.player_id} in match ${row.match_id} is wrong or missing`,
  );
}

async function compareStandings(
  transaction: Transaction,
  competitionId: string,
  standings: Standings,
): Promise<string[]> {
  const { columnNames, source } = unnestStandings(standings);
  const { rows } = await transaction.execute<{ id: string }>(sql`
    select * from ${source} as expected (${columnNames})
    except select ${columnNames} from players where competition_id = ${competitionId}`);
  return rows.map(({ id }) => `The standing of player ${id} is wrong`);
}
