import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import {
  getMatchOptions,
  listMatchesInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import type { Match, MatchList } from "@/api/generated/types.gen";

type MatchPages = InfiniteData<MatchList>;

function updateMatchLists(
  queryClient: QueryClient,
  competitionId: string,
  update: (data: MatchPages) => MatchPages,
): void {
  const queryKey = listMatchesInfiniteQueryKey({ path: { competitionId } });
  queryClient.setQueriesData<MatchPages>({ queryKey }, (data) => data && update(data));
}

/** Shows a changed match at once, without waiting for every loaded page to be refetched. */
export function storeMatch(queryClient: QueryClient, competitionId: string, match: Match): void {
  const { queryKey } = getMatchOptions({ path: { competitionId, matchId: match.id } });
  queryClient.setQueryData(queryKey, match);
  updateMatchLists(queryClient, competitionId, ({ pages, pageParams }) => ({
    pageParams,
    pages: pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (item.id === match.id ? match : item)),
    })),
  }));
}

/** A refetch loads every cached page in turn, which is wasted once the list is back at its top. */
export function dropLaterPages(queryClient: QueryClient, competitionId: string): void {
  updateMatchLists(queryClient, competitionId, ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}

export function getLatestCachedMatch(
  queryClient: QueryClient,
  competitionId: string,
): Match | undefined {
  const queryKey = listMatchesInfiniteQueryKey({ path: { competitionId } });
  return queryClient.getQueryData<MatchPages>(queryKey)?.pages[0]?.items[0];
}
