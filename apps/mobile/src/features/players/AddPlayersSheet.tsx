import { useQueryClient } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import { useRef, useState, type ReactElement } from "react";
import { AccessibilityInfo, type TextInput } from "react-native";
import { addPlayer } from "@/api/generated/sdk.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { useApiForm } from "@/api/useApiForm";
import { formatList, getFirstName } from "@/format/text";
import { bindTextField } from "@/ui/bindTextField";
import { FormSheet, FormSheetButtons } from "@/ui/FormSheet";
import { playSuccessHaptic } from "@/ui/haptics";
import { Notice } from "@/ui/Notice";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { TextField } from "@/ui/TextField";
import { PLAYER_NAME_FIELD_PROPS, playerNameSchema } from "./playerNameField";

const MAX_LISTED_NAME_COUNT = 3;

type AddPlayersSheetProps = { competitionId: string; onClose: () => void };

export function AddPlayersSheet(props: AddPlayersSheetProps): ReactElement {
  return (
    <FormSheet
      title="Add players"
      message="Just a name. No account needed."
      onClose={props.onClose}
    >
      <AddPlayersForm {...props} />
    </FormSheet>
  );
}

function describeAddedNames(names: string[]): string {
  const listedNames = names.slice(-MAX_LISTED_NAME_COUNT).map(getFirstName);
  const earlierCount = names.length - listedNames.length;
  return `Added ${formatList(earlierCount > 0 ? [...listedNames, `${earlierCount} more`] : listedNames)}`;
}

function AddPlayersForm({ competitionId, onClose }: AddPlayersSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const nameInput = useRef<TextInput>(null);
  const [addedNames, setAddedNames] = useState<string[]>([]);
  const { form, submit, submitError } = useApiForm({
    initialValues: { name: "" },
    schema: playerNameSchema,
    onSubmit: async (body, { setValues, setTouched }) => {
      const { data: player } = await addPlayer({ path: { competitionId }, body });
      void invalidateCompetition(queryClient, competitionId);
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(`Added ${player.name}`);
      setAddedNames((names) => [...names, player.name]);
      nameInput.current?.focus();
      void setTouched({}, false);
      // Keeps whatever was typed of the next name while this one was being saved.
      void setValues(({ name }) => ({ name: name.replace(body.name, "") }), false);
    },
  });

  return (
    <>
      <TextField
        ref={nameInput}
        {...PLAYER_NAME_FIELD_PROPS}
        {...bindTextField(form, "name")}
        placeholder={addedNames.length > 0 ? "Next name" : undefined}
        returnKeyType="next"
        onSubmitEditing={submit}
      />
      {submitError ? (
        <SubmitErrorNotice error={submitError} onRetry={submit} />
      ) : (
        addedNames.length > 0 && <Notice icon={Check} message={describeAddedNames(addedNames)} />
      )}
      <FormSheetButtons
        form={form}
        submitButton={{ label: "Add", onPress: submit }}
        cancelLabel={form.dirty ? "Close" : "Done"}
        onCancel={onClose}
      />
    </>
  );
}
