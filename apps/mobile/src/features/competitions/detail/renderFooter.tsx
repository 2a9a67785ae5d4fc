import { canEnterResults, hasRole } from "@laurel/core";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Plus from "lucide-react-native/icons/plus";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { needsPlayers } from "../needsPlayers";

/** The main action below the tabs. Null when the user has none, so that Screen draws no footer. */
export function renderFooter(competition: Competition): ReactElement | null {
  const { id, role } = competition;
  const isAdmin = hasRole(role, "admin");

  if (competition.archived) {
    const remedy = isAdmin ? "Restore it in Settings." : "An admin can restore it.";
    return <Notice icon={Archive} message={`Archived and read-only. ${remedy}`} />;
  }
  if (isAdmin && needsPlayers(competition)) {
    return (
      <Button
        label="Add players"
        icon={UserPlus}
        requiresConnection
        onPress={() => router.navigate(`/competitions/${id}/players?add=1`)}
      />
    );
  }
  // A member reports only their own matches, which a deactivated player cannot have.
  const canTakePart = isAdmin || competition.standing.active;
  if (!canEnterResults(role, competition.reportingPolicy) || !canTakePart) return null;

  return (
    <Button
      label="Enter result"
      icon={Plus}
      requiresConnection
      onPress={() => router.push(`/competitions/${id}/enter-result`)}
    />
  );
}
