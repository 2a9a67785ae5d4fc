import { normalizeName } from "@laurel/core";
import { z } from "zod";

// PostgreSQL cannot store NUL, and the other control characters and lone surrogates are not text.
const INVALID_CHARACTER_PATTERN = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export const idSchema = z.guid("This is not a valid id").toLowerCase();

export const instantSchema = z.date().meta({ type: "string", format: "date-time" });

export const instantInputSchema = z.iso
  .datetime({ offset: true, error: "Enter a date and time such as 2027-01-31T18:30:00Z" })
  .transform((text) => new Date(text))
  .pipe(
    z
      .date()
      .min(new Date("1000-01-01"), "This date is too early")
      .max(new Date("9999-01-01"), "This date is too late"),
  );

/** Trimmed text that PostgreSQL can store. */
export function createTextSchema(maxLength: number, baseSchema = z.string()): z.ZodString {
  return baseSchema
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !INVALID_CHARACTER_PATTERN.test(text), "Remove the unreadable characters");
}

/** One NFC-normalized line of required text. */
export function createLineSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength, z.string(emptyMessage).overwrite(normalizeName))
    .min(1, emptyMessage)
    .refine((text) => VISIBLE_CHARACTER_PATTERN.test(text), emptyMessage);
}

export function createListSchema<Item extends z.ZodType>(
  id: string,
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** Wraps a list that always comes whole. */
export function toWholeList<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}
