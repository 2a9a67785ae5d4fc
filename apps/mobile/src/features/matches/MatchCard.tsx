import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getMatchOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { Match } from "@/api/generated/types.gen";
import { useCompetitionId } from "@/features/competitions/useCompetitionId";
import { formatDateTime } from "@/format/dates";
import { formatCount } from "@/format/numbers";
import { joinLabelParts } from "@/format/text";
import { radii, sizes, spacing } from "@/theme";
import { Card } from "@/ui/Card";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { getStatusLabel, isStruckThrough } from "./matchTexts";
import { ParticipantLine } from "./ParticipantLine";
import { collapseParticipants, describeParticipant, listParticipants } from "./participants";
import { StatusChip } from "./StatusChip";

type MatchCardProps = {
  match: Match;
  /** The player whose row stays visible when a long match is collapsed. */
  focusPlayerId: string;
  /** Replaces the date and time. */
  caption?: string;
  note?: string | null;
  isHighlighted?: boolean;
  /** A control beside the status. */
  action?: ReactNode;
  /** Controls below the participants. */
  children?: ReactNode;
};

/** Opens its match when pressed. */
export function MatchCard({
  match,
  focusPlayerId,
  caption,
  note,
  isHighlighted,
  action,
  children,
}: MatchCardProps): ReactElement {
  const queryClient = useQueryClient();
  const competitionId = useCompetitionId();
  const captionText = caption ?? formatDateTime(match.playedAt);
  const participants = listParticipants(match);
  const shownParticipants = collapseParticipants(participants, focusPlayerId);
  const hasTeams = participants.length > match.sides.length;
  const hiddenCount = participants.length - shownParticipants.length;
  const remainder = hiddenCount > 0 && `and ${formatCount(hiddenCount, "more player")}`;

  function openMatch(): void {
    // Lets the match open at once, and offline.
    const { queryKey } = getMatchOptions({ path: { competitionId, matchId: match.id } });
    queryClient.setQueryData(queryKey, match);
    router.push(`/competitions/${competitionId}/match/${match.id}`);
  }

  return (
    <Card isHighlighted={isHighlighted} style={styles.card}>
      {/* Lies behind the content, because a button cannot contain the card's other buttons. */}
      <Pressable
        aria-label={joinLabelParts(
          `${getStatusLabel(match)} match`,
          captionText,
          ...shownParticipants.map(describeParticipant),
          remainder,
          note,
        )}
        feedback="highlight"
        onPress={openMatch}
        style={styles.target}
      />
      <View style={styles.header}>
        <View aria-hidden style={styles.caption}>
          <Text variant="meta" color="textMuted" numberOfLines={2}>
            {captionText}
          </Text>
        </View>
        {action}
        <View aria-hidden style={styles.status}>
          <StatusChip match={match} />
        </View>
      </View>
      <View aria-hidden style={styles.body}>
        {shownParticipants.map((participant, index) => (
          <View
            key={participant.playerId}
            style={hasTeams && index > 0 && participant.isFirstOfSide && styles.nextTeam}
          >
            <ParticipantLine participant={participant} isStruckThrough={isStruckThrough(match)} />
          </View>
        ))}
        {remainder && (
          <Text variant="caption" color="textMuted">
            {remainder}
          </Text>
        )}
        {note ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.controls}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.md },
  target: { position: "absolute", inset: 0, borderRadius: radii.md },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "box-none",
  },
  caption: { flex: 1, paddingVertical: spacing.sm, pointerEvents: "none" },
  status: { pointerEvents: "none" },
  body: { gap: spacing.xs, pointerEvents: "none" },
  nextTeam: { paddingTop: spacing.sm },
  controls: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
