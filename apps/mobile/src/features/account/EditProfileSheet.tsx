import { useQueryClient } from "@tanstack/react-query";
import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";
import { z } from "zod";
import { updateMe } from "@/api/generated/sdk.gen";
import type { User } from "@/api/generated/types.gen";
import { useApiForm } from "@/api/useApiForm";
import {
  DISPLAY_NAME_FIELD_PROPS,
  NEXT_FIELD_PROPS,
  USERNAME_FIELD_PROPS,
} from "@/features/auth/fieldProps";
import { displayNameSchema, usernameSchema } from "@/features/auth/fieldSchemas";
import { updateSessionUser } from "@/features/auth/session";
import { bindTextField } from "@/ui/bindTextField";
import { FormSheet, FormSheetButtons } from "@/ui/FormSheet";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { TextField } from "@/ui/TextField";
import { showSuccessToast } from "@/ui/Toast";

const schema = z.object({ displayName: displayNameSchema, username: usernameSchema });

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
        {...DISPLAY_NAME_FIELD_PROPS}
        label="Display name"
        hasCounter
        {...NEXT_FIELD_PROPS}
        {...bindTextField(form, "displayName")}
        onSubmitEditing={() => usernameInput.current?.focus()}
      />
      <TextField
        ref={usernameInput}
        {...USERNAME_FIELD_PROPS}
        {...bindTextField(form, "username")}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <SubmitErrorNotice error={submitError} onRetry={submit} />
      <FormSheetButtons
        form={form}
        submitButton={{ label: "Save", onPress: submit }}
        onCancel={onClose}
      />
    </>
  );
}

export function EditProfileSheet(props: EditProfileSheetProps): ReactElement {
  return (
    <FormSheet title="Name and username" onClose={props.onClose}>
      <ProfileForm {...props} />
    </FormSheet>
  );
}
