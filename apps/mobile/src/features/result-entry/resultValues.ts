import { hasRole, type ScoreOrder } from "@laurel/core";
import type { Competition, Match } from "@/api/generated/types.gen";
import { isStruckThrough } from "@/features/matches/matchTexts";

type EntryMode = "placement" | "score";
export type SideValues = { playerIds: string[]; placement: number | null };

export type ResultValues = {
  entryMode: EntryMode;
  scoreOrder: ScoreOrder;
  sides: SideValues[];
  /** By side index. Kept apart from `sides`, so that typing a score leaves that array unchanged. */
  scores: string[];
  /** Null means the time of saving. */
  playedAt: Date | null;
  /** Why the original is voided. Used in a correction only. */
  reason: string;
};

export const EMPTY_SIDE: SideValues = { playerIds: [], placement: null };

const DEFAULT_CORRECTION_REASON = "Entered incorrectly";

function getEntryStyle(order: ScoreOrder | null): Pick<ResultValues, "entryMode" | "scoreOrder"> {
  return { entryMode: order ? "score" : "placement", scoreOrder: order ?? "descending" };
}

function getMatchValues(match: Match): ResultValues {
  return {
    ...getEntryStyle(match.scoreOrder),
    sides: match.sides.map(({ members, placement }) => ({
      playerIds: members.map(({ playerId }) => playerId),
      placement,
    })),
    scores: match.sides.map(({ score }) => (score === null ? "" : String(score))),
    playedAt: new Date(match.playedAt),
    reason: "",
  };
}

/** A member reports only their own matches, so their player is preselected. */
export function getNewValues({ role, playerId, lastScoreOrder }: Competition): ResultValues {
  const firstSide = hasRole(role, "admin") ? EMPTY_SIDE : { ...EMPTY_SIDE, playerIds: [playerId] };
  return {
    ...getEntryStyle(lastScoreOrder),
    sides: [firstSide, EMPTY_SIDE],
    scores: ["", ""],
    playedAt: null,
    reason: "",
  };
}

export function getCorrectionValues(original: Match, reason = ""): ResultValues {
  return { ...getMatchValues(original), reason: reason || DEFAULT_CORRECTION_REASON };
}

/**
 * "Enter again". A match that counts leads to a rematch, of which only the players are known.
 * A voided or rejected one is offered whole, to be put right.
 */
export function getCopiedValues(match: Match): ResultValues {
  const values = getMatchValues(match);
  if (isStruckThrough(match)) return values;
  return {
    ...values,
    sides: values.sides.map((side) => ({ ...side, placement: null })),
    scores: values.scores.map(() => ""),
    playedAt: null,
  };
}
