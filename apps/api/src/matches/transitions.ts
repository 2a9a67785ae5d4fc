import { hasRole } from "@laurel/core";
import { requireUnarchived, withMembershipLock, type Membership } from "../competitions/membership";
import type { Context } from "../context";
import { createForbiddenError } from "../errors";
import { getPosition } from "../ratings/position";
import { replayRatings } from "../ratings/replay";
import { loadSingleMatchDetails, type MatchDetails } from "./details";
import {
  getMatchRow,
  requireStatus,
  updateMatchStatus,
  type MatchStatus,
  type StatusChange,
} from "./storage";

export function approveMatch(
  context: Context,
  membership: Membership,
  matchId: string,
): Promise<MatchDetails> {
  return applyTransition(context, membership, matchId, "pending", {
    status: "confirmed",
    reviewedBy: membership.player.id,
    reviewedAt: context.getCurrentTime(),
  });
}

export function rejectMatch(
  context: Context,
  membership: Membership,
  matchId: string,
): Promise<MatchDetails> {
  return applyTransition(context, membership, matchId, "pending", {
    status: "rejected",
    reviewedBy: membership.player.id,
    reviewedAt: context.getCurrentTime(),
  });
}

export function voidMatch(
  context: Context,
  membership: Membership,
  matchId: string,
  reason: string,
): Promise<MatchDetails> {
  return applyTransition(context, membership, matchId, "confirmed", {
    status: "voided",
    voidedBy: membership.player.id,
    voidedAt: context.getCurrentTime(),
    voidReason: reason,
  });
}

/** Repeating a transition changes nothing and succeeds. */
function applyTransition(
  context: Context,
  membership: Membership,
  matchId: string,
  expectedStatus: MatchStatus,
  change: StatusChange,
): Promise<MatchDetails> {
  return withMembershipLock(
    context.database,
    membership,
    async (transaction, { competition, player }) => {
      const match = await getMatchRow(transaction, competition.id, matchId);
      if (!hasRole(player.role, "admin") && match.enteredBy !== player.id) {
        throw createForbiddenError(
          "You can only withdraw results that you entered",
          `Member ${player.id} did not enter match ${match.id}`,
        );
      }
      if (match.status === change.status) return loadSingleMatchDetails(transaction, match);

      requireUnarchived(competition);
      requireStatus(match, expectedStatus);
      const updatedMatch = await updateMatchStatus(transaction, match, change);
      if (change.status !== "rejected") {
        await replayRatings(transaction, competition, getPosition(match));
      }
      return loadSingleMatchDetails(transaction, updatedMatch);
    },
  );
}
