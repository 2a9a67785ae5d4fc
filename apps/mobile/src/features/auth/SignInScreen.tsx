import { LIMITS } from "@laurel/core";
import { router } from "expo-router";
import { useRef, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { z } from "zod";
import { signIn } from "@/api/generated/sdk.gen";
import { useApiForm } from "@/api/useApiForm";
import { spacing } from "@/theme";
import { bindTextField } from "@/ui/bindTextField";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { TextField } from "@/ui/TextField";
import { TextLink } from "@/ui/TextLink";
import { AlternativeLink } from "./AlternativeLink";
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS, NEXT_FIELD_PROPS } from "./fieldProps";
import { currentPasswordSchema, emailSchema } from "./fieldSchemas";
import { GoogleSignIn } from "./GoogleSignIn";
import { Masthead } from "./Masthead";
import { startSession, useSessionStore } from "./session";

const schema = z.object({ email: emailSchema, password: currentPasswordSchema });

const END_REASON_MESSAGES = {
  expired: "Your session has ended. Sign in again to carry on.",
  deletionRequested: `Your account will be deleted in ${LIMITS.deletionGraceDays} days. To keep it, sign in before then.`,
};

export function SignInScreen(): ReactElement {
  const passwordInput = useRef<TextInput>(null);
  const endReason = useSessionStore((state) => state.endReason);
  const { form, submit, submitError } = useApiForm({
    initialValues: { email: "", password: "" },
    schema,
    onSubmit: async (body) => {
      const { data } = await signIn({ body });
      startSession(data);
    },
  });
  const params = { email: form.values.email };

  return (
    <Screen hasPanelTop>
      <ScrollContent>
        <Masthead />
        {endReason && <Notice message={END_REASON_MESSAGES[endReason]} />}
        <TextField
          {...EMAIL_FIELD_PROPS}
          {...NEXT_FIELD_PROPS}
          {...bindTextField(form, "email")}
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <View>
          <TextField
            ref={passwordInput}
            {...CURRENT_PASSWORD_FIELD_PROPS}
            {...bindTextField(form, "password")}
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <TextLink
            label="Forgot password?"
            onPress={() => router.push({ pathname: "/reset-password", params })}
            style={styles.forgotLink}
          />
        </View>
        <View style={styles.actions}>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button
            label="Sign in"
            isLoading={form.isSubmitting}
            requiresConnection
            onPress={submit}
          />
          <GoogleSignIn />
          <AlternativeLink
            question="New here?"
            label="Create an account"
            onPress={() => router.push({ pathname: "/sign-up", params })}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgotLink: { alignSelf: "flex-end", marginBottom: -spacing.md },
  actions: { gap: spacing.md },
});
