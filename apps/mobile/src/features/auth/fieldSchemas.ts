import { LIMITS, normalizeUsername, USERNAME_PATTERN } from "@laurel/core";
import { z } from "zod";

export const emailSchema = z
  .string()
  .trim()
  .min(1, "Enter your e-mail address")
  .pipe(z.email("That doesn’t look like an e-mail address"));

export const currentPasswordSchema = z.string().min(1, "Enter your password");

export const newPasswordSchema = z
  .string()
  .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters`);

export const displayNameSchema = z.string().trim().min(1, "Enter your name");

export const usernameSchema = z
  .string()
  .overwrite(normalizeUsername)
  .min(LIMITS.usernameMinLength, `Use at least ${LIMITS.usernameMinLength} characters`)
  .regex(
    USERNAME_PATTERN,
    "Use letters a–z, digits, dots, dashes or underscores, starting with a letter or digit",
  );
