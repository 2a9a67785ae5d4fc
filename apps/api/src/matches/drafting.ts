import { randomUUID } from "node:crypto";
import {
  canEnterResults,
  getParticipantIds,
  hasRole,
  needsApproval,
  resolveMatchResult,
  validateMatch,
} from "@laurel/core";
import { requireUnarchived, type Membership } from "../competitions/membership";
import type { Transaction } from "../db/database";
import type { MatchRow } from "../db/schema";
import { createForbiddenError, createValidationError } from "../errors";
import { findPlayers } from "../players/roster";
import { getInputHash } from "./idempotency";
import type { Submission } from "./submission-types";

/** Checks the reporter and each submission, and returns the rows to store, in the same order. */
export async function draftMatches(
  transaction: Transaction,
  membership: Membership,
  submissions: readonly Submission[],
  now: Date,
): Promise<MatchRow[]> {
  const { competition, player: reporter } = membership;
  requireUnarchived(competition);
  if (!canEnterResults(reporter.role, competition.reportingPolicy)) {
    throw createForbiddenError(
      "Only admins can enter results here",
      `Reporting policy ${competition.reportingPolicy} does not allow role ${reporter.role} to submit`,
    );
  }

  const participants = await findPlayers(
    transaction,
    competition.id,
    submissions.flatMap(({ input }) => getParticipantIds(input)),
  );
  const activeIds = new Set(
    [...participants.values()].filter(({ active }) => active).map(({ id }) => id),
  );

  return submissions.map((submission, index) => {
    const { input, original, pathPrefix } = submission;
    const playedAt = input.playedAt ?? original?.playedAt ?? now;
    const issues = validateMatch(
      { ...input, playedAt },
      {
        mode: competition.mode,
        now,
        eligiblePlayerIds: original
          ? new Set([...activeIds, ...getParticipantIds(original)])
          : activeIds,
        requiredPlayerId: hasRole(reporter.role, "admin") ? undefined : reporter.id,
      },
    );
    if (issues.length > 0) {
      throw createValidationError(
        issues.map(({ path, message }) => ({ path: pathPrefix + path, message })),
      );
    }

    return {
      id: input.id ?? randomUUID(),
      competitionId: competition.id,
      playedAt,
      seq: original?.seq ?? competition.lastSeq + index + 1,
      revision: original ? original.revision + 1 : 0,
      status: needsApproval(reporter.role, competition.reportingPolicy) ? "pending" : "confirmed",
      ...resolveMatchResult(input),
      inputHash: getInputHash(submission),
      correctedMatchId: original?.id ?? null,
      createdAt: now,
      enteredBy: reporter.id,
      reviewedBy: null,
      reviewedAt: null,
      voidedBy: null,
      voidedAt: null,
      voidReason: null,
    };
  });
}
