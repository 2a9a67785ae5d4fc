import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { updatePlayer } from "@/api/generated/sdk.gen";
import type { Player } from "@/api/generated/types.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { useApiForm } from "@/api/useApiForm";
import { bindTextField } from "@/ui/bindTextField";
import { FormSheet, FormSheetButtons } from "@/ui/FormSheet";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { TextField } from "@/ui/TextField";
import { showSuccessToast } from "@/ui/Toast";
import { PLAYER_NAME_FIELD_PROPS, playerNameSchema } from "./playerNameField";

type RenameSheetProps = { competitionId: string; player: Player; onClose: () => void };

export function RenameSheet(props: RenameSheetProps): ReactElement {
  return (
    <FormSheet
      title="Rename player"
      message="Past matches show the new name too."
      onClose={props.onClose}
    >
      <RenameForm {...props} />
    </FormSheet>
  );
}

function RenameForm({ competitionId, player, onClose }: RenameSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const { form, submit, submitError } = useApiForm({
    initialValues: { name: player.name },
    schema: playerNameSchema,
    onSubmit: async (body) => {
      const { data } = await updatePlayer({ path: { competitionId, playerId: player.id }, body });
      void invalidateCompetition(queryClient, competitionId);
      showSuccessToast(`Renamed to ${data.name}`);
      onClose();
    },
  });

  return (
    <>
      <TextField
        {...PLAYER_NAME_FIELD_PROPS}
        {...bindTextField(form, "name")}
        hasCounter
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
