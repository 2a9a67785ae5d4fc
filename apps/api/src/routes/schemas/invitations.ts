import { LIMITS } from "@laurel/core";
import { z } from "zod";
import { invitationStatus } from "../../db/schema";
import { createLineSchema, createListSchema, idSchema, instantSchema } from "./common";
import { modeSchema, systemSchema } from "./competitions";

export const invitationInputSchema = z
  .object({
    emailOrUsername: createLineSchema(LIMITS.emailLength, "Enter an e-mail address or a username"),
    playerId: idSchema.optional().describe("The unlinked player that the invitee takes over."),
  })
  .meta({ id: "InvitationInput" });

const personSchema = z
  .object({ username: z.string(), displayName: z.string() })
  .meta({ id: "Person" });

export const invitationSchema = z
  .object({
    id: idSchema,
    status: z.enum(invitationStatus.enumValues),
    createdAt: instantSchema,
    competitionId: idSchema,
    competition: z.object({
      name: z.string(),
      description: z.string().nullable(),
      system: systemSchema,
      mode: modeSchema,
    }),
    inviter: personSchema,
    invitee: personSchema,
    playerId: idSchema.nullable(),
    player: z.object({ name: z.string(), rating: z.number(), played: z.int() }).nullable(),
  })
  .meta({ id: "Invitation" });

export const invitationListSchema = createListSchema("InvitationList", invitationSchema);
