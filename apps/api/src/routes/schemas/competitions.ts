import { LIMITS, MODES, REPORTING_POLICIES, ROLES, SCORE_ORDERS, SYSTEMS } from "@laurel/core";
import { z } from "zod";
import {
  createLineSchema,
  createListSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from "./common";

export const roleSchema = z.enum(ROLES).meta({ id: "Role" });
export const systemSchema = z.enum(SYSTEMS).meta({ id: "SystemName" });
export const modeSchema = z.enum(MODES).meta({ id: "Mode" });
export const scoreOrderSchema = z.enum(SCORE_ORDERS).meta({ id: "ScoreOrder" });
const reportingPolicySchema = z.enum(REPORTING_POLICIES).meta({ id: "ReportingPolicy" });

const paramSchema = z.number("Enter a number").optional();
const paramsSchema = z
  .strictObject({
    initial: paramSchema,
    k: paramSchema,
    initialRd: paramSchema,
    c: paramSchema,
    minRd: paramSchema,
    initialVol: paramSchema,
    tau: paramSchema,
  })
  .meta({
    id: "RatingParams",
    description:
      "Elo: initial, k. Glicko-1: initial, initialRd, c, minRd. Glicko-2: initial, initialRd, initialVol, tau.",
  });

const settingsSchema = z.object({
  name: createLineSchema(LIMITS.competitionNameLength, "Enter a name"),
  description: createTextSchema(LIMITS.descriptionLength)
    .transform((text) => text || null)
    .nullable()
    .optional(),
  system: systemSchema,
  params: paramsSchema.optional(),
  mode: modeSchema,
  reportingPolicy: reportingPolicySchema,
});

const retryIdSchema = idSchema
  .optional()
  .describe("Chosen by the client, so that a retry creates no second competition.");

export const competitionInputSchema = settingsSchema
  .extend({ id: retryIdSchema })
  .meta({ id: "CompetitionInput" });

export const competitionChangesSchema = settingsSchema
  .extend({ archived: z.boolean() })
  .partial()
  .meta({ id: "CompetitionChanges" });

export const duplicationInputSchema = settingsSchema
  .pick({ name: true, system: true, params: true })
  .partial()
  .extend({
    id: retryIdSchema,
    includeMatches: z
      .boolean()
      .optional()
      .describe("Copy every confirmed match and rate it afresh."),
    inviteMembers: z.boolean().optional().describe("Invite the linked users to their players."),
  })
  .meta({ id: "DuplicationInput" });

const ownStandingSchema = z
  .object({
    rating: z.number(),
    rd: z.number().nullable(),
    rank: z.int().nullable().describe("Null without a confirmed match, or when deactivated."),
    played: z.int(),
    active: z.boolean(),
    lastChange: z.int().nullable(),
    sparkline: z.array(z.number()).describe("The latest ratings, oldest first."),
  })
  .meta({ id: "OwnStanding" });

export const competitionSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    description: z.string().nullable(),
    ownerId: idSchema,
    system: systemSchema,
    params: paramsSchema,
    mode: modeSchema,
    reportingPolicy: reportingPolicySchema,
    archived: z.boolean(),
    createdAt: instantSchema,
    locked: z.boolean().describe("Whether a confirmed match locks the system and its parameters."),
    playerCount: z.int().describe("Active players."),
    rankedCount: z.int().describe("Active players with a confirmed match."),
    matchCount: z.int().describe("Confirmed matches."),
    pendingCount: z.int().describe("Matches that wait for approval."),
    lastPlayedAt: instantSchema.nullable(),
    lastScoreOrder: scoreOrderSchema
      .nullable()
      .describe("How the last match was entered. Null means by placement."),
    role: roleSchema.describe("The caller's role."),
    playerId: idSchema.describe("The caller's player."),
    standing: ownStandingSchema,
  })
  .meta({ id: "Competition" });

export const competitionListSchema = createListSchema("CompetitionList", competitionSchema);
