import type supertest from "supertest";
import openApiDocument from "../../openapi.json" with { type: "json" };
import type { Client, Method } from "./client";
import { addAdmin, addMember, createAccount, createCompetition } from "./factories";
import { ROUTE_TABLE, type CALLERS, type RouteValues } from "./route-table";
import { anonymous } from "./server";

export type Operation = { operationId: string; method: Method; path: string };
export type RouteRequest = {
  method: Method;
  path: string;
  query?: Record<string, string>;
  body?: unknown;
};
export type RouteFixture = {
  clients: Record<(typeof CALLERS)[number], Client>;
  values: RouteValues;
};

const paths: Record<string, Record<string, { operationId: string }>> = openApiDocument.paths;

export const OPERATIONS: Operation[] = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { operationId }]) => ({
    operationId,
    method: method as Method,
    path,
  })),
);

/** Each value is its own name, which shows where a request uses it. */
export const PLACEHOLDER_VALUES: RouteValues = {
  competitionId: "<competitionId>",
  playerId: "<playerId>",
  unlinkedPlayerId: "<unlinkedPlayerId>",
  matchId: "<matchId>",
  pendingMatchId: "<pendingMatchId>",
  invitationId: "<invitationId>",
  email: "<email>",
  nonMemberEmail: "<nonMemberEmail>",
};

/** A competition in which every route has something to act on. */
export async function createRouteFixture(): Promise<RouteFixture> {
  const [ownerAccount, nonMember, invitee] = await Promise.all([
    createAccount("Owner"),
    createAccount(),
    createAccount(),
  ]);
  const owner = await createCompetition({ reportingPolicy: "approval" }, ownerAccount);
  const [admin, member, unlinkedPlayer, invitation] = await Promise.all([
    addAdmin(owner),
    addMember(owner),
    owner.addPlayer("Unlinked"),
    owner.inviteUser(invitee.email),
  ]);
  const [match, pendingMatch] = await Promise.all([
    member.submitWin(member.playerId, unlinkedPlayer.id),
    member.submitWin(member.playerId, unlinkedPlayer.id),
  ]);
  // The member entered this match too, so only the role can keep them from changing it.
  await owner.approveMatch(match.id);
  return {
    clients: {
      anonymous,
      nonMember: nonMember.client,
      invitee: invitee.client,
      member,
      admin,
      owner,
    },
    values: {
      competitionId: owner.competitionId,
      playerId: member.playerId,
      unlinkedPlayerId: unlinkedPlayer.id,
      matchId: match.id,
      pendingMatchId: pendingMatch.id,
      invitationId: invitation.id,
      email: ownerAccount.email,
      nonMemberEmail: nonMember.email,
    },
  };
}

export function createRouteRequest(
  { operationId, method, path }: Operation,
  values: RouteValues,
): RouteRequest {
  const {
    matchId = values.matchId,
    query,
    body,
  } = ROUTE_TABLE[operationId]?.createInput?.(values) ?? {};
  const pathIds: Record<string, string> = { ...values, matchId };
  return {
    method,
    path: path.replaceAll(/\{(\w+)\}/g, (_match, name: string) => pathIds[name]!),
    query,
    body,
  };
}

export function sendRouteRequest(
  client: Client,
  { method, path, query, body }: RouteRequest,
): supertest.Test {
  return client
    .createRequest(method, path)
    .query(query ?? {})
    .type("json")
    .send(JSON.stringify(body));
}
