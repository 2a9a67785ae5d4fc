import { LIMITS } from "@laurel/core";
import { useRef, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { z } from "zod";
import { confirmPasswordReset } from "@/api/generated/sdk.gen";
import { useApiForm } from "@/api/useApiForm";
import { fonts } from "@/theme";
import { bindTextField } from "@/ui/bindTextField";
import { Button } from "@/ui/Button";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { showSuccessToast } from "@/ui/Toast";
import { AlternativeLink } from "./AlternativeLink";
import { NEW_PASSWORD_FIELD_PROPS, NEXT_FIELD_PROPS } from "./fieldProps";
import { newPasswordSchema } from "./fieldSchemas";
import { ResendCodeLink } from "./ResendCodeLink";
import { startSession } from "./session";

const schema = z.object({
  code: z
    .string()
    .trim()
    .length(LIMITS.resetCodeLength, `Enter the ${LIMITS.resetCodeLength} digits from the e-mail`),
  password: newPasswordSchema,
});

type NewPasswordFormProps = { email: string; onChangeEmail: () => void };

export function NewPasswordForm({ email, onChangeEmail }: NewPasswordFormProps): ReactElement {
  const passwordInput = useRef<TextInput>(null);
  const { form, submit, submitError } = useApiForm({
    initialValues: { code: "", password: "" },
    schema,
    onSubmit: async (input) => {
      const { data } = await confirmPasswordReset({ body: { email, ...input } });
      startSession(data);
      showSuccessToast("Password changed");
    },
  });

  return (
    <>
      <Text color="textMuted">
        If <Text variant="bodyStrong">{email}</Text> has an account, a code is on its way. It works
        for {LIMITS.resetCodeMinutes} minutes.
      </Text>
      <TextField
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={LIMITS.resetCodeLength}
        style={styles.code}
        {...NEXT_FIELD_PROPS}
        {...bindTextField(form, "code")}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        {...NEW_PASSWORD_FIELD_PROPS}
        label="New password"
        {...bindTextField(form, "password")}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <SubmitErrorNotice error={submitError} onRetry={submit} />
      <Button
        label="Set password"
        isLoading={form.isSubmitting}
        requiresConnection
        onPress={submit}
      />
      <View>
        <ResendCodeLink email={email} />
        <AlternativeLink question="Wrong address?" label="Change it" onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.monoMedium, fontSize: 22, letterSpacing: 6 },
});
