import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { HeadToHead } from "@/api/generated/types.gen";
import { describeRecord, formatRecord, type WinRecord } from "@/format/numbers";
import { createThemedStyles, sizes, spacing } from "@/theme";
import { Pressable } from "@/ui/Pressable";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { TextLink } from "@/ui/TextLink";
import { useIsNarrow } from "@/ui/useIsNarrow";

const COLLAPSED_ROW_COUNT = 3;
const SEGMENT_NAMES = ["wins", "draws", "losses"] as const;

type HeadToHeadListProps = { competitionId: string; opponents: HeadToHead[] };

export function HeadToHeadList({ competitionId, opponents }: HeadToHeadListProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  // A link in place of a single row would save no space.
  const isCollapsed = !isExpanded && opponents.length > COLLAPSED_ROW_COUNT + 1;
  const shownOpponents = isCollapsed ? opponents.slice(0, COLLAPSED_ROW_COUNT) : opponents;
  const recordLength = Math.max(...opponents.map((opponent) => formatRecord(opponent).length));

  return (
    <Section label="Head to head">
      <View style={styles.rows}>
        {shownOpponents.map((opponent) => (
          <Pressable
            key={opponent.playerId}
            aria-label={`Against ${opponent.name}, ${describeRecord(opponent)}`}
            onPress={() =>
              router.push(`/competitions/${competitionId}/player/${opponent.playerId}`)
            }
            style={styles.row}
          >
            <View style={styles.name}>
              <Text variant="name" numberOfLines={2}>
                {opponent.name}
              </Text>
            </View>
            <RecordBar record={opponent} />
            <Text variant="meta" color="textMuted">
              {/* In a monospace font, equal lengths keep the bars aligned. */}
              {formatRecord(opponent).padStart(recordLength, "\u00A0")}
            </Text>
          </Pressable>
        ))}
        {isCollapsed && (
          <TextLink
            label={`Show ${opponents.length - COLLAPSED_ROW_COUNT} more opponents`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Section>
  );
}

function RecordBar({ record }: { record: WinRecord }): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.bar, isNarrow && styles.narrowBar]}>
      {SEGMENT_NAMES.filter((name) => record[name] > 0).map((name) => (
        <View key={name} style={[styles.segment, styles[name], { flexGrow: record[name] }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rows: { marginVertical: -spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
  bar: { width: "30%", height: 6, flexDirection: "row", gap: 2 },
  narrowBar: { width: "18%" },
  segment: { minWidth: 2, borderRadius: 1 },
  wins: { backgroundColor: colors.positive },
  draws: { backgroundColor: colors.border },
  losses: { backgroundColor: colors.negative },
}));
