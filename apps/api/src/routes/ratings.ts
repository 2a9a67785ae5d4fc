import { LIMITS } from "@laurel/core";
import { z } from "zod";
import { ADMIN, MEMBER } from "../http/access";
import { defineRoute, type Route } from "../http/route";
import { getLeaderboard } from "../players/leaderboard";
import { getRatingsAtTime } from "../ratings/ratings-at-time";
import { previewVoid } from "../ratings/void-preview";
import { COMPETITION_PATH, MATCH_PATH } from "./paths";
import { idSchema, instantInputSchema, toWholeList } from "./schemas/common";
import { voidPreviewSchema } from "./schemas/matches";
import { leaderboardSchema, ratingsSchema } from "./schemas/players";

const playerIdsSchema = z
  .string()
  .transform((text) => text.split(",").map((id) => id.trim()))
  .pipe(z.array(idSchema).max(LIMITS.participantsPerMatch));

export const ratingRoutes: Route[] = [
  defineRoute({
    operationId: "getLeaderboard",
    summary: "Rank the active players. Ratings are unrounded.",
    method: "get",
    path: `${COMPETITION_PATH}/leaderboard`,
    access: MEMBER,
    response: leaderboardSchema,
    handleRequest: ({ context, caller }) =>
      getLeaderboard(context.database, caller.competitionId).then(toWholeList),
  }),
  defineRoute({
    operationId: "getRatings",
    summary: "Get the ratings from which a match played at an instant would be rated",
    method: "get",
    path: `${COMPETITION_PATH}/ratings`,
    access: MEMBER,
    query: z.object({
      playerIds: playerIdsSchema.describe("Comma-separated."),
      asOfTime: instantInputSchema.optional().describe("Defaults as a match's playedAt does."),
      correctedMatchId: idSchema
        .optional()
        .describe("Previews a correction: leaves this match out and takes its seq."),
    }),
    response: ratingsSchema,
    handleRequest: async ({ context, caller, query }) => ({
      ...(await getRatingsAtTime(context, caller.competition, query)),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: "getVoidPreview",
    summary: "Show what voiding a match would change. Writes nothing.",
    method: "get",
    path: `${MATCH_PATH}/void-preview`,
    access: ADMIN,
    response: voidPreviewSchema,
    handleRequest: async ({ context, caller, getPathId }) => ({
      ...(await previewVoid(context.database, caller.competition, getPathId("matchId"))),
      nextCursor: null,
    }),
  }),
];
