import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import Info from "lucide-react-native/icons/info";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import type { Competition, LeaderboardEntry } from "@/api/generated/types.gen";
import { createThemedStyles, sizes, spacing } from "@/theme";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Section } from "@/ui/Section";
import { Switch } from "@/ui/Switch";
import { Text } from "@/ui/Text";
import { TextLink } from "@/ui/TextLink";
import { useRefreshControl } from "@/ui/useRefreshControl";
import { arrangeLeaderboard } from "./arrangeLeaderboard";
import { FirstSteps } from "./FirstSteps";
import { LeaderboardRow, type EntryProps } from "./LeaderboardRow";
import { LeaderPanel } from "./LeaderPanel";
import { RdSheet } from "./RdSheet";
import { usePinnedRow } from "./usePinnedRow";

const ROW_TRANSITION = LinearTransition.duration(350);

type LeaderboardProps = {
  competition: Competition;
  entries: LeaderboardEntry[];
  notice: ReactNode;
  onRefresh: () => Promise<unknown>;
};

export function Leaderboard({
  competition,
  entries,
  notice,
  onRefresh,
}: LeaderboardProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const [hidesProvisional, setHidesProvisional] = useState(false);
  const [explainedEntry, setExplainedEntry] = useState<LeaderboardEntry | null>(null);

  const isGlicko = competition.system !== "elo";
  const hasRanks = entries.some(({ rank }) => rank !== null);
  const canHideProvisional = isGlicko && hasRanks;
  const isFiltered = canHideProvisional && hidesProvisional;
  const { leader, rows } = arrangeLeaderboard(entries, isFiltered);
  const { pinnedEntry, listProps } = usePinnedRow(rows, competition.playerId);
  const exampleEntry =
    entries.find(({ playerId }) => playerId === competition.playerId) ?? entries[0];

  function openPlayer({ playerId }: LeaderboardEntry): void {
    router.push(`/competitions/${competition.id}/player/${playerId}`);
  }

  function getEntryProps(entry: LeaderboardEntry): EntryProps {
    const isOwn = entry.playerId === competition.playerId;
    return { entry, isOwn, onOpen: openPlayer, onExplainRd: setExplainedEntry };
  }

  return (
    <>
      <Animated.FlatList
        data={rows}
        keyExtractor={({ playerId }) => playerId}
        renderItem={({ item }) => <LeaderboardRow {...getEntryProps(item)} />}
        itemLayoutAnimation={ROW_TRANSITION}
        windowSize={7}
        {...listProps}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.header}>
            {notice}
            {!hasRanks && <FirstSteps competition={competition} />}
            {leader && <LeaderPanel {...getEntryProps(leader)} />}
            <View style={styles.toolbar}>
              <Text variant="label" color="textMuted">
                {hasRanks ? "Games · W–D–L" : "Starting ratings"}
              </Text>
              {canHideProvisional && (
                <Switch
                  label="Hide provisional"
                  value={hidesProvisional}
                  onChange={setHidesProvisional}
                />
              )}
            </View>
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {isFiltered && !leader && rows.length === 0 && (
              <EmptyState
                isCompact
                icon={Hourglass}
                title="Everyone is still provisional"
                message="Ratings settle as people play more games."
              >
                <Button
                  label="Show everyone"
                  variant="secondary"
                  onPress={() => setHidesProvisional(false)}
                />
              </EmptyState>
            )}
            {isGlicko && exampleEntry && (
              <TextLink
                label="What do RD and provisional mean?"
                icon={Info}
                onPress={() => setExplainedEntry(exampleEntry)}
              />
            )}
            {competition.description !== null && (
              <Section label="About">
                <Text color="textMuted">{competition.description}</Text>
              </Section>
            )}
          </View>
        }
      />
      {pinnedEntry && (
        // Keeps the user's own row in view until the list is scrolled to it.
        <View aria-hidden style={styles.pinnedRow}>
          <LeaderboardRow {...getEntryProps(pinnedEntry)} />
        </View>
      )}
      {explainedEntry && (
        <RdSheet player={explainedEntry} onClose={() => setExplainedEntry(null)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  toolbar: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
  },
  pinnedRow: {
    position: "absolute",
    bottom: -1,
    width: "100%",
    borderTopWidth: 1,
    borderTopColor: colors.accent,
    backgroundColor: colors.background,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
}));
