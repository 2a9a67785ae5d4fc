import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { getLatestCachedMatch } from "@/features/matches/matchCache";
import { getExpectedLineup, type Lineup } from "./lineup";

/** Reads the last match once, so that a newer one does not rearrange an open form. */
export function useExpectedLineup({ id, mode }: Competition): Lineup {
  const queryClient = useQueryClient();
  return useMemo(
    () => getExpectedLineup(mode, getLatestCachedMatch(queryClient, id)),
    [queryClient, id, mode],
  );
}
