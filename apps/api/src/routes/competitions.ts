import { z } from "zod";
import { createCompetition } from "../competitions/creation";
import { deleteCompetition } from "../competitions/deletion";
import { duplicateCompetition } from "../competitions/duplication";
import { transferOwnership } from "../competitions/ownership";
import { updateCompetition } from "../competitions/settings";
import { getCompetition, listCompetitions } from "../competitions/summaries";
import { ADMIN, MEMBER, OWNER, SIGNED_IN } from "../http/access";
import { defineRoute, type Route } from "../http/route";
import { COMPETITION_PATH } from "./paths";
import { idSchema, toWholeList } from "./schemas/common";
import {
  competitionChangesSchema,
  competitionInputSchema,
  competitionListSchema,
  competitionSchema,
  duplicationInputSchema,
} from "./schemas/competitions";

export const competitionRoutes: Route[] = [
  defineRoute({
    operationId: "listCompetitions",
    summary: "List the caller's competitions, most recently played first",
    method: "get",
    path: "/v1/competitions",
    access: SIGNED_IN,
    response: competitionListSchema,
    handleRequest: ({ context, caller }) =>
      listCompetitions(context.database, caller.user.id).then(toWholeList),
  }),
  defineRoute({
    operationId: "createCompetition",
    summary: "Create a competition, with the caller as its owner and first player",
    method: "post",
    path: "/v1/competitions",
    access: SIGNED_IN,
    body: competitionInputSchema,
    status: 201,
    response: competitionSchema,
    handleRequest: ({ context, caller, body }) => createCompetition(context, caller.user, body),
  }),
  defineRoute({
    operationId: "getCompetition",
    summary: "Get a competition",
    method: "get",
    path: COMPETITION_PATH,
    access: MEMBER,
    response: competitionSchema,
    handleRequest: ({ context, caller }) =>
      getCompetition(context.database, caller.competitionId, caller.userId),
  }),
  defineRoute({
    operationId: "updateCompetition",
    summary: "Change the settings, archive or restore",
    method: "patch",
    path: COMPETITION_PATH,
    access: ADMIN,
    body: competitionChangesSchema,
    response: competitionSchema,
    handleRequest: ({ context, caller, body }) => updateCompetition(context.database, caller, body),
  }),
  defineRoute({
    operationId: "deleteCompetition",
    summary: "Delete a competition with its players and matches",
    method: "delete",
    path: COMPETITION_PATH,
    access: OWNER,
    handleRequest: ({ context, caller }) => deleteCompetition(context.database, caller),
  }),
  defineRoute({
    operationId: "duplicateCompetition",
    summary: "Copy the settings and the roster, optionally with another system and the history",
    method: "post",
    path: `${COMPETITION_PATH}/duplicate`,
    access: ADMIN,
    body: duplicationInputSchema,
    status: 201,
    response: competitionSchema,
    handleRequest: ({ context, caller, body }) => duplicateCompetition(context, caller, body),
  }),
  defineRoute({
    operationId: "transferOwnership",
    summary: "Make a linked player the owner, and the caller an admin",
    method: "post",
    path: `${COMPETITION_PATH}/transfer-ownership`,
    access: OWNER,
    body: z.object({ playerId: idSchema }),
    response: competitionSchema,
    handleRequest: ({ context, caller, body }) =>
      transferOwnership(context.database, caller, body.playerId),
  }),
];
