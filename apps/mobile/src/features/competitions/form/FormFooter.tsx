import type { FormikValues } from "formik";
import type { ReactElement } from "react";
import type { ApiForm } from "@/api/useApiForm";
import { formatList } from "@/format/text";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { listInvalidFields } from "./listInvalidFields";

type FormFooterProps<Values extends FormikValues> = { label: string; apiForm: ApiForm<Values> };

/** The submit button, under the reason for a failure, whose field may be scrolled out of view. */
export function FormFooter<Values extends FormikValues>({
  label,
  apiForm: { form, submit, submitError },
}: FormFooterProps<Values>): ReactElement {
  return (
    <>
      <SubmitErrorNotice error={submitError} onRetry={submit} />
      {form.submitCount > 0 && !form.isValid && (
        <Notice tone="error" message={`Check ${formatList(listInvalidFields(form.errors))}.`} />
      )}
      <Button label={label} isLoading={form.isSubmitting} requiresConnection onPress={submit} />
    </>
  );
}
