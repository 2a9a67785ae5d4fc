import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { getMatchListOptions } from "@/api/getMatchListOptions";
import { MatchCard } from "@/features/matches/MatchCard";
import { MatchCardSkeleton } from "@/features/matches/MatchCardSkeleton";
import { Button } from "@/ui/Button";
import { InlineFallback } from "@/ui/InlineFallback";
import { Section } from "@/ui/Section";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";

const PAGE_SIZE = 10;

type RecentMatchesProps = { competitionId: string; playerId: string };

export function RecentMatches({
  competitionId,
  playerId,
}: RecentMatchesProps): ReactElement | null {
  const query = useInfiniteQuery(
    getMatchListOptions(competitionId, { playerId, limit: PAGE_SIZE }),
  );
  const matches = query.data?.pages.flatMap(({ items }) => items);
  const loadNextPage = () => void query.fetchNextPage();
  if (matches?.length === 0) return null;

  return (
    <Section label="Recent matches">
      {matches ? (
        matches.map((match) => <MatchCard key={match.id} match={match} focusPlayerId={playerId} />)
      ) : (
        <InlineFallback query={query}>
          <MatchCardSkeleton />
        </InlineFallback>
      )}
      {query.isFetchNextPageError && (
        <SubmitErrorNotice error={query.error} onRetry={loadNextPage} />
      )}
      {query.hasNextPage && (
        <Button
          label="Earlier matches"
          variant="secondary"
          isCompact
          isLoading={query.isFetchingNextPage}
          requiresConnection
          onPress={loadNextPage}
        />
      )}
    </Section>
  );
}
