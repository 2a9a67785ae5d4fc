import { isProvisional, type Outcome } from "@laurel/core";
import { eq, sql } from "drizzle-orm";
import { getOnlyRow, withSnapshot, type Database, type Transaction } from "../db/database";
import { players } from "../db/schema";
import { getLastChange, ROSTER_SUMMARY, ROSTER_SUMMARY_FIELDS } from "./ranking";
import { getPlayer, type Player } from "./roster";

type HeadToHead = { playerId: string; name: string; wins: number; draws: number; losses: number };
type Records = { peak: number | null; streak: { outcome: Outcome; length: number } | null };

type PlayerDetail = Player &
  Records & {
    rank: number | null;
    rankedCount: number;
    provisional: boolean;
    lastChange: number | null;
    headToHead: HeadToHead[];
  };

const OPPONENT_COUNT = 20;

export function getPlayerDetail(
  database: Database,
  competitionId: string,
  playerId: string,
): Promise<PlayerDetail> {
  return withSnapshot(database, async (transaction) => {
    const player = await getPlayer(transaction, competitionId, playerId);
    const { rank, rankedCount } = ROSTER_SUMMARY_FIELDS;
    const ranking = await transaction
      .select({ rank, rankedCount })
      .from(players)
      .crossJoinLateral(ROSTER_SUMMARY)
      .where(eq(players.id, playerId));
    return {
      ...player,
      ...getOnlyRow(ranking),
      ...(await getRecords(transaction, player)),
      provisional: isProvisional(player.rd),
      lastChange: getLastChange(player),
      headToHead: await listHeadToHead(transaction, player),
    };
  });
}

async function getRecords(transaction: Transaction, player: Player): Promise<Records> {
  const { rows } = await transaction.execute<{
    peak: number;
    outcome: Outcome;
    playedBeforeStreak: number | null;
  }>(sql`
    with latest as (
      select outcome from rating_changes where player_id = ${player.id}
      order by played_at desc, seq desc limit 1
    )
    select max(after) as peak, latest.outcome,
      max(wins + draws + losses) filter (where rating_changes.outcome <> latest.outcome) as "playedBeforeStreak"
    from rating_changes, latest
    where player_id = ${player.id}
    group by latest.outcome`);

  const [row] = rows;
  if (!row) return { peak: null, streak: null };
  return {
    peak: row.peak,
    streak: { outcome: row.outcome, length: player.played - (row.playedBeforeStreak ?? 0) },
  };
}

/** Counts by relative placement, so finishing 2nd beats an opponent who finishes 3rd. */
async function listHeadToHead(transaction: Transaction, player: Player): Promise<HeadToHead[]> {
  const { rows } = await transaction.execute<HeadToHead>(sql`
    with record as (
      select opponent.player_id, count(*) as match_count,
        count(*) filter (where own.placement < opponent.placement)::integer as wins,
        count(*) filter (where own.placement = opponent.placement)::integer as draws,
        count(*) filter (where own.placement > opponent.placement)::integer as losses
      from rating_changes as change
      join side_members as own on (own.match_id, own.player_id) = (change.match_id, change.player_id)
      join side_members as opponent on (opponent.match_id, opponent.competition_id) = (own.match_id, own.competition_id)
      where change.player_id = ${player.id} and opponent.side_index <> own.side_index
      group by opponent.player_id
    )
    select player_id as "playerId", name, record.wins, record.draws, record.losses
    from record join players on players.id = record.player_id
    order by match_count desc, name_key
    limit ${OPPONENT_COUNT}`);
  return rows;
}
