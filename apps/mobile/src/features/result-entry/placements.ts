import { getPlacementsFromScores, normalizePlacements } from "@laurel/core";
import { parseDecimal } from "@/format/numbers";
import type { ResultValues, SideValues } from "./resultValues";

/** The placement that follows those already given, for entering sides in finishing order. */
export function getNextPlacement(sides: SideValues[]): number {
  const placements = sides.flatMap(({ placement }) => placement ?? []);
  let nextPlacement = 1;
  while (
    placements.includes(nextPlacement) ||
    placements.filter((placement) => placement < nextPlacement).length >= nextPlacement
  ) {
    nextPlacement += 1;
  }
  return nextPlacement;
}

export function setPlacements(values: ResultValues, placements: (number | null)[]): ResultValues {
  const sides = values.sides.map((side, index) => ({
    ...side,
    placement: placements[index] ?? null,
  }));
  return { ...values, sides };
}

export function setPlacement(
  values: ResultValues,
  sideIndex: number,
  placement: number,
): ResultValues {
  const placements = values.sides.map((side, index) =>
    index === sideIndex ? placement : side.placement,
  );
  return setPlacements(values, placements);
}

/** The placements that would be saved. Null until every side has a placement or a score. */
export function getFinalPlacements(values: ResultValues): number[] | null {
  const isByScore = values.entryMode === "score";
  const entries = isByScore
    ? values.scores.map(parseDecimal)
    : values.sides.map(({ placement }) => placement);
  if (!entries.every((entry) => entry !== null)) return null;
  return isByScore
    ? getPlacementsFromScores(entries, values.scoreOrder)
    : normalizePlacements(entries);
}
