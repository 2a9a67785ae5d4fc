import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { getPlayerOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { Competition } from "@/api/generated/types.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { formatRating } from "@/format/numbers";
import { EmptyState } from "@/ui/EmptyState";
import { GoneState } from "@/ui/GoneState";
import { QueryFallback } from "@/ui/QueryFallback";
import { RefreshErrorNotice } from "@/ui/RefreshErrorNotice";
import { ScrollContent } from "@/ui/ScrollContent";
import { HeadToHeadList } from "./HeadToHeadList";
import { PlayerDetailSkeleton } from "./PlayerDetailSkeleton";
import { PlayerStats } from "./PlayerStats";
import { PlayerSummary } from "./PlayerSummary";
import { RatingHistory } from "./RatingHistory";
import { RecentMatches } from "./RecentMatches";

export function PlayerDetailBody({ competition }: { competition: Competition }): ReactElement {
  const queryClient = useQueryClient();
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  const path = { competitionId: competition.id, playerId };
  const query = useQuery(getPlayerOptions({ path }));
  const player = query.data;

  if (query.error?.status === 404) {
    return <GoneState title="No such player" message="They aren’t in this competition." />;
  }
  if (!player) return <QueryFallback query={query} skeleton={<PlayerDetailSkeleton />} />;

  return (
    <ScrollContent
      onRefresh={() => invalidateCompetition(queryClient, competition.id)}
      contentStyle={styles.content}
    >
      <RefreshErrorNotice query={query} />
      <PlayerSummary player={player} isOwn={player.id === competition.playerId} />
      {player.played === 0 ? (
        <EmptyState
          icon={ChartLine}
          title="No rated matches yet"
          message={`Everyone starts at ${formatRating(player.rating)}. Play a match and the chart begins.`}
        />
      ) : (
        <>
          <RatingHistory {...path} />
          <PlayerStats player={player} />
          <HeadToHeadList competitionId={competition.id} opponents={player.headToHead} />
        </>
      )}
      <RecentMatches {...path} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
