import { getParticipantIds } from "@laurel/core";
import { and, asc, desc, eq, getTableColumns, sql } from "drizzle-orm";
import { withSnapshot, type Database, type Transaction } from "../db/database";
import { matches, sideMembers, type MatchRow } from "../db/schema";
import { getPlayer } from "../players/roster";
import { loadMatchDetails, loadSingleMatchDetails, type MatchDetails } from "./details";
import { decodePageCursor, encodePageCursor } from "./page-cursor";
import { getMatchRow, type MatchStatus } from "./storage";

type MatchQuery = {
  status?: MatchStatus;
  playerId?: string;
  limit: number;
  cursor?: string;
  oldestFirst?: boolean;
};
type MatchPage<Item> = { items: Item[]; nextCursor: string | null };

// Bounds the work of one page when matches have hundreds of players.
const MAX_PAGE_PARTICIPANTS = 2_000;
const TRAVERSAL_PAGE_SIZE = 200;

export function getMatch(
  database: Database,
  competitionId: string,
  matchId: string,
): Promise<MatchDetails> {
  return withSnapshot(database, async (transaction) =>
    loadSingleMatchDetails(transaction, await getMatchRow(transaction, competitionId, matchId)),
  );
}

export function listMatches(
  database: Database,
  competitionId: string,
  query: MatchQuery,
): Promise<MatchPage<MatchDetails>> {
  return withSnapshot(database, async (transaction) => {
    if (query.playerId) await getPlayer(transaction, competitionId, query.playerId);
    const { items, nextCursor } = await readMatchPage(transaction, competitionId, query);
    return { items: await loadMatchDetails(transaction, competitionId, items), nextCursor };
  });
}

/** Yields a competition's matches a page at a time, oldest first. */
export async function* readAllMatches(
  transaction: Transaction,
  competitionId: string,
  status?: MatchStatus,
): AsyncGenerator<MatchRow[]> {
  let cursor: string | undefined;
  do {
    const query = { status, cursor, limit: TRAVERSAL_PAGE_SIZE, oldestFirst: true };
    const { items, nextCursor } = await readMatchPage(transaction, competitionId, query);
    if (items.length > 0) yield items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

async function readMatchPage(
  transaction: Transaction,
  competitionId: string,
  query: MatchQuery,
): Promise<MatchPage<MatchRow>> {
  const rows = await selectMatches(transaction, competitionId, query, query.limit + 1);
  const items: MatchRow[] = [];
  let participantCount = 0;
  for (const match of rows.slice(0, query.limit)) {
    participantCount += getParticipantIds(match).length;
    if (participantCount > MAX_PAGE_PARTICIPANTS) break;
    items.push(match);
  }
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && items.length < rows.length ? encodePageCursor(lastItem) : null,
  };
}

function selectMatches(
  transaction: Transaction,
  competitionId: string,
  { status, playerId, cursor, oldestFirst }: MatchQuery,
  rowLimit: number,
): Promise<MatchRow[]> {
  // Sorting by the columns of side_members lets one player's page come from that table's index.
  const { playedAt, seq, revision } = playerId ? sideMembers : matches;
  const comparison = oldestFirst ? sql`>` : sql`<`;
  const selection = transaction.select(getTableColumns(matches)).from(matches).$dynamic();
  const filteredSelection = playerId
    ? selection.innerJoin(
        sideMembers,
        and(eq(sideMembers.matchId, matches.id), eq(sideMembers.playerId, playerId)),
      )
    : selection;
  return filteredSelection
    .where(
      and(
        eq(matches.competitionId, competitionId),
        status && eq(matches.status, status),
        cursor
          ? sql`(${playedAt}, ${seq}, ${revision}) ${comparison} ${decodePageCursor(cursor)}`
          : undefined,
      ),
    )
    .orderBy(...[playedAt, seq, revision].map(oldestFirst ? asc : desc))
    .limit(rowLimit);
}
