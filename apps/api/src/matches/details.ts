import { getParticipantIds } from "@laurel/core";
import { sql } from "drizzle-orm";
import { getOnlyRow, type Transaction } from "../db/database";
import { ratingChanges, type MatchRow, type RatingChangeRow } from "../db/schema";
import { unnestRows } from "../db/unnest";
import { findPlayers } from "../players/roster";
import { getPosition } from "../ratings/position";

type Actor = { playerId: string; name: string };
type StoredChange = Pick<
  RatingChangeRow,
  "matchId" | "playerId" | "before" | "after" | "rdBefore" | "rdAfter" | "volAfter"
>;
type SideMember = Actor & { ratingChange: StoredChange | null };

/** A match with its players' names and rating changes. */
export type MatchDetails = Omit<MatchRow, "sides" | "enteredBy" | "reviewedBy" | "voidedBy"> & {
  sides: { placement: number; score: number | null; members: SideMember[] }[];
  enteredBy: Actor;
  reviewedBy: Actor | null;
  voidedBy: Actor | null;
};

export async function loadMatchDetails(
  transaction: Transaction,
  competitionId: string,
  matchRows: readonly MatchRow[],
): Promise<MatchDetails[]> {
  const playerIds = matchRows.flatMap((match) => [
    ...getParticipantIds(match),
    match.enteredBy,
    match.reviewedBy,
    match.voidedBy,
  ]);
  const players = await findPlayers(
    transaction,
    competitionId,
    playerIds.filter((id) => id !== null),
  );
  const changes = await loadRatingChanges(transaction, matchRows);

  function getActor(playerId: string): Actor {
    return { playerId, name: players.get(playerId)!.name };
  }

  return matchRows.map((match) => ({
    ...match,
    sides: match.sides.map(({ placement, score, playerIds }) => ({
      placement,
      score,
      members: playerIds.map((playerId) => ({
        ...getActor(playerId),
        ratingChange: changes.get(`${match.id} ${playerId}`) ?? null,
      })),
    })),
    enteredBy: getActor(match.enteredBy),
    reviewedBy: match.reviewedBy ? getActor(match.reviewedBy) : null,
    voidedBy: match.voidedBy ? getActor(match.voidedBy) : null,
  }));
}

export async function loadSingleMatchDetails(
  transaction: Transaction,
  match: MatchRow,
): Promise<MatchDetails> {
  return getOnlyRow(await loadMatchDetails(transaction, match.competitionId, [match]));
}

async function loadRatingChanges(
  transaction: Transaction,
  matchRows: readonly MatchRow[],
): Promise<Map<string, StoredChange>> {
  const keys = matchRows
    .filter((match) => match.status === "confirmed")
    .flatMap((match) => {
      const position = getPosition(match);
      return getParticipantIds(match).map((playerId) => ({ playerId, ...position }));
    });
  const { columnNames, source } = unnestRows(ratingChanges, ["playerId", "playedAt", "seq"], keys);
  // LIMIT keeps this a lookup per key, whatever the planner's statistics say.
  const { rows } = await transaction.execute<StoredChange>(sql`
    select change.* from ${source} as key (${columnNames})
    cross join lateral (
      select match_id as "matchId", player_id as "playerId", before, after,
        rd_before as "rdBefore", rd_after as "rdAfter", vol_after as "volAfter"
      from rating_changes
      where (player_id, played_at, seq) = (key.player_id, key.played_at, key.seq)
      limit 1
    ) as change`);
  return new Map(rows.map((change) => [`${change.matchId} ${change.playerId}`, change]));
}
