import type { Transaction } from "../db/database";
import type { MatchRow } from "../db/schema";
import { createRefusalError, createValidationError } from "../errors";
import { getSha256 } from "../hash";
import type { Submission } from "./submission-types";
import { findMatchRows } from "./storage";

export function getInputHash({ input, original }: Submission): string {
  const sides = input.sides.map(({ playerIds, placement, score }) => [playerIds, placement, score]);
  return getSha256(JSON.stringify([input.playedAt, input.scoreOrder, sides, original?.id]));
}

/** Finds the submissions that are retries. An id that is stored with another input is refused. */
export async function findSavedMatches(
  transaction: Transaction,
  competitionId: string,
  submissions: readonly Submission[],
): Promise<Map<Submission, MatchRow>> {
  const submissionsById = new Map<string, Submission>();
  for (const submission of submissions) {
    const { id } = submission.input;
    if (id === undefined) continue;
    if (submissionsById.has(id)) {
      throw createValidationError([
        { path: `${submission.pathPrefix}id`, message: "Two matches have this id" },
      ]);
    }
    submissionsById.set(id, submission);
  }

  const matchRows = await findMatchRows(transaction, competitionId, [...submissionsById.keys()]);
  const savedMatches = new Map<Submission, MatchRow>();
  for (const match of matchRows) {
    const submission = submissionsById.get(match.id)!;
    if (match.inputHash !== getInputHash(submission)) {
      throw createRefusalError({
        code: "match_already_saved",
        field: `${submission.pathPrefix}id`,
        message: "This result was already saved, with different details",
        detail: `Match ${match.id} is already stored with a different input`,
      });
    }
    savedMatches.set(submission, match);
  }
  return savedMatches;
}
