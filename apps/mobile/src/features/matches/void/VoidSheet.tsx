import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { Match } from "@/api/generated/types.gen";
import { useCompetitionId } from "@/features/competitions/useCompetitionId";
import { SectionLabel } from "@/ui/SectionLabel";
import { Sheet } from "@/ui/Sheet";
import { formatSummary } from "../matchTexts";
import { useStatusChange } from "../useStatusChange";
import { VoidEffects } from "./VoidEffects";
import { VoidForm } from "./VoidForm";

type VoidSheetProps = { match: Match; onClose: () => void };

export function VoidSheet({ match, onClose }: VoidSheetProps): ReactElement {
  const competitionId = useCompetitionId();
  const voiding = useStatusChange(match.id, "Match voided");
  const [hasReason, setHasReason] = useState(false);

  async function voidMatch(reason: string): Promise<void> {
    await voiding.mutateAsync({ status: "voided", reason });
    onClose();
  }

  function openCorrection(reason: string): void {
    onClose();
    router.push({
      pathname: "/competitions/[competitionId]/enter-result",
      params: { competitionId, correctMatchId: match.id, reason },
    });
  }

  return (
    <Sheet
      title="Void this match?"
      message={`${formatSummary(match)}. Ratings will be as if it had never been entered.`}
      isDismissible={!hasReason}
      onClose={onClose}
      footer={
        <VoidForm
          onVoid={voidMatch}
          onCorrect={openCorrection}
          onCancel={onClose}
          onDirtyChange={setHasReason}
        />
      }
    >
      <View>
        <SectionLabel>What changes</SectionLabel>
        <VoidEffects competitionId={competitionId} matchId={match.id} />
      </View>
    </Sheet>
  );
}
