import { useCallback } from "react";
import { useApiForm } from "@/api/useApiForm";
import {
  createResultSchema,
  getFormPath,
  type ResultDraft,
  type ResultRules,
} from "./resultSchema";
import type { ResultValues } from "./resultValues";

export type ResultForm = {
  values: ResultValues;
  hasUnsavedInput: boolean;
  hasErrors: boolean;
  /** Errors show only after the first attempt to submit. */
  getError: (path: string) => string | undefined;
  setField: (path: string, value: unknown) => void;
  /** Keeps its identity between renders. */
  updateValues: (update: (values: ResultValues) => ResultValues) => void;
  showServerErrors: (fieldErrors: Record<string, string>) => void;
  submit: () => void;
};

export function useResultForm(
  initialValues: ResultValues,
  rules: ResultRules,
  onSubmit: (draft: ResultDraft) => void,
): ResultForm {
  const { form, submit } = useApiForm({
    initialValues,
    schema: createResultSchema(rules),
    onSubmit,
  });
  const { values, setValues } = form;
  const isSubmitted = form.submitCount > 0;
  const updateValues = useCallback<ResultForm["updateValues"]>(
    (update) => void setValues(update),
    [setValues],
  );

  return {
    values,
    hasUnsavedInput: form.dirty && values.sides.some(({ playerIds }) => playerIds.length > 0),
    hasErrors: isSubmitted && !form.isValid,
    getError: (path) => (isSubmitted ? form.getFieldMeta(path).error : undefined),
    setField: (path, value) => void form.setFieldValue(path, value),
    updateValues,
    showServerErrors: (fieldErrors) => {
      for (const [path, message] of Object.entries(fieldErrors)) {
        form.setFieldError(getFormPath(path), message);
      }
    },
    submit,
  };
}
