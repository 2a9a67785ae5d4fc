import { DELETED_PLAYER_NAME } from "@laurel/core";
import type { Invitation, Player } from "@/api/generated/types.gen";
import { formatCount, formatRating } from "@/format/numbers";
import { joinDetails } from "@/format/text";
import { searchPlayers } from "./searchPlayers";

export type RosterPlayer = Player & {
  /** The pending invitation to take over this unlinked player. */
  invitation: Invitation | undefined;
};

export type RosterItem =
  | { type: "heading"; id: string; label: string; count: number }
  | { type: "player"; id: string; player: RosterPlayer }
  | { type: "invitation"; id: string; invitation: Invitation };

export function attachInvitations(players: Player[], invitations: Invitation[]): RosterPlayer[] {
  const invitationsByPlayerId = new Map(invitations.map((item) => [item.playerId, item]));
  return players.map((player) => ({
    ...player,
    invitation: player.userId === null ? invitationsByPlayerId.get(player.id) : undefined,
  }));
}

/** Whether a user can be invited to take over `player`. */
export function isInvitable({ userId, invitation, name }: RosterPlayer): boolean {
  return userId === null && !invitation && name !== DELETED_PLAYER_NAME;
}

export function describeAccount({ username, invitation }: RosterPlayer): string {
  if (invitation) return `Invitation sent to @${invitation.invitee.username}`;
  return username === null ? "No account" : `@${username}`;
}

export function describeStanding({ rating, played, active }: Player): string {
  return joinDetails(formatRating(rating), formatCount(played, "game"), !active && "deactivated");
}

function createSection(label: string, items: RosterItem[]): RosterItem[] {
  if (items.length === 0) return [];
  return [{ type: "heading", id: label, label, count: items.length }, ...items];
}

function createPlayerItem(player: RosterPlayer): RosterItem {
  return { type: "player", id: player.id, player };
}

/** Flattens the roster for a virtualized list. An invitation gets a row unless a player has it. */
export function buildRosterItems(
  players: RosterPlayer[],
  invitations: Invitation[],
  searchText: string,
): RosterItem[] {
  const attachedIds = new Set(players.map(({ invitation }) => invitation?.id));
  const invitees = invitations
    .filter(({ id }) => !attachedIds.has(id))
    .map((invitation) => ({
      name: invitation.invitee.displayName,
      username: invitation.invitee.username,
      invitation,
    }));
  const invitationItems = searchPlayers(invitees, searchText).map(({ invitation }): RosterItem => ({
    type: "invitation",
    id: invitation.id,
    invitation,
  }));
  const foundPlayers = searchPlayers(players, searchText);

  return [
    ...createSection("Invited", invitationItems),
    ...createSection("Active", foundPlayers.filter(({ active }) => active).map(createPlayerItem)),
    ...createSection(
      "Deactivated",
      foundPlayers.filter(({ active }) => !active).map(createPlayerItem),
    ),
  ];
}
