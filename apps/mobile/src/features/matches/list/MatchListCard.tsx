import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Competition, Match } from "@/api/generated/types.gen";
import { formatTime } from "@/format/dates";
import { joinDetails } from "@/format/text";
import { useIsOnline } from "@/services/network";
import { sizes, spacing } from "@/theme";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { MatchCard } from "../MatchCard";
import { getMatchPermissions } from "../matchPermissions";
import { formatActor, formatStatusNote } from "../matchTexts";
import { RejectButton } from "../RejectButton";
import { ReviewButtons } from "../ReviewButtons";

type MatchListCardProps = {
  match: Match;
  competition: Competition;
  isHighlighted: boolean;
  onVoid: (match: Match) => void;
};

/** A MatchCard with its reporter and the actions that the user may take. */
export function MatchListCard({
  match,
  competition,
  isHighlighted,
  onVoid,
}: MatchListCardProps): ReactElement {
  const { playerId } = competition;
  const { canReview, canWithdraw, canVoid } = getMatchPermissions(match, competition);

  function renderControls(): ReactElement | null {
    if (canReview) return <ReviewButtons match={match} isCompact />;
    if (canWithdraw) return <RejectButton match={match} label="Withdraw" isCompact />;
    return null;
  }

  return (
    <MatchCard
      match={match}
      focusPlayerId={playerId}
      caption={joinDetails(
        formatTime(match.playedAt),
        `by ${formatActor(match.enteredBy, playerId)}`,
      )}
      note={formatStatusNote(match, playerId)}
      isHighlighted={isHighlighted}
      action={canVoid && <VoidButton onPress={() => onVoid(match)} />}
    >
      {renderControls()}
    </MatchCard>
  );
}

function VoidButton({ onPress }: { onPress: () => void }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Pressable
      aria-label="Void"
      disabled={!isOnline}
      onPress={onPress}
      style={[styles.voidButton, !isOnline && styles.disabled]}
    >
      <Text variant="label" color="negative">
        Void
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  voidButton: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
  disabled: { opacity: 0.4 },
});
