import { validateMatch, type MatchRules, type SideDraft } from "@laurel/core";
import { z } from "zod";
import type { MatchInput } from "@/api/generated/types.gen";
import { reasonSchema } from "@/features/matches/void/reasonSchema";
import { parseDecimal } from "@/format/numbers";
import type { ResultValues } from "./resultValues";

/** A valid result, ready to be previewed and sent. */
export type ResultDraft = { match: MatchInput; reason: string };

export type ResultRules = Omit<MatchRules, "now"> & { isCorrection: boolean };

/** The form's path for an error about all sides. Formik keeps each side's errors under "sides". */
export const LINEUP_ERROR_PATH = "lineup";

/** Maps a field path from core or the server to the form's. */
export function getFormPath(path: string): string {
  const matchPath = path.replace(/^match\./, "");
  return matchPath === "sides" ? LINEUP_ERROR_PATH : matchPath;
}

function getSideDrafts({ entryMode, sides, scores }: ResultValues): SideDraft[] {
  return sides.map(({ playerIds, placement }, index) =>
    entryMode === "score"
      ? { playerIds, score: parseDecimal(scores[index] ?? "") ?? NaN }
      : { playerIds, placement: placement ?? undefined },
  );
}

function getIssues(values: ResultValues, rules: ResultRules): { path: string; message: string }[] {
  const now = new Date();
  const draft = { playedAt: values.playedAt ?? now, sides: getSideDrafts(values) };
  // Core reads sides without any score as entered by placement, so blanks reach it as NaN.
  const blankScoreIssues = values.scores.flatMap((score, index) =>
    values.entryMode === "score" && score.trim() === ""
      ? { path: `sides.${index}.score`, message: "Enter a score" }
      : [],
  );
  const reasonIssues = rules.isCorrection
    ? reasonSchema.safeParse(values.reason).error?.issues
    : [];

  return [
    ...blankScoreIssues,
    ...validateMatch(draft, { ...rules, now }),
    ...(reasonIssues ?? []).map(({ message }) => ({ path: "reason", message })),
  ];
}

export function createResultSchema(rules: ResultRules): z.ZodType<ResultDraft> {
  return z
    .custom<ResultValues>()
    .superRefine((values, context) => {
      for (const { path, message } of getIssues(values, rules)) {
        context.addIssue({ code: "custom", path: getFormPath(path).split("."), message });
      }
    })
    .transform((values) => ({
      reason: values.reason.trim(),
      match: {
        playedAt: values.playedAt?.toISOString(),
        scoreOrder: values.entryMode === "score" ? values.scoreOrder : undefined,
        sides: getSideDrafts(values),
      },
    }));
}
