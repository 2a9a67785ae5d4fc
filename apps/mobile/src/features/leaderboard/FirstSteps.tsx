import { canEnterResults, hasRole } from "@laurel/core";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { needsPlayers } from "@/features/competitions/needsPlayers";
import { EmptyState } from "@/ui/EmptyState";

/** Says what to do next in a competition where nobody has a rank. */
export function FirstSteps({ competition }: { competition: Competition }): ReactElement {
  const { role, reportingPolicy, archived } = competition;

  if (!archived && hasRole(role, "admin") && needsPlayers(competition)) {
    return (
      <EmptyState
        isCompact
        icon={UserPlus}
        title="Who do you play with?"
        message="Add them by name. They don’t need an account, and you can invite them later."
      />
    );
  }
  return (
    <EmptyState
      isCompact
      symbol="?"
      title="First place is open"
      message={
        !archived && canEnterResults(role, reportingPolicy)
          ? "Play a game, then enter the result."
          : "The ranking starts with the first result."
      }
    />
  );
}
