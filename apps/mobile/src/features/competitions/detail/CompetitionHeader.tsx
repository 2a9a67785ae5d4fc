import { hasRole } from "@laurel/core";
import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { formatCount } from "@/format/numbers";
import { joinDetails } from "@/format/text";
import { Header } from "@/ui/Header";
import { IconButton } from "@/ui/IconButton";
import { useIsNarrow } from "@/ui/useIsNarrow";
import { SYSTEM_LABELS } from "../labels";

export function CompetitionHeader({ competition }: { competition: Competition }): ReactElement {
  const isNarrow = useIsNarrow();
  const { id, name, role, system, playerCount, matchCount } = competition;
  const details = joinDetails(
    SYSTEM_LABELS[system],
    formatCount(playerCount, "player"),
    !isNarrow && formatCount(matchCount, "match", "matches"),
  );
  const settingsButton = hasRole(role, "admin") && (
    <IconButton
      icon={Settings}
      label="Settings"
      onPress={() => router.push(`/competitions/${id}/settings`)}
    />
  );

  // The header does not scroll, so a large title would leave a small screen room for one row.
  return isNarrow ? (
    <Header title={name} caption={details} action={settingsButton} />
  ) : (
    <Header largeTitle={name} subtitle={details} action={settingsButton} />
  );
}
