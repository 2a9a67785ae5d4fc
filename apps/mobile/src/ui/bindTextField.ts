import { type FormikProps } from "formik";

type TextFieldBinding = {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

/**
 * Returns the TextField props for the Formik field at `path`. It takes the form as an argument
 * because a sheet renders in a portal, outside Formik's context.
 */
export function bindTextField<Values>(
  form: Pick<FormikProps<Values>, "getFieldMeta" | "setFieldValue" | "setFieldTouched">,
  path: string,
): TextFieldBinding {
  const { value, touched, error } = form.getFieldMeta<string>(path);
  return {
    value,
    error: touched ? error : undefined,
    onChangeText: (text) => void form.setFieldValue(path, text),
    // An empty field is reported on submit only. Skipping validation keeps a server error shown.
    onBlur: () => {
      if (value !== "") void form.setFieldTouched(path, true, false);
    },
  };
}
