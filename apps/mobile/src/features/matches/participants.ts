import { getDisplayedChange } from "@laurel/core";
import type { Match, SideMember } from "@/api/generated/types.gen";
import { describeChange, formatNumber, formatOrdinal } from "@/format/numbers";
import { joinLabelParts } from "@/format/text";
import { sortByPlacement } from "./matchTexts";

export type Participant = SideMember & {
  placement: number;
  score: number | null;
  /** The displayed rating change. Null unless the match is confirmed. */
  change: number | null;
  /** A side's placement and score are shown once, beside its first member. */
  isFirstOfSide: boolean;
};

const MAX_EXPANDED_COUNT = 4;
const COLLAPSED_COUNT = 3;

/** Everyone in the match, best placement first. */
export function listParticipants({ sides }: Match): Participant[] {
  return sortByPlacement(sides).flatMap(({ placement, score, members }) =>
    members.map(({ ratingChange, ...member }, index) => ({
      ...member,
      ratingChange,
      placement,
      score,
      change: ratingChange && getDisplayedChange(ratingChange.before, ratingChange.after),
      isFirstOfSide: index === 0,
    })),
  );
}

/** Cuts a long match down to its best participants and the player `focusPlayerId`. */
export function collapseParticipants(
  participants: Participant[],
  focusPlayerId: string,
): Participant[] {
  if (participants.length <= MAX_EXPANDED_COUNT) return participants;

  const leaders = participants.slice(0, COLLAPSED_COUNT);
  const focused = participants
    .slice(COLLAPSED_COUNT)
    .find(({ playerId }) => playerId === focusPlayerId);
  return focused ? [...leaders, { ...focused, isFirstOfSide: true }] : leaders;
}

/** For screen readers: "1st Maya Chen, score 11, up 9". */
export function describeParticipant({ placement, name, score, change }: Participant): string {
  return joinLabelParts(
    `${formatOrdinal(placement)} ${name}`,
    score !== null && `score ${formatNumber(score)}`,
    change !== null && describeChange(change),
  );
}
