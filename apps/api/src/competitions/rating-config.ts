import { resolveParams, validateParams, type RatingConfig } from "@laurel/core";
import { createValidationError } from "../errors";

/** Applies `changes` to `current`. Another system starts from its own default parameters. */
export function applyConfigChanges(
  current: RatingConfig,
  changes: Partial<RatingConfig>,
): RatingConfig {
  const system = changes.system ?? current.system;
  const inheritedParams = system === current.system ? current.params : {};
  return resolveConfig({ system, params: { ...inheritedParams, ...changes.params } });
}

/** Validates the parameters and fills in the defaults, so that a stored config is complete. */
export function resolveConfig(config: RatingConfig): RatingConfig {
  const issues = validateParams(config);
  if (issues.length > 0) throw createValidationError(issues);
  return { system: config.system, params: resolveParams(config) };
}
