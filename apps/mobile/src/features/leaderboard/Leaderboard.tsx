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
import { useLastFocusedValue } from "./useLastFocusedValue";
import { usePinnedRow } from "./usePinnedRow";

// Outlasts the slide between tabs, during which the rows start to move.
const ROW_TRANSITION = LinearTransition.duration(600);

type LeaderboardProps = {
  competition: Competition;
  entries: LeaderboardEntry[];
  notice: ReactNode;
  onRefresh: () => Promise<unknown>;
};

export function Leaderboard({
  competition,
  entries: latestEntries,
  notice,
  onRefresh,
}: LeaderboardProps): ReactElement {
  const styles = useStyles();
  // A result is saved on another screen, so the rows wait to move until they can be seen.
  const entries = useLastFocusedValue(latestEntries);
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
        renderItem={({ item }) => (
          <View style={styles.row}>
            <LeaderboardRow {...getEntryProps(item)} />
          </View>
        )}
        itemLayoutAnimation={ROW_TRANSITION}
        windowSize={7}
        // Android's default detaches views outside the viewport, which a moving row may cross.
        removeClippedSubviews={false}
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
  // Opaque, so that two rows stay legible while they pass each other.
  row: { backgroundColor: colors.background },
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
