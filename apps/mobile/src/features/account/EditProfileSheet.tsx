import { LIMITS } from "@laurel/core";
import { useQueryClient } from "@tanstack/react-query";
import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";
import { z } from "zod";
import { updateMe } from "@/api/generated/sdk.gen";
import type { User } from "@/api/generated/types.gen";
import { useApiForm } from "@/api/useApiForm";
import { nextFieldProps } from "@/features/auth/fieldProps";
import { displayNameSchema } from "@/features/auth/fieldSchemas";
import { updateSessionUser } from "@/features/auth/session";
import { bindTextField } from "@/ui/bindTextField";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { TextField } from "@/ui/TextField";
import { showSuccessToast } from "@/ui/Toast";

const schema = z.object({
  displayName: displayNameSchema,
  username: z
    .string()
    .trim()
    .min(LIMITS.usernameMinLength, `Use at least ${LIMITS.usernameMinLength} characters`),
});

type EditProfileSheetProps = { user: User; onClose: () => void };

function ProfileForm({ user, onClose }: EditProfileSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const usernameInput = useRef<TextInput>(null);
  const { form, submit, submitError } = useApiForm({
    initialValues: { displayName: user.displayName, username: user.username },
    schema,
    onSubmit: async (body) => {
      const { data } = await updateMe({ body });
      updateSessionUser(data);
      // Rosters and matches show the name and username.
      void queryClient.invalidateQueries();
      showSuccessToast("Saved");
      onClose();
    },
  });

  return (
    <>
      <TextField
        label="Display name"
        hasCounter
        autoComplete="name"
        autoCapitalize="words"
        maxLength={LIMITS.displayNameLength}
        {...nextFieldProps}
        {...bindTextField(form, "displayName")}
        onSubmitEditing={() => usernameInput.current?.focus()}
      />
      <TextField
        ref={usernameInput}
        label="Username"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LIMITS.usernameLength}
        {...bindTextField(form, "username")}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <SubmitErrorNotice error={submitError} onRetry={submit} />
      <Button label="Save" isLoading={form.isSubmitting} requiresConnection onPress={submit} />
    </>
  );
}

export function EditProfileSheet(props: EditProfileSheetProps): ReactElement {
  return (
    <Sheet title="Name and username" onClose={props.onClose}>
      <ProfileForm {...props} />
    </Sheet>
  );
}
