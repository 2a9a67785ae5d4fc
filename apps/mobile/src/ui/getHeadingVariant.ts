import type { TextVariant } from "@/theme";

/** Steps a user-supplied name down from `largest` as it gets longer, so that more of it fits. */
export function getHeadingVariant(name: string, largest: "title" | "heading"): TextVariant {
  if (name.length <= 26) return largest;
  return largest === "title" && name.length <= 44 ? "heading" : "name";
}
