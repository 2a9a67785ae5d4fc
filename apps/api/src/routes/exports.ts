import { sendCsv } from "../exports/csv";
import { exportLeaderboard } from "../exports/leaderboard-export";
import { exportMatches } from "../exports/match-export";
import { MEMBER } from "../http/access";
import { defineRoute, type Route } from "../http/route";
import { COMPETITION_PATH } from "./paths";

export const exportRoutes: Route[] = [
  defineRoute({
    operationId: "exportLeaderboard",
    summary: "Export the leaderboard as CSV",
    method: "get",
    path: `${COMPETITION_PATH}/leaderboard.csv`,
    access: MEMBER,
    response: "csv",
    handleRequest: ({ context, caller, response }) =>
      exportLeaderboard(context.database, caller.competitionId, (rows) =>
        sendCsv(response, "leaderboard.csv", rows),
      ),
  }),
  defineRoute({
    operationId: "exportMatches",
    summary: "Export every match as CSV, oldest first, with one row per participant",
    method: "get",
    path: `${COMPETITION_PATH}/matches.csv`,
    access: MEMBER,
    response: "csv",
    handleRequest: ({ context, caller, response }) =>
      exportMatches(context.database, caller.competitionId, (rows) =>
        sendCsv(response, "matches.csv", rows),
      ),
  }),
];
