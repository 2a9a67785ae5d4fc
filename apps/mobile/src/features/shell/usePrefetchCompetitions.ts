import { useQuery, type QueryKey } from "@tanstack/react-query";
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

/** A mounted screen fetches its own data. Repeating a failed fetch would make its error flicker. */
function isObserved({ queryKey }: { queryKey: QueryKey }): boolean {
  return queryClient.getQueryCache().find({ queryKey, type: "active" }) !== undefined;
}

async function prefetchCompetition(competitionId: string): Promise<void> {
  const path = { competitionId };
  const staleTime = STALE_TIME_MS;
  const competition = { ...getCompetitionOptions({ path }), staleTime };
  const leaderboard = { ...getLeaderboardOptions({ path }), staleTime };
  const players = { ...listPlayersOptions({ path }), staleTime };
  const matches = { ...getMatchListOptions(competitionId), staleTime };
  await Promise.all([
    isObserved(competition) ? null : queryClient.prefetchQuery(competition),
    isObserved(leaderboard) ? null : queryClient.prefetchQuery(leaderboard),
    isObserved(players) ? null : queryClient.prefetchQuery(players),
    isObserved(matches) ? null : queryClient.prefetchInfiniteQuery(matches),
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
