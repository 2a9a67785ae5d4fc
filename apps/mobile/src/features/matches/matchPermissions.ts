import { canEnterResults, hasRole } from "@laurel/core";
import type { Competition, Match } from "@/api/generated/types.gen";

type MatchPermissions = {
  canReview: boolean;
  canWithdraw: boolean;
  canVoid: boolean;
  canEnterAgain: boolean;
};

/** What the signed-in user may do with `match`. */
export function getMatchPermissions(match: Match, competition: Competition): MatchPermissions {
  const { role, playerId, reportingPolicy, standing } = competition;
  const isOpen = !competition.archived;
  const isAdmin = hasRole(role, "admin");
  const isPending = match.status === "pending";
  const isParticipant = match.sides.some(({ members }) =>
    members.some((member) => member.playerId === playerId),
  );

  return {
    canReview: isOpen && isAdmin && isPending,
    canWithdraw: isOpen && !isAdmin && isPending && match.enteredBy.playerId === playerId,
    canVoid: isOpen && isAdmin && match.status === "confirmed",
    canEnterAgain:
      isOpen &&
      canEnterResults(role, reportingPolicy) &&
      (isAdmin || (isParticipant && standing.active)),
  };
}
