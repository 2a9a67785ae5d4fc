import { getParamNames, resolveParams } from "@laurel/core";
import type { Competition, CompetitionChanges } from "@/api/generated/types.gen";
import type { CompetitionFormOutput } from "./formValues";

/**
 * Returns the fields of `edited` that differ from `original`. Sending the others too would undo
 * whatever another admin changed while the form was open.
 */
export function getCompetitionChanges(
  original: Pick<Competition, keyof CompetitionFormOutput>,
  edited: CompetitionFormOutput,
): CompetitionChanges {
  const { name, description, system, params, mode, reportingPolicy } = edited;
  const originalParams = resolveParams(original);
  const isConfigChanged =
    system !== original.system ||
    getParamNames(system).some((paramName) => params[paramName] !== originalParams[paramName]);

  return {
    ...(name !== original.name && { name }),
    ...(description !== (original.description ?? "") && { description }),
    ...(isConfigChanged && { system, params }),
    ...(mode !== original.mode && { mode }),
    ...(reportingPolicy !== original.reportingPolicy && { reportingPolicy }),
  };
}
