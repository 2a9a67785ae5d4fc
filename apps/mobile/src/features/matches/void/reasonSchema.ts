import { LIMITS } from "@laurel/core";
import { z } from "zod";

export const reasonSchema = z
  .string()
  .trim()
  .min(1, "Give a reason")
  .max(LIMITS.voidReasonLength, `Use at most ${LIMITS.voidReasonLength} characters`);
