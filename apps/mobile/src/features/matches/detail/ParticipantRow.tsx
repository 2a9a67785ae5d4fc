import type { ReactElement } from "react";
import type { RatingChange } from "@/api/generated/types.gen";
import { formatRating, formatRd } from "@/format/numbers";
import { joinDetails, joinLabelParts } from "@/format/text";
import { createThemedStyles, sizes, spacing } from "@/theme";
import { Pressable } from "@/ui/Pressable";
import { ParticipantLine } from "../ParticipantLine";
import { describeParticipant, type Participant } from "../participants";

type ParticipantRowProps = {
  participant: Participant;
  isStruckThrough: boolean;
  onPress: () => void;
};

function formatRatings({ before, after, rdAfter }: RatingChange, separator: string): string {
  return joinDetails(
    `${formatRating(before)} ${separator} ${formatRating(after)}`,
    rdAfter !== null && formatRd(rdAfter),
  );
}

export function ParticipantRow({
  participant,
  isStruckThrough,
  onPress,
}: ParticipantRowProps): ReactElement {
  const styles = useStyles();
  const { ratingChange } = participant;
  return (
    <Pressable
      aria-label={joinLabelParts(
        describeParticipant(participant),
        ratingChange && formatRatings(ratingChange, "to"),
      )}
      feedback="highlight"
      onPress={onPress}
      style={[styles.row, participant.isFirstOfSide ? styles.firstOfSide : styles.teammate]}
    >
      <ParticipantLine
        participant={participant}
        isStruckThrough={isStruckThrough}
        isExpanded
        detail={ratingChange ? formatRatings(ratingChange, "→") : undefined}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  firstOfSide: { borderTopWidth: 1, borderTopColor: colors.border },
  teammate: { paddingTop: 0 },
}));
