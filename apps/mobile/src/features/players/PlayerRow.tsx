import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { ROLE_LABELS } from "@/features/competitions/labels";
import { joinDetails, joinLabelParts } from "@/format/text";
import { Avatar } from "@/ui/Avatar";
import { Chip } from "@/ui/Chip";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { RowSpinner } from "@/ui/RowSpinner";
import { useIsNarrow } from "@/ui/useIsNarrow";
import { listPlayerActions } from "./playerActions";
import { describeAccount, type RosterPlayer } from "./roster";

type PlayerRowProps = {
  competition: Competition;
  player: RosterPlayer;
  isSaving: boolean;
  onOpenMenu: (player: RosterPlayer) => void;
};

export function PlayerRow({
  competition,
  player,
  isSaving,
  onOpenMenu,
}: PlayerRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const isLinked = player.userId !== null;
  const roleLabel = isLinked && ROLE_LABELS[player.role];
  const chipLabel = player.invitation ? "Invited" : roleLabel;
  const hasChip = chipLabel !== false && !isNarrow;
  const ownLabel = player.id === competition.playerId && "you";
  const hasMenu = listPlayerActions(competition, player).length > 0;
  const menuButton = hasMenu && (
    <IconButton
      icon={Ellipsis}
      label={`Actions for ${player.name}`}
      color="textMuted"
      onPress={() => onOpenMenu(player)}
    />
  );

  return (
    <ListRow
      variant="person"
      title={player.name}
      subtitle={joinDetails(!hasChip && roleLabel, describeAccount(player), ownLabel)}
      accessibilityLabel={joinLabelParts(player.name, ownLabel, roleLabel, describeAccount(player))}
      leading={<Avatar name={player.name} isLinked={isLinked} />}
      trailing={
        hasChip && <Chip label={chipLabel} tone={player.role === "member" ? "neutral" : "accent"} />
      }
      action={isSaving ? <RowSpinner /> : menuButton}
      hasChevron={!hasMenu}
      onPress={() => router.push(`/competitions/${competition.id}/player/${player.id}`)}
    />
  );
}
