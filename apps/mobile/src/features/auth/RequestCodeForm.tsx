import type { ReactElement } from "react";
import { z } from "zod";
import { requestPasswordReset } from "@/api/generated/sdk.gen";
import { useApiForm } from "@/api/useApiForm";
import { bindTextField } from "@/ui/bindTextField";
import { Button } from "@/ui/Button";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { EMAIL_FIELD_PROPS } from "./fieldProps";
import { emailSchema } from "./fieldSchemas";

const schema = z.object({ email: emailSchema });

type RequestCodeFormProps = { initialEmail: string; onSent: (email: string) => void };

export function RequestCodeForm({ initialEmail, onSent }: RequestCodeFormProps): ReactElement {
  const { form, submit, submitError } = useApiForm({
    initialValues: { email: initialEmail },
    schema,
    onSubmit: async (body) => {
      await requestPasswordReset({ body });
      onSent(body.email);
    },
  });

  return (
    <>
      <Text color="textMuted">
        Enter the address you signed up with, and we’ll send a code to set a new password.
      </Text>
      <TextField
        {...EMAIL_FIELD_PROPS}
        {...bindTextField(form, "email")}
        autoFocus={initialEmail === ""}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <SubmitErrorNotice error={submitError} onRetry={submit} />
      <Button label="Send code" isLoading={form.isSubmitting} requiresConnection onPress={submit} />
    </>
  );
}
