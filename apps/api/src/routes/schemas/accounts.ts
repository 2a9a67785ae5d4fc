import { LIMITS, normalizeUsername, USERNAME_PATTERN } from "@laurel/core";
import { z } from "zod";
import { createLineSchema, createTextSchema, idSchema, instantSchema } from "./common";

export const emailSchema = createTextSchema(LIMITS.emailLength)
  .toLowerCase()
  .check(z.email("Enter a valid e-mail address"));

export const passwordSchema = z
  .string()
  .max(LIMITS.passwordLength, `Use at most ${LIMITS.passwordLength} characters`);

export const newPasswordSchema = passwordSchema.min(
  LIMITS.passwordMinLength,
  `Use at least ${LIMITS.passwordMinLength} characters`,
);

export const displayNameSchema = createLineSchema(LIMITS.displayNameLength, "Enter your name");

export const usernameSchema = createTextSchema(
  LIMITS.usernameLength,
  z.string().overwrite(normalizeUsername),
)
  .min(LIMITS.usernameMinLength, `Use at least ${LIMITS.usernameMinLength} characters`)
  .refine(
    (username) => USERNAME_PATTERN.test(username),
    "Use letters a–z, digits, dots, dashes or underscores, starting with a letter or digit",
  );

export const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replaceAll(/[\s-]/g, ""))
  .length(LIMITS.resetCodeLength, `Enter the ${LIMITS.resetCodeLength} digits from the e-mail`);

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    username: z.string(),
    displayName: z.string(),
    createdAt: instantSchema,
    deletionRequestedAt: instantSchema.nullable(),
  })
  .meta({ id: "User" });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "Session" });
