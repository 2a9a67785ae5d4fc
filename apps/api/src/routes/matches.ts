import { z } from "zod";
import { ADMIN, MEMBER } from "../http/access";
import { defineRoute, type Route } from "../http/route";
import { getMatch, listMatches } from "../matches/listing";
import { correctMatch, submitMatch, submitMatchBatch } from "../matches/submission";
import { approveMatch, rejectMatch, voidMatch } from "../matches/transitions";
import { COMPETITION_PATH, MATCH_PATH } from "./paths";
import { idSchema, toWholeList } from "./schemas/common";
import {
  matchBatchSchema,
  matchInputSchema,
  matchListSchema,
  matchSchema,
  matchStatusSchema,
  voidReasonSchema,
} from "./schemas/matches";

export const matchRoutes: Route[] = [
  defineRoute({
    operationId: "listMatches",
    summary: "List matches, newest first. A page of very large matches is shorter than the limit.",
    method: "get",
    path: `${COMPETITION_PATH}/matches`,
    access: MEMBER,
    query: z.object({
      status: matchStatusSchema.optional(),
      playerId: idSchema.optional(),
      limit: z.coerce.number().int().min(1).max(200).default(50),
      cursor: z.string().optional(),
    }),
    response: matchListSchema,
    handleRequest: ({ context, caller, query }) =>
      listMatches(context.database, caller.competitionId, query),
  }),
  defineRoute({
    operationId: "submitMatch",
    summary: "Enter a result",
    method: "post",
    path: `${COMPETITION_PATH}/matches`,
    access: MEMBER,
    body: matchInputSchema,
    status: 201,
    response: matchSchema,
    handleRequest: ({ context, caller, body }) => submitMatch(context, caller, body),
  }),
  defineRoute({
    operationId: "submitMatchBatch",
    summary: "Enter many results, all or none, with one replay",
    method: "post",
    path: `${COMPETITION_PATH}/matches/batch`,
    access: ADMIN,
    body: matchBatchSchema,
    bodyLimit: "2mb",
    status: 201,
    response: matchListSchema,
    handleRequest: ({ context, caller, body }) =>
      submitMatchBatch(context, caller, body.matches).then(toWholeList),
  }),
  defineRoute({
    operationId: "getMatch",
    summary: "Get a match",
    method: "get",
    path: MATCH_PATH,
    access: MEMBER,
    response: matchSchema,
    handleRequest: ({ context, caller, getPathId }) =>
      getMatch(context.database, caller.competitionId, getPathId("matchId")),
  }),
  defineRoute({
    operationId: "approveMatch",
    summary: "Confirm a pending match, and replay from its time",
    method: "post",
    path: `${MATCH_PATH}/approve`,
    access: ADMIN,
    response: matchSchema,
    handleRequest: ({ context, caller, getPathId }) =>
      approveMatch(context, caller, getPathId("matchId")),
  }),
  defineRoute({
    operationId: "rejectMatch",
    summary: "Reject a pending match. A member may withdraw only their own.",
    method: "post",
    path: `${MATCH_PATH}/reject`,
    access: MEMBER,
    response: matchSchema,
    handleRequest: ({ context, caller, getPathId }) =>
      rejectMatch(context, caller, getPathId("matchId")),
  }),
  defineRoute({
    operationId: "voidMatch",
    summary: "Void a confirmed match, and replay from its time",
    method: "post",
    path: `${MATCH_PATH}/void`,
    access: ADMIN,
    body: z.object({ reason: voidReasonSchema }),
    response: matchSchema,
    handleRequest: ({ context, caller, getPathId, body }) =>
      voidMatch(context, caller, getPathId("matchId"), body.reason),
  }),
  defineRoute({
    operationId: "correctMatch",
    summary: "Void a confirmed match and save its replacement, in one transaction",
    method: "post",
    path: `${MATCH_PATH}/correct`,
    access: ADMIN,
    body: z.object({ reason: voidReasonSchema, match: matchInputSchema }),
    status: 201,
    response: matchSchema,
    handleRequest: ({ context, caller, getPathId, body }) =>
      correctMatch(context, caller, getPathId("matchId"), body),
  }),
];
