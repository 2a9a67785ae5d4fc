import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { ApiError } from "@/api/ApiError";
import { listCompetitionsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { showSuccessToast } from "@/ui/Toast";

type ExitRequest = (options: { path: { competitionId: string } }) => Promise<unknown>;

/**
 * Returns a function that sends a request that ends the user's access (leave or delete), drops the
 * competition from the cache and returns to Competitions.
 */
export function useExitCompetition(
  competitionId: string,
): (sendRequest: ExitRequest, successMessage: string) => Promise<void> {
  const queryClient = useQueryClient();

  return async (sendRequest, successMessage) => {
    await sendRequest({ path: { competitionId } }).catch((error: unknown) => {
      // A retry gets a 404 when only the first attempt's response was lost.
      if (!(error instanceof ApiError && error.status === 404)) throw error;
    });

    const { queryKey } = listCompetitionsOptions();
    queryClient.setQueryData(
      queryKey,
      (list) => list && { ...list, items: list.items.filter(({ id }) => id !== competitionId) },
    );
    queryClient.removeQueries({ queryKey: [{ path: { competitionId } }] });
    showSuccessToast(successMessage);
    router.dismissTo("/");
  };
}
