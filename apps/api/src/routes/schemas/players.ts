import { LIMITS, OUTCOMES } from "@laurel/core";
import { z } from "zod";
import { HISTORY_RANGES } from "../../players/rating-history";
import { createLineSchema, createListSchema, idSchema, instantSchema } from "./common";
import { roleSchema } from "./competitions";

export const playerNameSchema = createLineSchema(LIMITS.playerNameLength, "Enter a name");

export const playerChangesSchema = z
  .object({ name: playerNameSchema, role: z.enum(["admin", "member"]), active: z.boolean() })
  .partial()
  .meta({ id: "PlayerChanges" });

const ratingStateShape = {
  rating: z.number(),
  rd: z.number().nullable(),
  vol: z.number().nullable(),
};
const recordShape = { wins: z.int(), draws: z.int(), losses: z.int() };
const standingShape = {
  ...ratingStateShape,
  played: z.int(),
  ...recordShape,
  lastPlayedAt: instantSchema.nullable(),
};
const rankingShape = {
  rank: z.int().nullable(),
  provisional: z.boolean(),
  lastChange: z.int().nullable().describe("The last match's change of the rounded rating."),
};

export const playerSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable(),
    username: z.string().nullable(),
    name: z.string(),
    role: roleSchema,
    active: z.boolean(),
    ...standingShape,
  })
  .meta({ id: "Player" });

export const playerListSchema = createListSchema("PlayerList", playerSchema);

export const playerDetailSchema = playerSchema
  .extend({
    ...rankingShape,
    rankedCount: z.int(),
    peak: z.number().nullable().describe("The highest rating after a match."),
    streak: z.object({ outcome: z.enum(OUTCOMES), length: z.int() }).nullable(),
    headToHead: z
      .array(
        z
          .object({ playerId: idSchema, name: z.string(), ...recordShape })
          .meta({ id: "HeadToHead" }),
      )
      .describe("The player's record against the most frequent opponents."),
  })
  .meta({ id: "PlayerDetail" });

export const historyRangeSchema = z.enum(HISTORY_RANGES).meta({ id: "HistoryRange" });

export const ratingHistorySchema = z
  .object({
    ranges: z
      .array(historyRangeSchema)
      .describe("The ranges that show different parts of this history."),
    points: z
      .array(
        z
          .object({ playedAt: instantSchema, rating: z.number(), rd: z.number().nullable() })
          .meta({ id: "RatingPoint" }),
      )
      .describe(
        "Oldest first. The first point is the rating before the range's first match. A long history is reduced and keeps its extremes.",
      ),
  })
  .meta({ id: "RatingHistory" });

export const leaderboardSchema = createListSchema(
  "Leaderboard",
  z
    .object({
      playerId: idSchema,
      name: z.string(),
      ...standingShape,
      ...rankingShape,
      idle: z.boolean().describe("Last played over 90 days before the competition's latest match."),
    })
    .meta({ id: "LeaderboardEntry" }),
);

export const ratingsSchema = createListSchema(
  "Ratings",
  z
    .object({ playerId: idSchema, ...ratingStateShape, played: z.int() })
    .meta({ id: "PlayerRating" }),
)
  .extend({ laterMatchCount: z.int().describe("Confirmed matches after that instant.") })
  .meta({ id: "RatingsAtTime" });
