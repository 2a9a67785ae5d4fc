import { randomUUID } from "node:crypto";
import type { RatingConfig } from "@laurel/core";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Transaction } from "../db/database";
import { players, type CompetitionRow } from "../db/schema";
import { readAllMatches } from "../matches/listing";
import { insertMatches } from "../matches/storage";
import { HISTORY_START } from "../ratings/position";
import { replayRatings } from "../ratings/replay";
import { getInitialState } from "../ratings/standings";
import { insertCompetition } from "./creation";
import { withMembershipLock, type Membership } from "./membership";
import { applyConfigChanges } from "./rating-config";
import { findCompetition, getCompetition, type CompetitionSummary } from "./summaries";

type DuplicationInput = Partial<RatingConfig> & {
  id?: string;
  name?: string;
  includeMatches?: boolean;
  inviteMembers?: boolean;
};

/** The id of each player in the source to the id of its copy. */
type PlayerIdMap = ReadonlyMap<string, string>;

export function duplicateCompetition(
  context: Context,
  membership: Membership,
  { id = randomUUID(), ...input }: DuplicationInput,
): Promise<CompetitionSummary> {
  // The source's lock keeps it unchanged, and nobody else sees the copy before the commit.
  return withMembershipLock(
    context.database,
    membership,
    async (transaction, { competition: source, userId }) => {
      const savedCopy = await findCompetition(transaction, id, userId);
      if (savedCopy && savedCopy.id !== source.id) return savedCopy;

      const copy = await insertCompetition(transaction, {
        id,
        name: input.name ?? source.name,
        description: source.description,
        mode: source.mode,
        reportingPolicy: source.reportingPolicy,
        ...applyConfigChanges(source, input),
        ownerId: userId,
        createdAt: context.getCurrentTime(),
      });
      const playerIdMap = await copyRoster(transaction, source, copy);
      if (input.inviteMembers) await inviteMembers(transaction, source, copy);
      if (input.includeMatches) await copyMatches(transaction, source, copy, playerIdMap);
      return getCompetition(transaction, id, userId);
    },
  );
}

async function copyRoster(
  transaction: Transaction,
  source: CompetitionRow,
  copy: CompetitionRow,
): Promise<PlayerIdMap> {
  const sourcePlayers = await transaction
    .select({ id: players.id })
    .from(players)
    .where(eq(players.competitionId, source.id));
  const playerIdMap = new Map(sourcePlayers.map(({ id }) => [id, randomUUID()]));
  const { rating, rd, vol } = getInitialState(copy);

  await transaction.execute(sql`
    insert into players (id, competition_id, former_user_id, name, name_key, active, rating, rd, vol)
    select copy_id, ${copy.id}, coalesce(user_id, former_user_id), name, name_key, active, ${rating}, ${rd}, ${vol}
    from unnest(${sql.param([...playerIdMap.keys()])}::uuid[], ${sql.param([...playerIdMap.values()])}::uuid[])
      as mapping (source_id, copy_id)
    join players on players.id = source_id`);
  await transaction.execute(sql`
    update players set user_id = former_user_id, former_user_id = null, role = 'owner'
    where competition_id = ${copy.id} and former_user_id = ${copy.ownerId}`);
  return playerIdMap;
}

async function inviteMembers(
  transaction: Transaction,
  source: CompetitionRow,
  copy: CompetitionRow,
): Promise<void> {
  await transaction.execute(sql`
    insert into invitations (competition_id, invitee_user_id, player_id, invited_by, created_at)
    select ${copy.id}, original.user_id, copied.id, ${copy.ownerId}, ${copy.createdAt.toISOString()}
    from players as original
    join players as copied on copied.former_user_id = original.user_id
    where original.competition_id = ${source.id} and copied.competition_id = ${copy.id}`);
}

async function copyMatches(
  transaction: Transaction,
  source: CompetitionRow,
  copy: CompetitionRow,
  playerIdMap: PlayerIdMap,
): Promise<void> {
  function getCopyId(playerId: string): string {
    return playerIdMap.get(playerId)!;
  }

  for await (const sourceMatches of readAllMatches(transaction, source.id, "confirmed")) {
    const copiedMatches = sourceMatches.map((match) => ({
      ...match,
      competitionId: copy.id,
      sides: match.sides.map((side) => ({ ...side, playerIds: side.playerIds.map(getCopyId) })),
      correctedMatchId: null,
      enteredBy: getCopyId(match.enteredBy),
      reviewedBy: match.reviewedBy && getCopyId(match.reviewedBy),
    }));
    await insertMatches(transaction, copy.id, copiedMatches);
  }
  await replayRatings(transaction, copy, HISTORY_START);
}
