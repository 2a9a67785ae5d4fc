import { PARAM_NAMES } from "@laurel/core";
import { getIn } from "formik";
import { PARAM_TEXTS } from "./options";

const FIELDS = [
  { path: "name", label: "Name" },
  { path: "description", label: "Description" },
  { path: "system", label: "Rating system" },
  ...PARAM_NAMES.map((name) => ({ path: `params.${name}`, label: PARAM_TEXTS[name].label })),
  { path: "mode", label: "Who plays" },
];

/** The labels of the fields that have an entry in Formik's `errors`, in the form's order. */
export function listInvalidFields(errors: object): string[] {
  const labels = FIELDS.filter(({ path }) => getIn(errors, path)).map(({ label }) => label);
  // The server refuses `params` as a whole when a result locked them after the form opened.
  return typeof getIn(errors, "params") === "string" ? [...labels, "Rating system"] : labels;
}
