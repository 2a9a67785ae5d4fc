import { useQueryClient } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import { listCompetitionsQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import type { Competition } from "@/api/generated/types.gen";
import { GoneState } from "@/ui/GoneState";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";
import { useCompetition } from "./useCompetition";

type CompetitionGateProps = {
  /** Shown with the loading, error and gone states. */
  header: ReactElement;
  skeleton: ReactElement;
  children: (competition: Competition) => ReactElement;
};

/** Renders `children` once the route's competition has loaded, and a whole Screen until then. */
export function CompetitionGate({
  header,
  skeleton,
  children,
}: CompetitionGateProps): ReactElement {
  const queryClient = useQueryClient();
  const query = useCompetition();
  const isGone = query.error?.status === 404;

  useEffect(() => {
    if (isGone) void queryClient.invalidateQueries({ queryKey: listCompetitionsQueryKey() });
  }, [isGone, queryClient]);

  if (query.data && !isGone) return children(query.data);

  return (
    <Screen header={header}>
      {isGone ? <GoneState /> : <QueryFallback query={query} skeleton={skeleton} />}
    </Screen>
  );
}
