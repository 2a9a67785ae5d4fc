import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from "@tanstack/react-query";
import type { ApiError } from "./ApiError";
import { listMatchesInfiniteQueryKey } from "./generated/@tanstack/react-query.gen";
import { listMatches } from "./generated/sdk.gen";
import type { ListMatchesData, MatchList } from "./generated/types.gen";

type Cursor = string | null;
type MatchListOptions = UseInfiniteQueryOptions<
  MatchList,
  ApiError,
  InfiniteData<MatchList>,
  QueryKey,
  Cursor
>;

/** Options for `useInfiniteQuery`. Without a filter, this is the list kept for offline reading. */
export function getMatchListOptions(
  competitionId: string,
  filter?: ListMatchesData["query"],
): MatchListOptions {
  const path = { competitionId };
  return {
    queryKey: listMatchesInfiniteQueryKey({ path, query: filter }),
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...filter, cursor: pageParam ?? undefined };
      const { data } = await listMatches({ path, query, signal });
      return data;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}
