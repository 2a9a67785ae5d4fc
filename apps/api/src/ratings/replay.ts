import { sql } from "drizzle-orm";
import { startStatement, type Transaction } from "../db/database";
import { ratingChanges, type CompetitionRow } from "../db/schema";
import { unnestRows } from "../db/unnest";
import { toRowValue, type Position } from "./position";
import { computeRatingChanges, RATING_CHANGE_KEYS, type RatingChange } from "./rating-changes";
import { loadAffectedStandings, unnestStandings, type Standings } from "./standings";

/**
 * Rates every confirmed match from `start` on again, and stores the result. This is the only
 * writer of ratings. `transaction` must hold the competition's lock.
 */
export async function replayRatings(
  transaction: Transaction,
  competition: CompetitionRow,
  start: Position,
): Promise<void> {
  const standings = await loadAffectedStandings(transaction, competition, start);
  await transaction.execute(sql`
    delete from rating_changes
    where competition_id = ${competition.id} and (played_at, seq) >= ${toRowValue(start)}`);

  await storeRatingChanges(
    transaction,
    competition.id,
    computeRatingChanges(transaction, competition, { start }, standings),
  );
  await storeStandings(transaction, standings);
}

/** PostgreSQL inserts each chunk while the next one is computed. */
async function storeRatingChanges(
  transaction: Transaction,
  competitionId: string,
  chunks: AsyncIterable<RatingChange[]>,
): Promise<void> {
  let pendingInsert: Promise<unknown> | undefined;
  try {
    for await (const changes of chunks) {
      const { columnNames, source } = unnestRows(ratingChanges, RATING_CHANGE_KEYS, changes);
      await pendingInsert;
      pendingInsert = startStatement(
        transaction,
        sql`
        insert into rating_changes (competition_id, ${columnNames})
        select ${competitionId}::uuid, * from ${source} as change`,
      );
    }
  } finally {
    // A failed insert also fails the reads behind it. This reports the cause instead of them.
    await pendingInsert;
  }
}

async function storeStandings(transaction: Transaction, standings: Standings): Promise<void> {
  const { columnNames, source } = unnestStandings(standings);
  await transaction.execute(sql`
    update players
    set rating = standing.rating, rd = standing.rd, vol = standing.vol, played = standing.played,
      wins = standing.wins, draws = standing.draws, losses = standing.losses,
      previous_rating = standing.previous_rating, last_played_at = standing.last_played_at
    from ${source} as standing (${columnNames})
    where players.id = standing.id`);
}
