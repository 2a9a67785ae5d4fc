import { hasRole } from "@laurel/core";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  listCompetitionInvitationsOptions,
  listPlayersOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { useCompetition } from "@/features/competitions/useCompetition";
import { useCompetitionId } from "@/features/competitions/useCompetitionId";
import { spacing } from "@/theme";
import { Notice } from "@/ui/Notice";
import { QueryFallback } from "@/ui/QueryFallback";
import { RefreshErrorNotice } from "@/ui/RefreshErrorNotice";
import { attachInvitations } from "./roster";
import { RosterList } from "./RosterList";
import { RosterSkeleton } from "./RosterSkeleton";

export function PlayersScreen(): ReactElement {
  const queryClient = useQueryClient();
  const competitionId = useCompetitionId();
  const { data: competition } = useCompetition();
  const isAdmin = competition !== undefined && hasRole(competition.role, "admin");
  const playersQuery = useQuery(listPlayersOptions({ path: { competitionId } }));
  const invitationsQuery = useQuery({
    ...listCompetitionInvitationsOptions({ path: { competitionId } }),
    enabled: isAdmin,
  });

  if (!competition || !playersQuery.data) {
    return <QueryFallback query={playersQuery} skeleton={<RosterSkeleton />} />;
  }

  const invitations = isAdmin && invitationsQuery.data ? invitationsQuery.data.items : [];
  return (
    <RosterList
      competition={competition}
      players={attachInvitations(playersQuery.data.items, invitations)}
      invitations={invitations}
      notice={
        isAdmin && invitationsQuery.isError && !playersQuery.isError ? (
          <Notice
            tone="error"
            message="Couldn’t load the pending invitations."
            onRetry={() => void invitationsQuery.refetch()}
            style={styles.notice}
          />
        ) : (
          <RefreshErrorNotice query={playersQuery} style={styles.notice} />
        )
      }
      onRefresh={() => invalidateCompetition(queryClient, competitionId)}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.lg, marginHorizontal: spacing.gutter },
});
