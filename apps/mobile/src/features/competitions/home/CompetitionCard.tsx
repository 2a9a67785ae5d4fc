import { hasRole } from "@laurel/core";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Competition } from "@/api/generated/types.gen";
import { formatRelativeDay } from "@/format/dates";
import { describeChange, formatCount, formatOrdinal, formatRating } from "@/format/numbers";
import { joinDetails, joinLabelParts } from "@/format/text";
import { createThemedStyles, sizes, spacing } from "@/theme";
import { Card } from "@/ui/Card";
import { Chip } from "@/ui/Chip";
import { getHeadingVariant } from "@/ui/getHeadingVariant";
import { Icon } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { RatingDelta } from "@/ui/RatingDelta";
import { Text } from "@/ui/Text";
import { ROLE_LABELS, SYSTEM_LABELS } from "../labels";
import { Sparkline } from "./Sparkline";

function describeStanding({ standing, rankedCount }: Competition): string {
  if (standing.rank !== null) return `${formatOrdinal(standing.rank)} of ${rankedCount}`;
  return standing.active ? "You haven’t played yet" : "You aren’t playing";
}

export function CompetitionCard({ competition }: { competition: Competition }): ReactElement {
  const styles = useStyles();
  const { id, name, role, standing, lastPlayedAt, pendingCount } = competition;
  const details = joinDetails(
    SYSTEM_LABELS[competition.system],
    competition.mode === "team" && "teams",
    lastPlayedAt ? `played ${formatRelativeDay(lastPlayedAt)}` : "no results yet",
  );
  const label = joinLabelParts(
    name,
    ROLE_LABELS[role],
    details,
    `your rating ${formatRating(standing.rating)}`,
    standing.lastChange !== null && describeChange(standing.lastChange),
    describeStanding(competition),
  );

  return (
    <Card style={styles.card}>
      <Pressable
        aria-label={label}
        feedback="highlight"
        onPress={() => router.push(`/competitions/${id}/leaderboard`)}
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <Text variant={getHeadingVariant(name, "heading")} style={styles.fill}>
            {name}
          </Text>
          <View style={styles.role}>
            <Chip label={ROLE_LABELS[role]} />
          </View>
        </View>
        <Text variant="meta" color="textMuted">
          {details}
        </Text>
        <View style={styles.standingRow}>
          <View style={styles.fill}>
            <View style={styles.ratingRow}>
              <Text variant="numberLarge" color={standing.rank === null ? "textMuted" : "text"}>
                {formatRating(standing.rating)}
              </Text>
              {standing.lastChange !== null && <RatingDelta change={standing.lastChange} />}
            </View>
            <Text variant="meta" color="textMuted">
              {describeStanding(competition)}
            </Text>
          </View>
          <Sparkline ratings={standing.sparkline} />
        </View>
      </Pressable>
      {hasRole(role, "admin") && pendingCount > 0 && (
        <Pressable
          onPress={() => router.push(`/competitions/${id}/matches`)}
          style={styles.pending}
        >
          <Text variant="captionStrong" color="accentText" style={styles.fill}>
            {formatCount(pendingCount, "result")} to approve
          </Text>
          <Icon icon={ChevronRight} color="accentText" size={sizes.iconSmall} />
        </Pressable>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, overflow: "hidden" },
  summary: { gap: 2, padding: spacing.lg },
  fill: { flex: 1 },
  titleRow: { flexDirection: "row", gap: spacing.md },
  role: { paddingTop: 3 },
  standingRow: { flexDirection: "row", alignItems: "flex-end", marginTop: spacing.md },
  ratingRow: { flexDirection: "row", alignItems: "baseline", gap: 6 },
  pending: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accentBackground,
  },
}));
