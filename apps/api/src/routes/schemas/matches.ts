import { LIMITS } from "@laurel/core";
import { z } from "zod";
import { matchStatus } from "../../db/schema";
import {
  createLineSchema,
  createListSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from "./common";
import { scoreOrderSchema } from "./competitions";

export const matchStatusSchema = z.enum(matchStatus.enumValues).meta({ id: "MatchStatus" });
export const voidReasonSchema = createLineSchema(LIMITS.voidReasonLength, "Give a reason");

// Only the shape: core's validateMatch holds the rules, which the app applies too.
// Strict, because a misspelled optional key such as "played_at" would silently change the ratings.
export const matchInputSchema = z
  .strictObject({
    id: idSchema.optional().describe("Chosen by the client, so that a retry counts once."),
    playedAt: instantInputSchema
      .optional()
      .describe("Defaults to the server's current time; in a correction, to the original's."),
    scoreOrder: scoreOrderSchema.optional(),
    sides: z.array(
      z.strictObject({
        playerIds: z.array(idSchema),
        placement: z.number("Enter the placement as a number").optional(),
        score: z.number("Enter the score as a number").optional(),
      }),
    ),
  })
  .meta({ id: "MatchInput" });

export const matchBatchSchema = z.object({
  matches: z
    .array(matchInputSchema)
    .min(1, "Send at least one match")
    .max(LIMITS.matchesPerBatch, `Send at most ${LIMITS.matchesPerBatch} matches at once`)
    .refine(
      (matches) =>
        matches.flatMap((match) => match.sides).flatMap((side) => side.playerIds).length <=
        LIMITS.participantsPerBatch,
      `Send at most ${LIMITS.participantsPerBatch} participants at once`,
    ),
});

const actorSchema = z.object({ playerId: idSchema, name: z.string() }).meta({ id: "Actor" });

const ratingChangeSchema = z
  .object({
    before: z.number(),
    after: z.number(),
    rdBefore: z.number().nullable(),
    rdAfter: z.number().nullable(),
    volAfter: z.number().nullable(),
  })
  .meta({ id: "RatingChange" });

const sideMemberSchema = z
  .object({ playerId: idSchema, name: z.string(), ratingChange: ratingChangeSchema.nullable() })
  .meta({ id: "SideMember" });

const sideSchema = z
  .object({ placement: z.int(), score: z.number().nullable(), members: z.array(sideMemberSchema) })
  .meta({ id: "MatchSide" });

export const matchSchema = z
  .object({
    id: idSchema,
    playedAt: instantSchema,
    seq: z.int(),
    status: matchStatusSchema,
    scoreOrder: scoreOrderSchema.nullable(),
    sides: z.array(sideSchema).describe("In the order in which they were entered."),
    correctedMatchId: idSchema.nullable().describe("The match that this one replaced."),
    createdAt: instantSchema,
    enteredBy: actorSchema,
    reviewedBy: actorSchema.nullable().describe("Who approved or rejected it."),
    reviewedAt: instantSchema.nullable(),
    voidedBy: actorSchema.nullable(),
    voidedAt: instantSchema.nullable(),
    voidReason: z.string().nullable(),
  })
  .meta({ id: "Match" });

export const matchListSchema = createListSchema("MatchList", matchSchema);

export const voidPreviewSchema = z
  .object({
    items: z
      .array(
        z
          .object({
            playerId: idSchema,
            name: z.string(),
            participant: z.boolean().describe("Whether the player took part in this match."),
            rating: z.number(),
            ratingAfter: z.number(),
            rank: z.int().nullable(),
            rankAfter: z.int().nullable(),
          })
          .meta({ id: "VoidEffect" }),
      )
      .describe(
        "The participants, then everyone whose rounded rating or rank changes, largest change first.",
      ),
    nextCursor: z.string().nullable(),
    laterMatchCount: z.int().describe("Confirmed matches that would be rated again."),
  })
  .meta({ id: "VoidPreview" });
