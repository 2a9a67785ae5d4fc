import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CompetitionGate } from "@/features/competitions/CompetitionGate";
import { radii, spacing } from "@/theme";
import { Header } from "@/ui/Header";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@/ui/Skeleton";
import { MatchGate } from "../MatchGate";
import { MatchDetail } from "./MatchDetail";

export function MatchScreen(): ReactElement {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return (
    <CompetitionGate header={<Header />} skeleton={<MatchSkeleton />}>
      {(competition) => (
        <MatchGate
          matchId={matchId}
          header={<Header caption={competition.name} />}
          skeleton={<MatchSkeleton />}
        >
          {(match, query) => <MatchDetail competition={competition} match={match} query={query} />}
        </MatchGate>
      )}
    </CompetitionGate>
  );
}

function MatchSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="auto" height={140} radius={radii.md} style={styles.panel} />
      <SkeletonRows rowCount={2} leadingSize={18} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: spacing.gutter, marginTop: spacing.sm, marginBottom: spacing.xxl },
});
