import { canEnterResults, hasRole } from "@laurel/core";
import type { Competition } from "@/api/generated/types.gen";

/** Why the user cannot enter a result, for a link or a change of settings that leads here. */
export function getEntryRestriction(
  competition: Competition,
  isCorrection: boolean,
): string | null {
  const { role, reportingPolicy, archived, standing } = competition;
  if (archived) return "This competition is archived and read-only.";
  if (hasRole(role, "admin")) return null;
  if (isCorrection) return "Only admins can correct a result.";
  if (!canEnterResults(role, reportingPolicy)) return "Only admins enter results here.";
  return standing.active ? null : "Your player is deactivated. An admin can reactivate it.";
}
