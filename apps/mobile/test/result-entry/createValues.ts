import type { ResultValues } from "@/features/result-entry/resultValues";

/** `placements` and `overrides.scores` are by side index. */
export function createValues(
  teams: string[][],
  placements: (number | null)[] = [],
  overrides: Partial<ResultValues> = {},
): ResultValues {
  return {
    entryMode: overrides.scores ? "score" : "placement",
    scoreOrder: "descending",
    sides: teams.map((playerIds, index) => ({ playerIds, placement: placements[index] ?? null })),
    scores: teams.map(() => ""),
    playedAt: null,
    reason: "",
    ...overrides,
  };
}
