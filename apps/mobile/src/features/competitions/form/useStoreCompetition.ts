import { useQueryClient } from "@tanstack/react-query";
import { getCompetitionOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { Competition } from "@/api/generated/types.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";

/** Returns a function that caches a saved competition, so that the next screen shows it at once. */
export function useStoreCompetition(): (competition: Competition) => void {
  const queryClient = useQueryClient();
  return (competition) => {
    const { queryKey } = getCompetitionOptions({ path: { competitionId: competition.id } });
    queryClient.setQueryData(queryKey, competition);
    void invalidateCompetition(queryClient, competition.id);
  };
}
