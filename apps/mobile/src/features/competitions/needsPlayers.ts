import type { Competition } from "@/api/generated/types.gen";

/** Whether the roster is too small for a match. */
export function needsPlayers(competition: Competition): boolean {
  return competition.playerCount < 2;
}
