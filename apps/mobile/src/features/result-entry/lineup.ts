import { normalizePlacements, type Mode } from "@laurel/core";
import type { Match } from "@/api/generated/types.gen";
import { EMPTY_SIDE, type ResultValues, type SideValues } from "./resultValues";

/** The shape that the next match probably has. It guides entry and never restricts it. */
export type Lineup = { isTeamMode: boolean; teamSize: number; hasManySides: boolean };

const DEFAULT_TEAM_SIZE = 2;

export function getExpectedLineup(mode: Mode, lastMatch: Match | undefined): Lineup {
  const isTeamMode = mode === "team";
  const sideSizes = lastMatch?.sides.map(({ members }) => members.length) ?? [];
  return {
    isTeamMode,
    teamSize: isTeamMode ? Math.max(DEFAULT_TEAM_SIZE, ...sideSizes) : 1,
    hasManySides: sideSizes.length > 2,
  };
}

export function findSideIndex(sides: SideValues[], playerId: string): number {
  return sides.findIndex(({ playerIds }) => playerIds.includes(playerId));
}

/** The side that the next player joins. `sides.length` stands for a new side. */
export function getNextSideIndex(sides: SideValues[], lineup: Lineup): number {
  const sizes = sides.map(({ playerIds }) => playerIds.length);
  const openIndex = sizes.findIndex((size) => size < lineup.teamSize);
  if (openIndex !== -1) return openIndex;
  return lineup.isTeamMode ? sizes.indexOf(Math.min(...sizes)) : sides.length;
}

/** Whether two sides are expected and both are full. Among many sides, another may always follow. */
export function isLineupComplete(sides: SideValues[], lineup: Lineup): boolean {
  const isFull = sides.every(({ playerIds }) => playerIds.length >= lineup.teamSize);
  return isFull && sides.length === 2 && !lineup.hasManySides;
}

export function addSide(values: ResultValues): ResultValues {
  return { ...values, sides: [...values.sides, EMPTY_SIDE], scores: [...values.scores, ""] };
}

/** Closes the gap that the side leaves in the placements. */
export function removeSide(values: ResultValues, sideIndex: number): ResultValues {
  const sides = values.sides.filter((_, index) => index !== sideIndex);
  const placements = normalizePlacements(sides.map(({ placement }) => placement ?? Infinity));
  // Two sides have either a winner or a draw, never one placement alone.
  const isHalfPlaced = sides.length === 2 && sides.some(({ placement }) => placement === null);

  return {
    ...values,
    sides: sides.map((side, index) => ({
      ...side,
      placement: side.placement === null || isHalfPlaced ? null : placements[index]!,
    })),
    scores: values.scores.filter((_, index) => index !== sideIndex),
  };
}

export function setSidePlayers(
  values: ResultValues,
  sideIndex: number,
  playerIds: string[],
): ResultValues {
  const sides = values.sides.map((side, index) =>
    index === sideIndex ? { ...side, playerIds } : side,
  );
  return { ...values, sides };
}

export function toggleSidePlayer(
  values: ResultValues,
  sideIndex: number,
  playerId: string,
): ResultValues {
  const playerIds = values.sides[sideIndex]?.playerIds ?? [];
  const otherIds = playerIds.filter((id) => id !== playerId);
  const isOnSide = otherIds.length < playerIds.length;
  return setSidePlayers(values, sideIndex, isOnSide ? otherIds : [...playerIds, playerId]);
}

/**
 * Puts a player on the next side, or takes off one who is already in the match. While the next
 * side is empty, such a player joins it all the same, and validation then reports the conflict.
 */
export function togglePlayer(values: ResultValues, playerId: string, lineup: Lineup): ResultValues {
  const { sides } = values;
  const currentIndex = findSideIndex(sides, playerId);
  const nextIndex = getNextSideIndex(sides, lineup);

  if (currentIndex === -1 || sides[nextIndex]?.playerIds.length === 0) {
    const valuesWithSide = nextIndex === sides.length ? addSide(values) : values;
    return toggleSidePlayer(valuesWithSide, nextIndex, playerId);
  }
  if (!lineup.isTeamMode && sides.length > 2) return removeSide(values, currentIndex);
  return toggleSidePlayer(values, currentIndex, playerId);
}
