import { useMemo } from "react";
import type { Match, Player } from "@/api/generated/types.gen";
import { listParticipants } from "@/features/matches/participants";
import { getRecentPlayers, sortByRecency, type RecentPlayer } from "./recentPlayers";

type Roster = {
  playersById: ReadonlyMap<string, Player>;
  /** Those who may be entered, most recent first. */
  eligiblePlayers: Player[];
  eligiblePlayerIds: ReadonlySet<string>;
  recentPlayers: RecentPlayer[];
};

/** A correction may keep the since-deactivated players of its `original`. */
export function useRoster(
  players: Player[],
  ownPlayerId: string,
  original: Match | undefined,
): Roster {
  return useMemo(() => {
    const originalIds = new Set(
      original && listParticipants(original).map(({ playerId }) => playerId),
    );
    const eligiblePlayers = sortByRecency(
      players.filter(({ id, active }) => active || originalIds.has(id)),
      ownPlayerId,
    );
    return {
      playersById: new Map(players.map((player) => [player.id, player])),
      eligiblePlayers,
      eligiblePlayerIds: new Set(eligiblePlayers.map(({ id }) => id)),
      recentPlayers: getRecentPlayers(eligiblePlayers),
    };
  }, [players, ownPlayerId, original]);
}
