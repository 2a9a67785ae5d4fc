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
const MAX_COMPETITION_COUNT = 30;
const STALE_TIME_MS = 5 * 60_000;

async function prefetchCompetition(competitionId: string): Promise<void> {
  const path = { competitionId };
  await Promise.all([
    queryClient.prefetchQuery({ ...getCompetitionOptions({ path }), staleTime: STALE_TIME_MS }),
    queryClient.prefetchQuery({ ...getLeaderboardOptions({ path }), staleTime: STALE_TIME_MS }),
    queryClient.prefetchQuery({ ...listPlayersOptions({ path }), staleTime: STALE_TIME_MS }),
    queryClient.prefetchInfiniteQuery({
      ...getMatchListOptions(competitionId),
      staleTime: STALE_TIME_MS,
    }),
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
      .slice(0, MAX_COMPETITION_COUNT)
      .map(({ id }) => id);
    const controller = new AbortController();
    void prefetchInSequence(competitionIds, controller.signal);
    return () => controller.abort();
  }, [data, dataUpdatedAt]);
}
