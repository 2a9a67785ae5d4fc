import { LIMITS } from "@laurel/core";
import { z } from "zod";
import type { TextFieldProps } from "@/ui/TextField";

export const playerNameSchema = z.object({ name: z.string().regex(/\S/, "Enter a name") });

export const PLAYER_NAME_FIELD_PROPS = {
  label: "Name",
  autoFocus: true,
  autoCapitalize: "words",
  autoComplete: "off",
  autoCorrect: false,
  maxLength: LIMITS.playerNameLength,
  // Keeps the keyboard open for a correction or the next name.
  submitBehavior: "submit",
} satisfies Partial<TextFieldProps>;
