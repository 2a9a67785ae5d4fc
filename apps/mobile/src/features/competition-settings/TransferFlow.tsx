import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { listPlayersOptions } from "@/api/generated/@tanstack/react-query.gen";
import { transferOwnership } from "@/api/generated/sdk.gen";
import type { Competition, Player } from "@/api/generated/types.gen";
import { useStoreCompetition } from "@/features/competitions/form/useStoreCompetition";
import { ROLE_LABELS } from "@/features/competitions/labels";
import { ChoosePlayerSheet } from "@/features/players/ChoosePlayerSheet";
import { joinDetails } from "@/format/text";
import { Button } from "@/ui/Button";
import { ConfirmRequestSheet } from "@/ui/ConfirmRequestSheet";
import { FullBleed } from "@/ui/FullBleed";
import { InlineFallback } from "@/ui/InlineFallback";
import { Sheet } from "@/ui/Sheet";
import { SkeletonRows } from "@/ui/Skeleton";
import { showSuccessToast } from "@/ui/Toast";

type TransferFlowProps = { competition: Competition; onClose: () => void };

export function TransferFlow({ competition, onClose }: TransferFlowProps): ReactElement {
  const path = { competitionId: competition.id };
  const storeCompetition = useStoreCompetition();
  const playersQuery = useQuery(listPlayersOptions({ path }));
  const [successor, setSuccessor] = useState<Player | null>(null);
  const candidates = playersQuery.data?.items.filter(
    ({ id, userId }) => userId !== null && id !== competition.playerId,
  );

  async function confirmTransfer({ id: playerId, name }: Player): Promise<void> {
    const { data } = await transferOwnership({ path, body: { playerId } });
    storeCompetition(data);
    showSuccessToast(`${name} is now the owner`);
    onClose();
  }

  function openPlayers(): void {
    onClose();
    router.dismissTo(`/competitions/${competition.id}/players`);
  }

  if (successor) {
    return (
      <ConfirmRequestSheet
        title={`Make ${successor.name} the owner?`}
        message="You become an admin. Only they can then manage admins, delete the competition or hand it back."
        confirmLabel="Transfer"
        onConfirm={() => confirmTransfer(successor)}
        onClose={onClose}
      />
    );
  }
  if (!candidates) {
    return (
      <Sheet title="Choose the new owner" onClose={onClose}>
        <InlineFallback query={playersQuery}>
          <FullBleed>
            <SkeletonRows rowCount={3} />
          </FullBleed>
        </InlineFallback>
      </Sheet>
    );
  }
  if (candidates.length === 0) {
    return (
      <Sheet
        title="Nobody to hand it to yet"
        message="The owner needs an account. Invite someone, and come back once they have accepted."
        onClose={onClose}
        footer={<Button label="Go to Players" onPress={openPlayers} />}
      />
    );
  }
  return (
    <ChoosePlayerSheet
      title="Choose the new owner"
      message="You stay on as an admin."
      players={candidates}
      describePlayer={({ role, username }) => joinDetails(ROLE_LABELS[role], `@${username}`)}
      onSelect={setSuccessor}
      onClose={onClose}
    />
  );
}
