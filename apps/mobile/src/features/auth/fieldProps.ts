import { LIMITS } from "@laurel/core";
import type { TextFieldProps } from "@/ui/TextField";

type FieldProps = Omit<TextFieldProps, "value">;

export const emailFieldProps: FieldProps = {
  label: "E-mail",
  inputMode: "email",
  autoComplete: "email",
  // iOS offers saved passwords only when the account field is marked as the username.
  textContentType: "username",
  autoCapitalize: "none",
  autoCorrect: false,
  maxLength: LIMITS.emailLength,
};

export const displayNameFieldProps: FieldProps = {
  label: "Name",
  autoComplete: "name",
  autoCapitalize: "words",
  maxLength: LIMITS.displayNameLength,
};

export const usernameFieldProps: FieldProps = {
  label: "Username",
  hint: "Others use it to invite you.",
  autoComplete: "off",
  autoCapitalize: "none",
  autoCorrect: false,
  maxLength: LIMITS.usernameLength,
};

export const currentPasswordFieldProps: FieldProps = {
  label: "Password",
  isPassword: true,
  autoComplete: "current-password",
  maxLength: LIMITS.passwordLength,
};

export const newPasswordFieldProps: FieldProps = {
  label: "Password",
  isPassword: true,
  autoComplete: "new-password",
  passwordRules: `minlength: ${LIMITS.passwordMinLength};`,
  hint: `At least ${LIMITS.passwordMinLength} characters.`,
  maxLength: LIMITS.passwordLength,
};

/** Makes the return key focus another field without closing the keyboard. */
export const nextFieldProps = { returnKeyType: "next", submitBehavior: "submit" } as const;
