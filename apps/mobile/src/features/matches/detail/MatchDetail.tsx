import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Hourglass from "lucide-react-native/icons/hourglass";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import { useState, type ReactElement } from "react";
import { FlatList, View } from "react-native";
import type { Competition, Match } from "@/api/generated/types.gen";
import { createThemedStyles, spacing } from "@/theme";
import { Button } from "@/ui/Button";
import { Header } from "@/ui/Header";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { RefreshErrorNotice } from "@/ui/RefreshErrorNotice";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { SectionLabel } from "@/ui/SectionLabel";
import { TextLink } from "@/ui/TextLink";
import { useRefreshControl } from "@/ui/useRefreshControl";
import { getMatchPermissions } from "../matchPermissions";
import { isStruckThrough } from "../matchTexts";
import { listParticipants } from "../participants";
import { RejectButton } from "../RejectButton";
import { ReviewButtons } from "../ReviewButtons";
import { VoidSheet } from "../void/VoidSheet";
import { listMatchEvents } from "./listMatchEvents";
import { MatchPanel } from "./MatchPanel";
import { MatchTimeline } from "./MatchTimeline";
import { ParticipantRow } from "./ParticipantRow";

type MatchDetailProps = { competition: Competition; match: Match; query: UseQueryResult<Match> };

export function MatchDetail({ competition, match, query }: MatchDetailProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(query.refetch);
  const [isVoiding, setIsVoiding] = useState(false);
  const { canReview, canWithdraw, canVoid, canEnterAgain } = getMatchPermissions(
    match,
    competition,
  );
  const competitionPath = `/competitions/${competition.id}` as const;

  function renderFooter(): ReactElement | null {
    if (canReview) return <ReviewButtons match={match} />;
    if (!canWithdraw && !canEnterAgain) return null;
    return (
      <View style={styles.buttons}>
        {canWithdraw && <RejectButton match={match} label="Withdraw" style={styles.button} />}
        {canEnterAgain && (
          <Button
            label="Enter again"
            icon={canWithdraw ? undefined : Repeat}
            requiresConnection
            onPress={() => router.push(`${competitionPath}/enter-result?copyMatchId=${match.id}`)}
            style={styles.button}
          />
        )}
      </View>
    );
  }

  return (
    <Screen header={<Header caption={competition.name} />} footer={renderFooter()}>
      <FlatList
        data={listParticipants(match)}
        keyExtractor={({ playerId }) => playerId}
        renderItem={({ item }) => (
          <ParticipantRow
            participant={item}
            isStruckThrough={isStruckThrough(match)}
            onPress={() => router.push(`${competitionPath}/player/${item.playerId}`)}
          />
        )}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.header}>
            <RefreshErrorNotice query={query} />
            <MatchPanel match={match} />
            {match.status === "pending" && (
              <Notice icon={Hourglass} message="This counts once an admin approves it." />
            )}
            <SectionLabel>
              {match.scoreOrder === "ascending" ? "Result · lowest score wins" : "Result"}
            </SectionLabel>
          </View>
        }
        ListFooterComponent={
          <>
            <View style={styles.history}>
              <Section label="History">
                <MatchTimeline events={listMatchEvents(match, competition.playerId)} />
              </Section>
              {match.correctedMatchId !== null && (
                <TextLink
                  label="See the match it replaced"
                  onPress={() => router.push(`${competitionPath}/match/${match.correctedMatchId}`)}
                />
              )}
            </View>
            {canVoid && (
              <View style={styles.actions}>
                <ListRow
                  title="Correct result"
                  subtitle="Change the players, the result or the time."
                  icon={Pencil}
                  requiresConnection
                  onPress={() =>
                    router.push(`${competitionPath}/enter-result?correctMatchId=${match.id}`)
                  }
                />
                <ListRow
                  title="Void match"
                  subtitle="Take it out of the ratings."
                  icon={Ban}
                  isDestructive
                  hasDivider={false}
                  requiresConnection
                  onPress={() => setIsVoiding(true)}
                />
              </View>
            )}
          </>
        }
      />
      {isVoiding && <VoidSheet match={match} onClose={() => setIsVoiding(false)} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  history: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  buttons: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1 },
  actions: { paddingBottom: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
