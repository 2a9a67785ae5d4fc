import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  listCompetitionsOptions,
  listInvitationsOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { formatCount } from "@/format/numbers";
import { spacing } from "@/theme";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { QueryFallback } from "@/ui/QueryFallback";
import { RefreshErrorNotice } from "@/ui/RefreshErrorNotice";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { ArchivedCompetitions } from "./ArchivedCompetitions";
import { CompetitionCard } from "./CompetitionCard";
import { CompetitionsSkeleton } from "./CompetitionsSkeleton";
import { HomeHeader } from "./HomeHeader";

function openCreateForm(): void {
  router.push("/competitions/new");
}

export function CompetitionsScreen(): ReactElement {
  const competitionsQuery = useQuery(listCompetitionsOptions());
  const invitationsQuery = useQuery(listInvitationsOptions());
  const competitions = competitionsQuery.data?.items;

  const invitationCount = invitationsQuery.data?.items.length ?? 0;
  const header = <HomeHeader invitationCount={invitationCount} />;

  if (!competitions) {
    return (
      <Screen header={header}>
        <QueryFallback query={competitionsQuery} skeleton={<CompetitionsSkeleton />} />
      </Screen>
    );
  }

  const isEmpty = competitions.length === 0;
  const activeCompetitions = competitions.filter(({ archived }) => !archived);
  const archivedCompetitions = competitions.filter(({ archived }) => archived);

  return (
    <Screen
      header={header}
      footer={
        !isEmpty && (
          <Button label="New competition" icon={Plus} requiresConnection onPress={openCreateForm} />
        )
      }
    >
      <ScrollContent
        onRefresh={() => Promise.all([competitionsQuery.refetch(), invitationsQuery.refetch()])}
        contentStyle={styles.content}
      >
        <RefreshErrorNotice query={competitionsQuery} />
        {isEmpty && (
          <EmptyState
            symbol="?"
            title="Who is really the best?"
            message="Pick a game, add the people you play with and enter results. Laurel keeps the ratings."
          >
            <Button
              label="Create your first competition"
              requiresConnection
              onPress={openCreateForm}
            />
            {invitationCount > 0 && (
              <Button
                label={`See ${formatCount(invitationCount, "invitation")}`}
                variant="accent"
                icon={Mail}
                onPress={() => router.push("/invitations")}
              />
            )}
          </EmptyState>
        )}
        {activeCompetitions.map((competition) => (
          <CompetitionCard key={competition.id} competition={competition} />
        ))}
        {archivedCompetitions.length > 0 && (
          <ArchivedCompetitions competitions={archivedCompetitions} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
});
