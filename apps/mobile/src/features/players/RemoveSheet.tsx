import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { removePlayer } from "@/api/generated/sdk.gen";
import type { Player } from "@/api/generated/types.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { ConfirmRequestSheet } from "@/ui/ConfirmRequestSheet";
import { showSuccessToast } from "@/ui/Toast";

type RemoveSheetProps = { competitionId: string; player: Player; onClose: () => void };

export function RemoveSheet({ competitionId, player, onClose }: RemoveSheetProps): ReactElement {
  const queryClient = useQueryClient();

  async function confirmRemoval(): Promise<void> {
    await removePlayer({ path: { competitionId, playerId: player.id } });
    void invalidateCompetition(queryClient, competitionId);
    showSuccessToast(`${player.name} was removed`);
    onClose();
  }

  return (
    <ConfirmRequestSheet
      title={`Remove ${player.name}?`}
      message="They lose access and leave the leaderboard. Their matches stay, and a new invitation gives them their rating back."
      confirmLabel="Remove"
      isDestructive
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}
