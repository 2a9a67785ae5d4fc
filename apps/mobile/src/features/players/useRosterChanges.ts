import { useMutation, useQueryClient } from "@tanstack/react-query";
import { revokeInvitation, updatePlayer } from "@/api/generated/sdk.gen";
import type { Invitation, Player, PlayerChanges } from "@/api/generated/types.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { showErrorToast, showSuccessToast } from "@/ui/Toast";

type RosterChange = { rowId: string; sendRequest: () => Promise<unknown>; successMessage: string };

export type RosterChanges = {
  /** The id of the player or invitation whose change is being saved. */
  pendingRowId: string | undefined;
  updatePlayer: (player: Player, changes: PlayerChanges, successMessage: string) => void;
  revokeInvitation: (invitation: Invitation, rowId: string) => void;
};

/** The changes that need no confirmation, because one more tap reverses them. */
export function useRosterChanges(competitionId: string): RosterChanges {
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ sendRequest }: RosterChange) => sendRequest(),
    onSuccess: (_response, { successMessage }) => showSuccessToast(successMessage),
    onSettled: () => invalidateCompetition(queryClient, competitionId),
    onError: (error, change) => {
      showErrorToast(error.message, error.isRetryable ? () => mutate(change) : undefined);
    },
  });

  return {
    pendingRowId: isPending ? variables.rowId : undefined,
    updatePlayer: ({ id: playerId }, body, successMessage) =>
      mutate({
        rowId: playerId,
        sendRequest: () => updatePlayer({ path: { competitionId, playerId }, body }),
        successMessage,
      }),
    revokeInvitation: ({ id: invitationId }, rowId) =>
      mutate({
        rowId,
        sendRequest: () => revokeInvitation({ path: { invitationId } }),
        successMessage: "Invitation revoked",
      }),
  };
}
