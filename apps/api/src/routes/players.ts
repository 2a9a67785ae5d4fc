import { z } from "zod";
import { ADMIN, MEMBER } from "../http/access";
import { defineRoute, type Route } from "../http/route";
import { addPlayer, leaveCompetition, removePlayer, updatePlayer } from "../players/management";
import { getPlayerDetail } from "../players/player-detail";
import { getRatingHistory } from "../players/rating-history";
import { listPlayers } from "../players/roster";
import { COMPETITION_PATH, PLAYER_PATH } from "./paths";
import { toWholeList } from "./schemas/common";
import {
  historyRangeSchema,
  playerChangesSchema,
  playerDetailSchema,
  playerListSchema,
  playerNameSchema,
  playerSchema,
  ratingHistorySchema,
} from "./schemas/players";

export const playerRoutes: Route[] = [
  defineRoute({
    operationId: "listPlayers",
    summary: "List the whole roster, deactivated players included",
    method: "get",
    path: `${COMPETITION_PATH}/players`,
    access: MEMBER,
    response: playerListSchema,
    handleRequest: ({ context, caller }) =>
      listPlayers(context.database, caller.competitionId).then(toWholeList),
  }),
  defineRoute({
    operationId: "addPlayer",
    summary: "Add a player without an account",
    method: "post",
    path: `${COMPETITION_PATH}/players`,
    access: ADMIN,
    body: z.object({ name: playerNameSchema }),
    status: 201,
    response: playerSchema,
    handleRequest: ({ context, caller, body }) => addPlayer(context.database, caller, body.name),
  }),
  defineRoute({
    operationId: "getPlayer",
    summary: "Get a player with rank, peak, streak and head-to-head records",
    method: "get",
    path: PLAYER_PATH,
    access: MEMBER,
    response: playerDetailSchema,
    handleRequest: ({ context, caller, getPathId }) =>
      getPlayerDetail(context.database, caller.competitionId, getPathId("playerId")),
  }),
  defineRoute({
    operationId: "updatePlayer",
    summary: "Rename, promote, demote, deactivate or reactivate a player",
    method: "patch",
    path: PLAYER_PATH,
    access: ADMIN,
    body: playerChangesSchema,
    response: playerSchema,
    handleRequest: ({ context, caller, getPathId, body }) =>
      updatePlayer(context.database, caller, getPathId("playerId"), body),
  }),
  defineRoute({
    operationId: "getRatingHistory",
    summary: "Get a player's ratings over a range that ends at their last match",
    method: "get",
    path: `${PLAYER_PATH}/rating-history`,
    access: MEMBER,
    query: z.object({ range: historyRangeSchema.default("all") }),
    response: ratingHistorySchema,
    handleRequest: ({ context, caller, getPathId, query }) =>
      getRatingHistory(context.database, caller.competitionId, getPathId("playerId"), query.range),
  }),
  defineRoute({
    operationId: "removePlayer",
    summary: "Unlink and deactivate a player. The history stays.",
    method: "post",
    path: `${PLAYER_PATH}/remove`,
    access: ADMIN,
    response: playerSchema,
    handleRequest: ({ context, caller, getPathId }) =>
      removePlayer(context.database, caller, getPathId("playerId")),
  }),
  defineRoute({
    operationId: "leaveCompetition",
    summary: "Unlink and deactivate the caller's player. The history stays.",
    method: "post",
    path: `${COMPETITION_PATH}/leave`,
    access: MEMBER,
    handleRequest: ({ context, caller }) => leaveCompetition(context.database, caller),
  }),
];
