import { getNameKey } from "@laurel/core";
import type { Player } from "@/api/generated/types.gen";
import { getFirstName } from "@/format/text";

export type RecentPlayer = { id: string; name: string; shortName: string };

const MAX_RECENT_COUNT = 10;

function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** The user's own player, then those who played last, then the rest by name. */
export function sortByRecency(players: Player[], ownPlayerId: string): Player[] {
  return players
    .map((player) => ({ player, nameKey: getNameKey(player.name) }))
    .sort(
      (a, b) =>
        Number(b.player.id === ownPlayerId) - Number(a.player.id === ownPlayerId) ||
        compareText(b.player.lastPlayedAt ?? "", a.player.lastPlayedAt ?? "") ||
        compareText(a.nameKey, b.nameKey),
    )
    .map(({ player }) => player);
}

/** The first of `sortedPlayers`. A first name is enough unless someone else on the roster has it. */
export function getRecentPlayers(sortedPlayers: Player[]): RecentPlayer[] {
  const firstNames = sortedPlayers.map(({ name }) => getFirstName(name));
  return sortedPlayers.slice(0, MAX_RECENT_COUNT).map(({ id, name }) => {
    const firstName = getFirstName(name);
    const isUnique = firstNames.indexOf(firstName) === firstNames.lastIndexOf(firstName);
    return { id, name, shortName: isUnique ? firstName : name };
  });
}
