import { LIMITS } from "@laurel/core";
import type { TextFieldProps } from "@/ui/TextField";

type FieldProps = Omit<TextFieldProps, "value">;

export const EMAIL_FIELD_PROPS: FieldProps = {
  label: "E-mail",
  inputMode: "email",
  autoComplete: "email",
  // iOS offers saved passwords only when the account field is marked as the username.
  textContentType: "username",
  autoCapitalize: "none",
  autoCorrect: false,
  maxLength: LIMITS.emailLength,
};

export const DISPLAY_NAME_FIELD_PROPS: FieldProps = {
  label: "Name",
  autoComplete: "name",
  autoCapitalize: "words",
  maxLength: LIMITS.displayNameLength,
};

export const USERNAME_FIELD_PROPS: FieldProps = {
  label: "Username",
  hint: "Others use it to invite you.",
  autoComplete: "off",
  autoCapitalize: "none",
  autoCorrect: false,
  maxLength: LIMITS.usernameLength,
};

export const CURRENT_PASSWORD_FIELD_PROPS: FieldProps = {
  label: "Password",
  isPassword: true,
  autoComplete: "current-password",
  maxLength: LIMITS.passwordLength,
};

export const NEW_PASSWORD_FIELD_PROPS: FieldProps = {
  label: "Password",
  isPassword: true,
  autoComplete: "new-password",
  passwordRules: `minlength: ${LIMITS.passwordMinLength};`,
  hint: `At least ${LIMITS.passwordMinLength} characters.`,
  maxLength: LIMITS.passwordLength,
};

/** Makes the return key focus another field without closing the keyboard. */
export const NEXT_FIELD_PROPS = { returnKeyType: "next", submitBehavior: "submit" } as const;
