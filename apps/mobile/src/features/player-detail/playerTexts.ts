import type { PlayerDetail } from "@/api/generated/types.gen";
import { formatCount, formatOrdinal } from "@/format/numbers";

type Streak = NonNullable<PlayerDetail["streak"]>;

const OUTCOME_TEXTS = {
  win: { initial: "W", plural: "wins" },
  draw: { initial: "D", plural: "draws" },
  loss: { initial: "L", plural: "losses" },
};

export function formatStanding({
  active,
  rank,
  rankedCount,
}: Pick<PlayerDetail, "active" | "rank" | "rankedCount">): string {
  if (!active) return "Deactivated";
  if (rank === null) return "Not ranked yet";
  return `${formatOrdinal(rank)} of ${rankedCount.toLocaleString("en-US")}`;
}

export function formatStreak({ outcome, length }: Streak): string {
  return `${OUTCOME_TEXTS[outcome].initial}${length}`;
}

/** The screen-reader form of formatStreak. */
export function describeStreak({ outcome, length }: Streak): string {
  return `Streak of ${formatCount(length, outcome, OUTCOME_TEXTS[outcome].plural)}`;
}
