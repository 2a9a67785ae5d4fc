import { LIMITS } from "@laurel/core";
import { and, eq, getTableColumns, type SQL } from "drizzle-orm";
import { getOnlyRow, isAnyOf, type Database, type Transaction } from "../db/database";
import { players, users, type CompetitionRow, type PlayerRow } from "../db/schema";
import { createNotFoundError, createRefusalError } from "../errors";
import { getInitialState } from "../ratings/standings";
import { getNameColumns } from "./names";

export type Player = PlayerRow & { username: string | null };
type PlayerReference = Pick<PlayerRow, "id" | "name" | "active">;
type NewPlayer = Pick<typeof players.$inferInsert, "name" | "userId" | "role">;

/** Sorted by role, then by name. */
export function listPlayers(database: Database, competitionId: string): Promise<Player[]> {
  return selectPlayers(database, eq(players.competitionId, competitionId));
}

export async function getPlayer(
  database: Database,
  competitionId: string,
  playerId: string,
): Promise<Player> {
  const [player] = await selectPlayers(
    database,
    and(eq(players.id, playerId), eq(players.competitionId, competitionId)),
  );
  if (!player) throw createNotFoundError("player", playerId);
  return player;
}

/** Maps ids to players. An id from another competition is left out. */
export async function findPlayers(
  database: Database,
  competitionId: string,
  playerIds: readonly string[],
): Promise<Map<string, PlayerReference>> {
  const rows = await database
    .select({ id: players.id, name: players.name, active: players.active })
    .from(players)
    .where(
      and(isAnyOf(players.id, [...new Set(playerIds)]), eq(players.competitionId, competitionId)),
    );
  return new Map(rows.map((player) => [player.id, player]));
}

export async function insertPlayer(
  transaction: Transaction,
  competition: CompetitionRow,
  player: NewPlayer,
): Promise<PlayerRow> {
  const limit = LIMITS.playersPerCompetition;
  if ((await transaction.$count(players, eq(players.competitionId, competition.id))) >= limit) {
    throw createRefusalError({
      code: "player_limit_reached",
      field: "name",
      message: `A competition can have at most ${limit.toLocaleString("en")} players`,
      detail: `Competition ${competition.id} has reached the limit of ${limit} players`,
    });
  }
  const values = {
    ...player,
    ...getNameColumns(player.name),
    ...getInitialState(competition),
    competitionId: competition.id,
  };
  return getOnlyRow(await transaction.insert(players).values(values).returning());
}

function selectPlayers(database: Database, condition: SQL | undefined): Promise<Player[]> {
  return database
    .select({ ...getTableColumns(players), username: users.username })
    .from(players)
    .leftJoin(users, eq(users.id, players.userId))
    .where(condition)
    .orderBy(players.role, players.nameKey);
}
