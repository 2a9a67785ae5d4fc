import { LIMITS, type SystemName } from "@laurel/core";
import { SYSTEM_LABELS } from "../labels";

/** Appends the system to `name`, which is shortened if the result would exceed the limit. */
export function suggestDuplicateName(name: string, system: SystemName): string {
  const suffix = ` (${SYSTEM_LABELS[system]})`;
  const shortenedName = name
    .slice(0, LIMITS.competitionNameLength - suffix.length)
    // The cut may fall inside a surrogate pair.
    .replace(/[\uD800-\uDBFF]$/, "");
  return shortenedName.trimEnd() + suffix;
}
