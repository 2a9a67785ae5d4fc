import { suggestUsername } from "@laurel/core";
import { router, useLocalSearchParams } from "expo-router";
import { useRef, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { z } from "zod";
import { signUp } from "@/api/generated/sdk.gen";
import { useApiForm } from "@/api/useApiForm";
import { spacing } from "@/theme";
import { bindTextField } from "@/ui/bindTextField";
import { Button } from "@/ui/Button";
import { Header } from "@/ui/Header";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { AlternativeLink } from "./AlternativeLink";
import {
  DISPLAY_NAME_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_FIELD_PROPS,
  USERNAME_FIELD_PROPS,
} from "./fieldProps";
import { displayNameSchema, emailSchema, newPasswordSchema, usernameSchema } from "./fieldSchemas";
import { GoogleSignIn } from "./GoogleSignIn";
import { startSession } from "./session";

const schema = z.object({
  displayName: displayNameSchema,
  // Null until it is edited. The server then takes the suggestion, numbered if it is taken.
  username: usernameSchema.nullable().transform((username) => username ?? undefined),
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen(): ReactElement {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const initialValues: z.input<typeof schema> = {
    displayName: "",
    username: null,
    email,
    password: "",
  };
  const { form, submit, submitError } = useApiForm({
    initialValues,
    schema,
    onSubmit: async (body) => {
      const { data } = await signUp({ body });
      startSession(data);
    },
  });
  const leaveGuard = useLeaveGuard(form.dirty, "Discard your details?");
  const { displayName } = form.values;
  const suggestedUsername = displayName.trim() && suggestUsername(displayName);

  return (
    <Screen header={<Header largeTitle="Create an account" />}>
      <ScrollContent contentStyle={styles.content}>
        <Text color="textMuted">Free, with no ads. Your data is never sold.</Text>
        <TextField
          {...DISPLAY_NAME_FIELD_PROPS}
          {...NEXT_FIELD_PROPS}
          {...bindTextField(form, "displayName")}
          onSubmitEditing={() => emailInput.current?.focus()}
        />
        <TextField
          {...USERNAME_FIELD_PROPS}
          {...NEXT_FIELD_PROPS}
          {...bindTextField(form, "username")}
          value={form.values.username ?? suggestedUsername}
          onSubmitEditing={() => emailInput.current?.focus()}
        />
        <TextField
          ref={emailInput}
          {...EMAIL_FIELD_PROPS}
          {...NEXT_FIELD_PROPS}
          {...bindTextField(form, "email")}
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <TextField
          ref={passwordInput}
          {...NEW_PASSWORD_FIELD_PROPS}
          {...bindTextField(form, "password")}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <View style={styles.actions}>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button
            label="Create account"
            isLoading={form.isSubmitting}
            requiresConnection
            onPress={submit}
          />
          <GoogleSignIn />
          <AlternativeLink
            question="Have an account?"
            label="Sign in"
            onPress={() => router.dismissTo("/sign-in")}
          />
        </View>
      </ScrollContent>
      {leaveGuard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  actions: { gap: spacing.md, paddingTop: spacing.sm },
});
