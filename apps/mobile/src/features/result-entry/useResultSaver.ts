import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import type { ApiError } from "@/api/ApiError";
import { correctMatch, submitMatch } from "@/api/generated/sdk.gen";
import type { Match } from "@/api/generated/types.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { dropLaterPages } from "@/features/matches/matchCache";
import { playErrorHaptic } from "@/ui/haptics";
import { showSuccessToast } from "@/ui/Toast";
import type { ResultDraft } from "./resultSchema";

export type ResultSaver = {
  /** The idempotency key. It lasts as long as the form, so that no retry saves a second match. */
  matchId: string;
  hasAttempted: boolean;
  isSaving: boolean;
  error: ApiError | null;
  save: (draft: ResultDraft) => void;
  clearError: () => void;
  /** Replaces the form with the match that an earlier attempt saved. */
  showSavedMatch: () => void;
};

type ResultSaverOptions = {
  competitionId: string;
  /** The match that the result corrects. */
  original: Match | undefined;
  onFieldErrors: (fieldErrors: Record<string, string>) => void;
  onBeforeLeave: () => void;
};

function getSuccessMessage({ status, correctedMatchId }: Match): string {
  if (correctedMatchId) return "Result corrected";
  return status === "pending" ? "Sent for approval" : "Result saved";
}

export function useResultSaver(options: ResultSaverOptions): ResultSaver {
  const { competitionId, original, onFieldErrors, onBeforeLeave } = options;
  const queryClient = useQueryClient();
  const [matchId] = useState(randomUUID);
  const [hasAttempted, setHasAttempted] = useState(false);

  async function sendResult({ match, reason }: ResultDraft): Promise<Match> {
    const body = { ...match, id: matchId };
    const { data } = original
      ? await correctMatch({
          path: { competitionId, matchId: original.id },
          body: { reason, match: body },
        })
      : await submitMatch({ path: { competitionId }, body });
    return data;
  }

  function showSavedMatch(): void {
    onBeforeLeave();
    showSuccessToast("This result was already saved");
    void invalidateCompetition(queryClient, competitionId);
    router.replace(`/competitions/${competitionId}/match/${matchId}`);
  }

  const mutation = useMutation({
    mutationFn: sendResult,
    onMutate: () => setHasAttempted(true),
    onSettled: () => {
      dropLaterPages(queryClient, competitionId);
      void invalidateCompetition(queryClient, competitionId);
    },
  });

  function save(draft: ResultDraft): void {
    // Unlike the callbacks above, these do not run once the form has been left.
    mutation.mutate(draft, {
      onSuccess: (match) => {
        onBeforeLeave();
        showSuccessToast(getSuccessMessage(match));
        router.dismissTo(`/competitions/${competitionId}/matches?savedMatchId=${match.id}`);
      },
      onError: ({ code, fieldErrors }) => {
        if (code === "match_already_saved") return showSavedMatch();
        playErrorHaptic();
        if (Object.keys(fieldErrors).length > 0) onFieldErrors(fieldErrors);
      },
    });
  }

  return {
    matchId,
    hasAttempted,
    isSaving: mutation.isPending,
    error: mutation.error,
    save,
    clearError: mutation.reset,
    showSavedMatch,
  };
}
