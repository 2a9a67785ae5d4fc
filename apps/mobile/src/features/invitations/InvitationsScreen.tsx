import { useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { listInvitationsOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { Invitation } from "@/api/generated/types.gen";
import { Header } from "@/ui/Header";
import { QueryFallback } from "@/ui/QueryFallback";
import { RefreshErrorNotice } from "@/ui/RefreshErrorNotice";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { InvitationCard } from "./InvitationCard";
import { InvitationsSkeleton } from "./InvitationsSkeleton";
import { NoInvitations } from "./NoInvitations";

export function InvitationsScreen(): ReactElement {
  const queryClient = useQueryClient();
  const query = useQuery(listInvitationsOptions());
  const invitations = query.data?.items;

  function removeInvitation(invitation: Invitation): void {
    queryClient.setQueryData(
      listInvitationsOptions().queryKey,
      (list) => list && { ...list, items: list.items.filter(({ id }) => id !== invitation.id) },
    );
    // With nothing left to answer, the new competition is what the user wants to see.
    if (invitation.status === "accepted" && invitations?.length === 1) {
      router.replace(`/competitions/${invitation.competitionId}/leaderboard`);
    }
  }

  return (
    <Screen header={<Header largeTitle="Invitations" />}>
      {invitations ? (
        <ScrollContent onRefresh={query.refetch}>
          <RefreshErrorNotice query={query} />
          {invitations.length === 0 && <NoInvitations />}
          {invitations.map((invitation) => (
            <InvitationCard
              key={invitation.id}
              invitation={invitation}
              onClosed={removeInvitation}
            />
          ))}
        </ScrollContent>
      ) : (
        <QueryFallback query={query} skeleton={<InvitationsSkeleton />} />
      )}
    </Screen>
  );
}
