import { canManagePlayer } from "@laurel/core";
import type { Competition } from "@/api/generated/types.gen";
import { isInvitable, type RosterPlayer } from "./roster";

const PLAYER_ACTIONS = [
  "invite",
  "revoke",
  "rename",
  "promote",
  "demote",
  "stepDown",
  "deactivate",
  "reactivate",
  "remove",
  "leave",
] as const;

export type PlayerAction = (typeof PLAYER_ACTIONS)[number];

/** Lists what the signed-in user may do to `player`, in the order of the action sheet. */
export function listPlayerActions(
  competition: Pick<Competition, "playerId" | "role" | "archived">,
  player: RosterPlayer,
): PlayerAction[] {
  const isOwn = player.id === competition.playerId;
  const isLinked = player.userId !== null;
  const canManage = canManagePlayer({ id: competition.playerId, role: competition.role }, player);
  const canEdit = canManage && !competition.archived;

  const isAllowed: Record<PlayerAction, boolean> = {
    invite: canEdit && isInvitable(player),
    revoke: canManage && player.invitation !== undefined,
    rename: canEdit,
    promote: canEdit && isLinked && player.role === "member",
    demote: canEdit && !isOwn && player.role === "admin",
    stepDown: canEdit && isOwn && player.role === "admin",
    deactivate: canEdit && player.active,
    reactivate: canEdit && !player.active,
    // Without an account to unlink, removing is the same as deactivating.
    remove: canEdit && isLinked && !isOwn,
    leave: isOwn && player.role !== "owner",
  };
  return PLAYER_ACTIONS.filter((action) => isAllowed[action]);
}
