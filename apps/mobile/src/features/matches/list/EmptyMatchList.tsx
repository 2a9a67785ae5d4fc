import { canEnterResults } from "@laurel/core";
import Check from "lucide-react-native/icons/check";
import Swords from "lucide-react-native/icons/swords";
import type { ReactElement } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { needsPlayers } from "@/features/competitions/needsPlayers";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";

function getNextStep(competition: Competition): string {
  if (competition.archived) return "This competition was archived before anyone played.";
  if (!canEnterResults(competition.role, competition.reportingPolicy)) {
    return "Results appear here as soon as an admin enters them.";
  }
  if (needsPlayers(competition)) return "Add the people you play with, then enter a result.";
  return "Play a game and enter the result. Laurel works out the ratings from there.";
}

export function NoMatches({ competition }: { competition: Competition }): ReactElement {
  return <EmptyState icon={Swords} title="No matches yet" message={getNextStep(competition)} />;
}

export function NoPendingMatches({ onShowAll }: { onShowAll: () => void }): ReactElement {
  return (
    <EmptyState
      isCompact
      icon={Check}
      title="All caught up"
      message="No result waits for approval."
    >
      <Button label="Show all matches" variant="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}
