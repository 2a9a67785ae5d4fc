import { withMembershipLock, type Membership } from "../competitions/membership";
import type { Context } from "../context";
import { getOnlyRow, type Transaction } from "../db/database";
import type { MatchRow } from "../db/schema";
import { getEarliestPosition } from "../ratings/position";
import { replayRatings } from "../ratings/replay";
import { loadMatchDetails, loadSingleMatchDetails, type MatchDetails } from "./details";
import { draftMatches } from "./drafting";
import { findSavedMatches } from "./idempotency";
import { getMatchRow, insertMatches, requireStatus, updateMatchStatus } from "./storage";
import type { MatchInput, Submission } from "./submission-types";

export async function submitMatch(
  context: Context,
  membership: Membership,
  input: MatchInput,
): Promise<MatchDetails> {
  return getOnlyRow(await saveSubmissions(context, membership, [{ input, pathPrefix: "" }]));
}

export function submitMatchBatch(
  context: Context,
  membership: Membership,
  inputs: readonly MatchInput[],
): Promise<MatchDetails[]> {
  const submissions = inputs.map((input, index) => ({ input, pathPrefix: `matches.${index}.` }));
  return saveSubmissions(context, membership, submissions);
}

export function correctMatch(
  context: Context,
  membership: Membership,
  matchId: string,
  { reason, match: input }: { reason: string; match: MatchInput },
): Promise<MatchDetails> {
  return withMembershipLock(context.database, membership, async (transaction, current) => {
    const { competition, player } = current;
    const original = await getMatchRow(transaction, competition.id, matchId);
    const submission = { input, original, pathPrefix: "match." };
    const savedMatches = await findSavedMatches(transaction, competition.id, [submission]);
    const savedMatch = savedMatches.get(submission);
    if (savedMatch) return loadSingleMatchDetails(transaction, savedMatch);

    requireStatus(original, "confirmed");
    const now = context.getCurrentTime();
    const replacement = getOnlyRow(await draftMatches(transaction, current, [submission], now));
    await updateMatchStatus(transaction, original, {
      status: "voided",
      voidedBy: player.id,
      voidedAt: now,
      voidReason: reason,
    });
    await insertMatches(transaction, competition.id, [replacement]);
    await replayRatings(transaction, competition, getEarliestPosition([original, replacement]));
    return loadSingleMatchDetails(transaction, replacement);
  });
}

function saveSubmissions(
  context: Context,
  membership: Membership,
  submissions: readonly Submission[],
): Promise<MatchDetails[]> {
  return withMembershipLock(context.database, membership, async (transaction, current) => {
    const competitionId = current.competition.id;
    const savedMatches = await findSavedMatches(transaction, competitionId, submissions);
    const newSubmissions = submissions.filter((submission) => !savedMatches.has(submission));
    if (newSubmissions.length > 0) {
      const now = context.getCurrentTime();
      const newMatches = await addMatches(transaction, current, newSubmissions, now);
      for (const [index, submission] of newSubmissions.entries()) {
        savedMatches.set(submission, newMatches[index]!);
      }
    }
    return loadMatchDetails(
      transaction,
      competitionId,
      submissions.map((submission) => savedMatches.get(submission)!),
    );
  });
}

async function addMatches(
  transaction: Transaction,
  membership: Membership,
  submissions: readonly Submission[],
  now: Date,
): Promise<MatchRow[]> {
  const newMatches = await draftMatches(transaction, membership, submissions, now);
  await insertMatches(transaction, membership.competition.id, newMatches);
  if (newMatches.some((match) => match.status === "confirmed")) {
    await replayRatings(transaction, membership.competition, getEarliestPosition(newMatches));
  }
  return newMatches;
}
