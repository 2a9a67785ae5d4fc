import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { getLeaderboardOptions } from "@/api/generated/@tanstack/react-query.gen";
import { useCompetition } from "@/features/competitions/useCompetition";
import { useCompetitionId } from "@/features/competitions/useCompetitionId";
import { spacing } from "@/theme";
import { QueryFallback } from "@/ui/QueryFallback";
import { RefreshErrorNotice } from "@/ui/RefreshErrorNotice";
import { Leaderboard } from "./Leaderboard";
import { LeaderboardSkeleton } from "./LeaderboardSkeleton";

export function LeaderboardScreen(): ReactElement {
  const competitionId = useCompetitionId();
  const competitionQuery = useCompetition();
  const leaderboardQuery = useQuery(getLeaderboardOptions({ path: { competitionId } }));

  if (!competitionQuery.data || !leaderboardQuery.data) {
    return <QueryFallback query={leaderboardQuery} skeleton={<LeaderboardSkeleton />} />;
  }
  return (
    <Leaderboard
      competition={competitionQuery.data}
      entries={leaderboardQuery.data.items}
      notice={<RefreshErrorNotice query={leaderboardQuery} style={styles.notice} />}
      onRefresh={() => Promise.all([leaderboardQuery.refetch(), competitionQuery.refetch()])}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
