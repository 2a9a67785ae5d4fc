import type { QueryClient } from "@tanstack/react-query";
import { listCompetitionsQueryKey } from "./generated/@tanstack/react-query.gen";

/** Refetches every query with `competitionId` in its path, and the list of competitions. */
export async function invalidateCompetition(
  queryClient: QueryClient,
  competitionId: string,
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: [{ path: { competitionId } }] }),
    queryClient.invalidateQueries({ queryKey: listCompetitionsQueryKey() }),
  ]);
}
