import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import {
  getCompetitionOptions,
  getLeaderboardOptions,
  listCompetitionsOptions,
  listPlayersOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { getMatchListOptions } from "@/api/getMatchListOptions";
import { queryClient } from "@/api/queryClient";

// Both limits keep background requests far below the account's rate limit.
const maxCompetitionCount = 30;
const staleTime = 5 * 60_000;

async function prefetchCompetition(competitionId: string): Promise<void> {
  const path = { competitionId };
  await Promise.all([
    queryClient.prefetchQuery({ ...getCompetitionOptions({ path }), staleTime }),
    queryClient.prefetchQuery({ ...getLeaderboardOptions({ path }), staleTime }),
    queryClient.prefetchQuery({ ...listPlayersOptions({ path }), staleTime }),
    queryClient.prefetchInfiniteQuery({ ...getMatchListOptions(competitionId), staleTime }),
  ]);
}

async function prefetchInSequence(competitionIds: string[], signal: AbortSignal): Promise<void> {
  for (const competitionId of competitionIds) {
    if (signal.aborted) return;
    await prefetchCompetition(competitionId);
  }
}

/** Caches the tabs of each listed competition, so that it opens at once and without a connection. */
export function usePrefetchCompetitions(): void {
  const { data, dataUpdatedAt } = useQuery(listCompetitionsOptions());

  useEffect(() => {
    if (!data) return;
    const competitionIds = [...data.items]
      .sort((a, b) => Number(a.archived) - Number(b.archived))
      .slice(0, maxCompetitionCount)
      .map(({ id }) => id);
    const controller = new AbortController();
    void prefetchInSequence(competitionIds, controller.signal);
    return () => controller.abort();
  }, [data, dataUpdatedAt]);
}
