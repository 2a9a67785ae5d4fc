import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import {
  getCompetitionOptions,
  listCompetitionsOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import type { Competition } from "@/api/generated/types.gen";
import { useCompetitionId } from "./useCompetitionId";

/** The route's competition. It starts from the cached list, so it opens at once and offline. */
export function useCompetition(): UseQueryResult<Competition> {
  const competitionId = useCompetitionId();
  const listState = useQueryClient().getQueryState(listCompetitionsOptions().queryKey);

  return useQuery({
    ...getCompetitionOptions({ path: { competitionId } }),
    initialData: listState?.data?.items.find(({ id }) => id === competitionId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
  });
}
