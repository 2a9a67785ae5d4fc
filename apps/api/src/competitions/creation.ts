import { randomUUID } from "node:crypto";
import type { Mode, RatingParams, ReportingPolicy, SystemName } from "@laurel/core";
import type { Context } from "../context";
import type { Transaction } from "../db/database";
import { competitions, type CompetitionRow, type UserRow } from "../db/schema";
import { createValidationError } from "../errors";
import { insertPlayer } from "../players/roster";
import { withCompetitionLock } from "../ratings/lock";
import { resolveConfig } from "./rating-config";
import { findCompetition, getCompetition, type CompetitionSummary } from "./summaries";

export type CompetitionSettings = {
  name: string;
  description?: string | null;
  system: SystemName;
  params?: RatingParams;
  mode: Mode;
  reportingPolicy: ReportingPolicy;
};

export function createCompetition(
  context: Context,
  owner: UserRow,
  { id = randomUUID(), params = {}, ...settings }: CompetitionSettings & { id?: string },
): Promise<CompetitionSummary> {
  const config = resolveConfig({ system: settings.system, params });
  return withCompetitionLock(context.database, id, async (transaction) => {
    const savedCompetition = await findCompetition(transaction, id, owner.id);
    if (savedCompetition) return savedCompetition;

    const competition = await insertCompetition(transaction, {
      ...settings,
      ...config,
      id,
      ownerId: owner.id,
      createdAt: context.getCurrentTime(),
    });
    await insertPlayer(transaction, competition, {
      name: owner.displayName,
      userId: owner.id,
      role: "owner",
    });
    return getCompetition(transaction, id, owner.id);
  });
}

export async function insertCompetition(
  transaction: Transaction,
  values: typeof competitions.$inferInsert,
): Promise<CompetitionRow> {
  const [competition] = await transaction
    .insert(competitions)
    .values(values)
    .onConflictDoNothing()
    .returning();
  if (!competition) throw createValidationError([{ path: "id", message: "This id is taken" }]);
  return competition;
}
