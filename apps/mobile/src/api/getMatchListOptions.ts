import { listMatchesInfiniteOptions } from "./generated/@tanstack/react-query.gen";
import type { ListMatchesData, MatchList } from "./generated/types.gen";

type MatchListOptions = ReturnType<typeof listMatchesInfiniteOptions>;

/** Options for `useInfiniteQuery`. Without a filter, this is the list kept for offline reading. */
export function getMatchListOptions(
  competitionId: string,
  filter?: ListMatchesData["query"],
): MatchListOptions {
  return {
    ...listMatchesInfiniteOptions({ path: { competitionId }, query: filter }),
    initialPageParam: { path: { competitionId } },
    getNextPageParam: (page: MatchList) => page.nextCursor,
  };
}
