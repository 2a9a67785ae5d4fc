import type { Invitation } from "@/api/generated/types.gen";
import type { RosterPlayer } from "@/features/players/roster";

/** An active member without an account, whose id is the name. */
export function buildPlayer(name: string, overrides: Partial<RosterPlayer> = {}): RosterPlayer {
  return {
    id: name,
    name,
    userId: null,
    username: null,
    role: "member",
    active: true,
    rating: 1500,
    rd: null,
    vol: null,
    played: 0,
    wins: 0,
    draws: 0,
    losses: 0,
    lastPlayedAt: null,
    invitation: undefined,
    ...overrides,
  };
}

export function buildInvitation(username: string, playerId: string | null = null): Invitation {
  return {
    id: `@${username}`,
    status: "pending",
    createdAt: "2026-01-08T12:00:00Z",
    competitionId: "competition",
    competition: { name: "Chess", description: null, system: "elo", mode: "individual" },
    inviter: { username: "maya", displayName: "Maya Chen" },
    invitee: { username, displayName: username },
    playerId,
    player: null,
  };
}
