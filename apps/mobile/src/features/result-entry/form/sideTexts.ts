import { getOutcome, getWinProbability } from "@laurel/core";
import type { Player } from "@/api/generated/types.gen";
import { formatOrdinal, formatPercent, formatRating } from "@/format/numbers";
import { joinDetails } from "@/format/text";

/** "Winner", "Draw" or "Tied 2nd". Null while the result is incomplete, and for a plain loss. */
export function getResultLabel(placements: number[] | null, sideIndex: number): string | null {
  const placement = placements?.[sideIndex];
  if (!placements || placement === undefined) return null;

  const sides = placements.map((value) => ({ placement: value }));
  const outcome = getOutcome(placement, sides);
  if (outcome === "win") return "Winner";
  if (sides.length === 2) return outcome === "draw" ? "Draw" : null;
  const isTied = placements.indexOf(placement) !== placements.lastIndexOf(placement);
  return `${isTied ? "Tied " : ""}${formatOrdinal(placement)}`;
}

/** "1638 · 45% to win". The chance needs exactly two sides, both with players. */
export function getStrengthLine(teams: Player[][], sideIndex: number): string | null {
  const team = teams[sideIndex] ?? [];
  if (team.length === 0) return null;

  const opponents = teams.length === 2 ? (teams[1 - sideIndex] ?? []) : [];
  const meanRating = team.reduce((sum, { rating }) => sum + rating, 0) / team.length;
  return joinDetails(
    formatRating(meanRating),
    opponents.length > 0 && `${formatPercent(getWinProbability(team, opponents))} to win`,
  );
}
