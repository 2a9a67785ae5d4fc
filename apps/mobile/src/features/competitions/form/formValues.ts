import {
  DEFAULT_PARAMS,
  getParamNames,
  LIMITS,
  MODES,
  PARAM_NAMES,
  REPORTING_POLICIES,
  SYSTEMS,
  validateParams,
  type ParamName,
  type RatingConfig,
  type RatingParams,
} from "@laurel/core";
import { z } from "zod";
import { parseDecimal } from "@/format/numbers";

export const DEFAULTS_BY_PARAM: Record<ParamName, number> = {
  ...DEFAULT_PARAMS.elo,
  ...DEFAULT_PARAMS.glicko1,
  ...DEFAULT_PARAMS.glicko2,
};

// The form holds the text of every system's parameters, so switching systems loses none.
const ratingFieldsSchema = z.object({
  system: z.enum(SYSTEMS),
  params: z.record(z.enum(PARAM_NAMES), z.string()),
});

export type RatingFieldValues = z.input<typeof ratingFieldsSchema>;

export function toParamTexts(params: RatingParams): RatingFieldValues["params"] {
  const values = { ...DEFAULTS_BY_PARAM, ...params };
  return {
    initial: String(values.initial),
    k: String(values.k),
    initialRd: String(values.initialRd),
    c: String(values.c),
    minRd: String(values.minRd),
    initialVol: String(values.initialVol),
    tau: String(values.tau),
  };
}

/** Parses the chosen system's parameters. Text that is no number becomes NaN, which is invalid. */
export function toRatingConfig({ system, params }: RatingFieldValues): RatingConfig {
  const entries = getParamNames(system).map((name): [ParamName, number] => [
    name,
    parseDecimal(params[name]) ?? NaN,
  ]);
  return { system, params: Object.fromEntries(entries) };
}

function checkParams(values: RatingFieldValues, context: z.RefinementCtx): void {
  for (const { path, message } of validateParams(toRatingConfig(values))) {
    context.addIssue({ code: "custom", path: path.split("."), message });
  }
}

const nameSchema = z
  .string()
  .trim()
  .min(1, "Give the competition a name")
  .max(LIMITS.competitionNameLength, `Use at most ${LIMITS.competitionNameLength} characters`);

export const competitionFormSchema = ratingFieldsSchema
  .extend({
    name: nameSchema,
    description: z
      .string()
      .trim()
      .max(LIMITS.descriptionLength, `Use at most ${LIMITS.descriptionLength} characters`),
    mode: z.enum(MODES),
    reportingPolicy: z.enum(REPORTING_POLICIES),
  })
  .superRefine(checkParams)
  .transform((values) => ({ ...values, ...toRatingConfig(values) }));

export type CompetitionFormValues = z.input<typeof competitionFormSchema>;
export type CompetitionFormOutput = z.output<typeof competitionFormSchema>;

export const duplicateFormSchema = ratingFieldsSchema
  .extend({ name: nameSchema, includeMatches: z.boolean(), inviteMembers: z.boolean() })
  .superRefine(checkParams)
  .transform((values) => ({ ...values, ...toRatingConfig(values) }));

export type DuplicateFormValues = z.input<typeof duplicateFormSchema>;
