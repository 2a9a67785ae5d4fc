import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { updatePlayer } from "@/api/generated/sdk.gen";
import type { Player } from "@/api/generated/types.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { ConfirmRequestSheet } from "@/ui/ConfirmRequestSheet";
import { showSuccessToast } from "@/ui/Toast";

type StepDownSheetProps = { competitionId: string; player: Player; onClose: () => void };

export function StepDownSheet({
  competitionId,
  player,
  onClose,
}: StepDownSheetProps): ReactElement {
  const queryClient = useQueryClient();

  async function confirmStepDown(): Promise<void> {
    await updatePlayer({ path: { competitionId, playerId: player.id }, body: { role: "member" } });
    void invalidateCompetition(queryClient, competitionId);
    showSuccessToast("You are now a member");
    onClose();
  }

  return (
    <ConfirmRequestSheet
      title="Step down as admin?"
      message="You keep playing as a member. Only another admin or the owner can promote you again."
      confirmLabel="Step down"
      onConfirm={confirmStepDown}
      onClose={onClose}
    />
  );
}
