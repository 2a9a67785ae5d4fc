import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Match } from "@/api/generated/types.gen";
import { useCompetitionId } from "@/features/competitions/useCompetitionId";
import { FormSheet } from "@/ui/FormSheet";
import { SectionLabel } from "@/ui/SectionLabel";
import { formatSummary } from "../matchTexts";
import { useStatusChange } from "../useStatusChange";
import { VoidEffects } from "./VoidEffects";
import { VoidForm } from "./VoidForm";

type VoidSheetProps = { match: Match; onClose: () => void };

export function VoidSheet({ match, onClose }: VoidSheetProps): ReactElement {
  const competitionId = useCompetitionId();
  const voiding = useStatusChange(match.id, "Match voided");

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
    <FormSheet
      title="Void this match?"
      message={`${formatSummary(match)}. Ratings will be as if it had never been entered.`}
      onClose={onClose}
      footer={<VoidForm onVoid={voidMatch} onCorrect={openCorrection} onCancel={onClose} />}
    >
      <View>
        <SectionLabel>What changes</SectionLabel>
        <VoidEffects competitionId={competitionId} matchId={match.id} />
      </View>
    </FormSheet>
  );
}
