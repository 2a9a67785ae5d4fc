import type { ReactElement } from "react";
import { leaveCompetition } from "@/api/generated/sdk.gen";
import type { Competition } from "@/api/generated/types.gen";
import { useExitCompetition } from "@/features/competitions/useExitCompetition";
import { ConfirmRequestSheet } from "@/ui/ConfirmRequestSheet";

type LeaveSheetProps = { competition: Competition; onClose: () => void };

export function LeaveSheet({ competition, onClose }: LeaveSheetProps): ReactElement {
  const exitCompetition = useExitCompetition(competition.id);
  return (
    <ConfirmRequestSheet
      title={`Leave ${competition.name}?`}
      message="Your matches stay in its history. To come back you need a new invitation, and you get your rating back."
      confirmLabel="Leave"
      cancelLabel="Stay"
      isDestructive
      onConfirm={() => exitCompetition(leaveCompetition, `You left ${competition.name}`)}
      onClose={onClose}
    />
  );
}
