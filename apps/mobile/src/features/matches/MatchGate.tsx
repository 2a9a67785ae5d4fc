import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { getMatchOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { Match } from "@/api/generated/types.gen";
import { useCompetitionId } from "@/features/competitions/useCompetitionId";
import { GoneState } from "@/ui/GoneState";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";

type MatchGateProps = {
  matchId: string;
  /** Shown with the loading, error and gone states. */
  header: ReactElement;
  skeleton: ReactElement;
  children: (match: Match, query: UseQueryResult<Match>) => ReactElement;
};

/** Renders `children` once the match has loaded, and a whole Screen until then. */
export function MatchGate({ matchId, header, skeleton, children }: MatchGateProps): ReactElement {
  const competitionId = useCompetitionId();
  const query = useQuery(getMatchOptions({ path: { competitionId, matchId } }));
  const isGone = query.error?.status === 404;
  if (query.data && !isGone) return children(query.data, query);

  return (
    <Screen header={header}>
      {isGone ? (
        <GoneState
          title="This match isn’t here"
          message="The link may be wrong, or the competition that it belonged to was deleted."
        />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
