import { LIMITS } from "@laurel/core";
import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { z } from "zod";
import { inviteUser } from "@/api/generated/sdk.gen";
import type { Player } from "@/api/generated/types.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { useApiForm } from "@/api/useApiForm";
import { bindTextField } from "@/ui/bindTextField";
import { FormSheet, FormSheetButtons } from "@/ui/FormSheet";
import { Notice } from "@/ui/Notice";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { showSuccessToast } from "@/ui/Toast";

const inviteSchema = z.object({
  emailOrUsername: z.string().trim().min(1, "Enter an e-mail address or a username"),
});

type InviteSheetProps = {
  competitionId: string;
  /** The unlinked player that the invitee takes over, or null for a new player. */
  player: Player | null;
  onClose: () => void;
};

export function InviteSheet({
  competitionId,
  player: initialPlayer,
  onClose,
}: InviteSheetProps): ReactElement {
  const [player, setPlayer] = useState(initialPlayer);
  return (
    <FormSheet
      title={player ? `Invite ${player.name}` : "Invite a new player"}
      message={player ? "They keep their rating and matches." : "They join once they accept."}
      onClose={onClose}
    >
      <InviteForm
        competitionId={competitionId}
        player={player}
        onClearPlayer={() => setPlayer(null)}
        onClose={onClose}
      />
    </FormSheet>
  );
}

function InviteForm({
  competitionId,
  player,
  onClearPlayer,
  onClose,
}: InviteSheetProps & { onClearPlayer: () => void }): ReactElement {
  const queryClient = useQueryClient();
  const { form, submit, submitError } = useApiForm({
    initialValues: { emailOrUsername: "" },
    schema: inviteSchema,
    onSubmit: async ({ emailOrUsername }) => {
      const body = { emailOrUsername, playerId: player?.id };
      const { data: invitation } = await inviteUser({ path: { competitionId }, body });
      void invalidateCompetition(queryClient, competitionId);
      showSuccessToast(`Invitation sent to ${invitation.invitee.displayName}`);
      onClose();
    },
  });

  return (
    <>
      <TextField
        label="E-mail or username"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="email"
        maxLength={LIMITS.emailLength}
        returnKeyType="send"
        submitBehavior="submit"
        {...bindTextField(form, "emailOrUsername")}
        onSubmitEditing={submit}
      />
      {submitError?.fieldErrors.playerId === undefined ? (
        <SubmitErrorNotice error={submitError} onRetry={submit} />
      ) : (
        player && (
          <Notice
            tone="error"
            message={submitError.message}
            action={{ label: "Choose “New player”", onPress: onClearPlayer }}
          />
        )
      )}
      <Text variant="caption" color="textMuted">
        They need a Laurel account.
      </Text>
      <FormSheetButtons
        form={form}
        submitButton={{ label: "Send", accessibilityLabel: "Send invitation", onPress: submit }}
        onCancel={onClose}
      />
    </>
  );
}
