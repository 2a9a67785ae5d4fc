import { router } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";
import { signInWithGoogle } from "@/api/generated/sdk.gen";
import { useApiForm } from "@/api/useApiForm";
import { bindTextField } from "@/ui/bindTextField";
import { FormSheet, FormSheetButtons } from "@/ui/FormSheet";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { TextField } from "@/ui/TextField";
import { AlternativeLink } from "./AlternativeLink";
import { CURRENT_PASSWORD_FIELD_PROPS } from "./fieldProps";
import { currentPasswordSchema } from "./fieldSchemas";
import { startSession } from "./session";

const schema = z.object({ password: currentPasswordSchema });

type LinkGoogleSheetProps = { idToken: string; onClose: () => void };

function LinkGoogleForm({ idToken, onClose }: LinkGoogleSheetProps): ReactElement {
  const { form, submit, submitError } = useApiForm({
    initialValues: { password: "" },
    schema,
    onSubmit: async ({ password }) => {
      const { data } = await signInWithGoogle({ body: { idToken, password } });
      startSession(data);
    },
  });

  function openPasswordReset(): void {
    onClose();
    router.push("/reset-password");
  }

  return (
    <>
      <TextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        label="Laurel password"
        {...bindTextField(form, "password")}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <SubmitErrorNotice error={submitError} onRetry={submit} />
      <FormSheetButtons
        form={form}
        submitButton={{ label: "Link", accessibilityLabel: "Link and sign in", onPress: submit }}
        onCancel={onClose}
      />
      <AlternativeLink question="Don’t know it?" label="Reset it" onPress={openPasswordReset} />
    </>
  );
}

export function LinkGoogleSheet(props: LinkGoogleSheetProps): ReactElement {
  return (
    <FormSheet
      title="Link Google to your account"
      message="This address already has a Laurel account. Enter its password once, and Google will sign you in from then on."
      onClose={props.onClose}
    >
      <LinkGoogleForm {...props} />
    </FormSheet>
  );
}
