import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { ApiError } from "@/api/ApiError";
import { approveMatch, getMatch, rejectMatch, voidMatch } from "@/api/generated/sdk.gen";
import type { Match } from "@/api/generated/types.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { useCompetitionId } from "@/features/competitions/useCompetitionId";
import { showSuccessToast } from "@/ui/Toast";
import { storeMatch } from "./matchCache";

type MatchPath = { competitionId: string; matchId: string };
type StatusChange = { status: "confirmed" | "rejected" } | { status: "voided"; reason: string };

function sendChange(path: MatchPath, change: StatusChange): Promise<{ data: Match }> {
  switch (change.status) {
    case "confirmed":
      return approveMatch({ path });
    case "rejected":
      return rejectMatch({ path });
    case "voided":
      return voidMatch({ path, body: { reason: change.reason } });
  }
}

async function changeStatus(path: MatchPath, change: StatusChange): Promise<Match> {
  try {
    return (await sendChange(path, change)).data;
  } catch (error) {
    if (!(error instanceof ApiError) || error.kind !== "timeout") throw error;
    // The server finishes a long replay even after the request has timed out.
    const { data: match } = await getMatch({ path });
    if (match.status !== change.status) throw error;
    return match;
  }
}

/** Approves, rejects or voids a match. */
export function useStatusChange(
  matchId: string,
  successMessage: string,
): UseMutationResult<Match, ApiError, StatusChange> {
  const queryClient = useQueryClient();
  const competitionId = useCompetitionId();

  return useMutation({
    mutationFn: (change) => changeStatus({ competitionId, matchId }, change),
    onSuccess: (match) => {
      storeMatch(queryClient, competitionId, match);
      showSuccessToast(successMessage);
    },
    // A refusal usually means that someone else has changed the match, so it refetches too.
    onSettled: () => void invalidateCompetition(queryClient, competitionId),
  });
}
