import { randomUUID } from "node:crypto";
import { COMPETITION_INPUT, createEmail, createUsername, PASSWORD } from "./factories";
import { createScoredMatch, createWin, getDayTime } from "./match-inputs";

export const CALLERS = ["anonymous", "nonMember", "invitee", "member", "admin", "owner"] as const;

/** What a valid request refers to. `playerId` is a member's, and the owner has `email`. */
export type RouteValues = Record<
  | "competitionId"
  | "playerId"
  | "unlinkedPlayerId"
  | "matchId"
  | "pendingMatchId"
  | "invitationId"
  | "email"
  | "nonMemberEmail",
  string
>;

export type RouteInput = { matchId?: string; query?: Record<string, string>; body?: object };

export type RouteRow = {
  /** The expected status for each of `CALLERS`. */
  statuses: number[];
  /** A valid input that uses every field. */
  createInput?: (values: RouteValues) => RouteInput;
};

function allowAnyone(status: number): number[] {
  return [status, status, status, status, status, status];
}

function allowUsers(status: number): number[] {
  return [401, status, status, status, status, status];
}

function allowMembers(status: number): number[] {
  return [401, 404, 404, status, status, status];
}

function allowAdmins(status: number): number[] {
  return [401, 404, 404, 403, status, status];
}

function allowOwner(status: number): number[] {
  return [401, 404, 404, 403, 403, status];
}

function createMatch({ playerId, unlinkedPlayerId }: RouteValues): object {
  const { sides } = createScoredMatch([playerId, unlinkedPlayerId], [3, 1]);
  return { id: randomUUID(), playedAt: getDayTime(1), scoreOrder: "ascending", sides };
}

/** One row for each operationId of openapi.json. */
export const ROUTE_TABLE: Record<string, RouteRow> = {
  getHealth: { statuses: allowAnyone(200) },
  signUp: {
    statuses: allowAnyone(201),
    createInput: () => ({
      body: {
        email: createEmail(),
        password: PASSWORD,
        displayName: "Ada",
        username: createUsername(),
      },
    }),
  },
  signIn: {
    statuses: allowAnyone(200),
    createInput: ({ email }) => ({ body: { email, password: PASSWORD } }),
  },
  // The tests' server has no Google client id, and no reset code has been requested.
  signInWithGoogle: {
    statuses: allowAnyone(422),
    createInput: () => ({ body: { idToken: "token", password: PASSWORD } }),
  },
  confirmPasswordReset: {
    statuses: allowAnyone(422),
    createInput: ({ email }) => ({ body: { email, code: "12345678", password: PASSWORD } }),
  },
  requestPasswordReset: {
    statuses: allowAnyone(204),
    createInput: () => ({ body: { email: createEmail() } }),
  },
  signOut: { statuses: allowUsers(204) },

  getMe: { statuses: allowUsers(200) },
  updateMe: {
    statuses: allowUsers(200),
    createInput: () => ({ body: { displayName: "Ada", username: createUsername() } }),
  },
  requestDeletion: { statuses: allowUsers(204) },
  cancelDeletion: { statuses: allowUsers(200) },

  listCompetitions: { statuses: allowUsers(200) },
  createCompetition: {
    statuses: allowUsers(201),
    createInput: () => ({
      body: {
        ...COMPETITION_INPUT,
        id: randomUUID(),
        description: "Fridays",
        system: "glicko1",
        params: { initial: 1000, initialRd: 200, c: 20, minRd: 40 },
      },
    }),
  },
  getCompetition: { statuses: allowMembers(200) },
  updateCompetition: {
    statuses: allowAdmins(200),
    createInput: () => ({
      body: { ...COMPETITION_INPUT, description: "Fridays", params: { k: 32 }, archived: false },
    }),
  },
  deleteCompetition: { statuses: allowOwner(204) },
  duplicateCompetition: {
    statuses: allowAdmins(201),
    createInput: () => ({
      body: {
        id: randomUUID(),
        name: "Copy",
        system: "glicko2",
        params: { initialVol: 0.05, tau: 1 },
        includeMatches: true,
        inviteMembers: true,
      },
    }),
  },
  transferOwnership: {
    statuses: allowOwner(200),
    createInput: ({ playerId }) => ({ body: { playerId } }),
  },
  leaveCompetition: { statuses: [401, 404, 404, 204, 204, 422] },

  listPlayers: { statuses: allowMembers(200) },
  addPlayer: {
    statuses: allowAdmins(201),
    createInput: () => ({ body: { name: createUsername() } }),
  },
  getPlayer: { statuses: allowMembers(200) },
  updatePlayer: {
    statuses: allowAdmins(200),
    createInput: () => ({ body: { name: "Ada", role: "admin", active: false } }),
  },
  removePlayer: { statuses: allowAdmins(200) },
  getRatingHistory: {
    statuses: allowMembers(200),
    createInput: () => ({ query: { range: "month" } }),
  },

  listCompetitionInvitations: { statuses: allowAdmins(200) },
  inviteUser: {
    statuses: allowAdmins(201),
    createInput: (values) => ({
      body: { emailOrUsername: values.nonMemberEmail, playerId: values.unlinkedPlayerId },
    }),
  },
  listInvitations: { statuses: allowUsers(200) },
  acceptInvitation: { statuses: [401, 404, 200, 404, 404, 404] },
  declineInvitation: { statuses: [401, 404, 200, 404, 404, 404] },
  revokeInvitation: { statuses: allowAdmins(200) },

  listMatches: {
    statuses: allowMembers(200),
    createInput: ({ playerId }) => ({
      query: { status: "confirmed", playerId, limit: "10", cursor: "1900000000000_1_0" },
    }),
  },
  submitMatch: {
    statuses: allowMembers(201),
    createInput: (values) => ({ body: createMatch(values) }),
  },
  submitMatchBatch: {
    statuses: allowAdmins(201),
    createInput: (values) => ({
      body: { matches: [createWin(values.playerId, values.unlinkedPlayerId, getDayTime(1))] },
    }),
  },
  getMatch: { statuses: allowMembers(200) },
  approveMatch: {
    statuses: allowAdmins(200),
    createInput: (values) => ({ matchId: values.pendingMatchId }),
  },
  // The member entered the pending match, and so may withdraw it.
  rejectMatch: {
    statuses: allowMembers(200),
    createInput: (values) => ({ matchId: values.pendingMatchId }),
  },
  voidMatch: {
    statuses: allowAdmins(200),
    createInput: () => ({ body: { reason: "Wrong winner" } }),
  },
  correctMatch: {
    statuses: allowAdmins(201),
    createInput: (values) => ({ body: { reason: "Wrong winner", match: createMatch(values) } }),
  },

  getLeaderboard: { statuses: allowMembers(200) },
  getRatings: {
    statuses: allowMembers(200),
    createInput: ({ playerId, matchId }) => ({
      query: { playerIds: playerId, asOfTime: getDayTime(1), correctedMatchId: matchId },
    }),
  },
  getVoidPreview: { statuses: allowAdmins(200) },
  exportLeaderboard: { statuses: allowMembers(200) },
  exportMatches: { statuses: allowMembers(200) },
};
