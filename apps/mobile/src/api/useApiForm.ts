import {
  getIn,
  setIn,
  useFormik,
  type FormikErrors,
  type FormikHelpers,
  type FormikValues,
} from "formik";
import { useState } from "react";
import type { ZodType } from "zod";
import { ApiError } from "./ApiError";

type ApiFormOptions<Values, Input> = {
  initialValues: Values;
  /** Validates the values. Its output is what `onSubmit` receives. */
  schema: ZodType<Input>;
  onSubmit: (input: Input, helpers: FormikHelpers<Values>) => Promise<unknown> | void;
  enableReinitialize?: boolean;
};

export type ApiForm<Values extends FormikValues> = {
  form: ReturnType<typeof useFormik<Values>>;
  /** For the button, the return key and Retry. Does nothing during a submission. */
  submit: () => void;
  /** The last submission's failure, unless it is shown beside the fields. */
  submitError: ApiError | null;
};

function validateValues<Values>(schema: ZodType, values: Values): FormikErrors<Values> {
  let errors: FormikErrors<Values> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    const path = issue.path.join(".");
    if (!getIn(errors, path)) errors = setIn(errors, path, issue.message) as FormikErrors<Values>;
  }
  return errors;
}

/** A Formik form with zod rules that keeps its values when the API call in `onSubmit` fails. */
export function useApiForm<Values extends FormikValues, Input>({
  schema,
  onSubmit,
  ...config
}: ApiFormOptions<Values, Input>): ApiForm<Values> {
  const [submitError, setSubmitError] = useState<ApiError | null>(null);

  const form = useFormik<Values>({
    ...config,
    validate: (values) => validateValues(schema, values),
    onSubmit: async (values, helpers) => {
      setSubmitError(null);
      try {
        await onSubmit(schema.parse(values), helpers);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const fieldErrors = Object.entries(error.fieldErrors).filter(
          ([path]) => getIn(values, path) !== undefined,
        );
        for (const [path, message] of fieldErrors) helpers.setFieldError(path, message);
        if (fieldErrors.length === 0) setSubmitError(error);
      }
    },
  });

  function submit(): void {
    if (!form.isSubmitting) form.handleSubmit();
  }

  return { form, submit, submitError };
}
