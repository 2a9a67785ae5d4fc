import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import type { Competition, Match } from "@/api/generated/types.gen";
import { getMatchListOptions } from "@/api/getMatchListOptions";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { formatDayHeading } from "@/format/dates";
import { useIsOnline } from "@/services/network";
import { spacing } from "@/theme";
import { Notice } from "@/ui/Notice";
import { QueryFallback } from "@/ui/QueryFallback";
import { RefreshErrorNotice } from "@/ui/RefreshErrorNotice";
import { ScrollContent } from "@/ui/ScrollContent";
import { SectionLabel } from "@/ui/SectionLabel";
import { Skeleton } from "@/ui/Skeleton";
import { useRefreshControl } from "@/ui/useRefreshControl";
import { dropLaterPages } from "../matchCache";
import { MatchCardSkeleton } from "../MatchCardSkeleton";
import { VoidSheet } from "../void/VoidSheet";
import { groupByDay, type MatchListItem } from "./groupByDay";
import { MatchListCard } from "./MatchListCard";
import { MatchListSkeleton } from "./MatchListSkeleton";

type MatchListProps = {
  competition: Competition;
  isPendingOnly: boolean;
  highlightedMatchId: string | undefined;
  filterControl: ReactNode;
  emptyState: ReactElement;
};

export function MatchList({
  competition,
  isPendingOnly,
  highlightedMatchId,
  filterControl,
  emptyState,
}: MatchListProps): ReactElement {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(
    getMatchListOptions(competition.id, isPendingOnly ? { status: "pending" } : undefined),
  );
  const refreshControl = useRefreshControl(refreshList);
  const [matchToVoid, setMatchToVoid] = useState<Match | null>(null);

  useEffect(() => () => dropLaterPages(queryClient, competition.id), [queryClient, competition.id]);

  function refreshList(): Promise<void> {
    dropLaterPages(queryClient, competition.id);
    return invalidateCompetition(queryClient, competition.id);
  }

  // Joins a running refetch, which would otherwise be cancelled, and then loads the next page.
  async function loadNextPage(): Promise<void> {
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderItem({ item }: { item: MatchListItem }): ReactElement {
    if (item.type === "day") {
      return <SectionLabel style={styles.day}>{formatDayHeading(item.day)}</SectionLabel>;
    }
    return (
      <View style={styles.card}>
        <MatchListCard
          match={item.match}
          competition={competition}
          isHighlighted={item.match.id === highlightedMatchId}
          onVoid={setMatchToVoid}
        />
      </View>
    );
  }

  if (!query.data) {
    return (
      <>
        {filterControl ? <View style={styles.pinnedFilter}>{filterControl}</View> : null}
        <QueryFallback query={query} skeleton={<MatchListSkeleton />} />
      </>
    );
  }

  const items = groupByDay(query.data.pages.flatMap((page) => page.items));
  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={refreshList}>
        {filterControl}
        <RefreshErrorNotice query={query} />
        {emptyState}
      </ScrollContent>
    );
  }
  return (
    <>
      <FlatList
        data={items}
        keyExtractor={({ key }) => key}
        renderItem={renderItem}
        windowSize={7}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetchNextPageError) void loadNextPage();
        }}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {filterControl ? <View style={styles.headerItem}>{filterControl}</View> : null}
            <RefreshErrorNotice query={query} style={styles.headerItem} />
          </>
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <NextPageStatus
              errorMessage={
                query.isFetchNextPageError && !query.isFetching ? query.error.message : undefined
              }
              onRetry={() => void loadNextPage()}
            />
          ) : null
        }
      />
      {matchToVoid && <VoidSheet match={matchToVoid} onClose={() => setMatchToVoid(null)} />}
    </>
  );
}

type NextPageStatusProps = { errorMessage: string | undefined; onRetry: () => void };

function NextPageStatus({ errorMessage, onRetry }: NextPageStatusProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice message="Older matches load when you are back online." />;
  if (errorMessage) return <Notice tone="error" message={errorMessage} onRetry={onRetry} />;
  return (
    <Skeleton>
      <MatchCardSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  pinnedFilter: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  headerItem: { marginTop: spacing.sm, marginBottom: spacing.xs },
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  card: { paddingBottom: spacing.sm },
});
