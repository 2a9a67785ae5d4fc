import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useState, type ReactElement } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { FullBleed } from "@/ui/FullBleed";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { ACTION_ROWS } from "./actionRows";
import { InviteSheet } from "./InviteSheet";
import { LeaveSheet } from "./LeaveSheet";
import { listPlayerActions, type PlayerAction } from "./playerActions";
import { RemoveSheet } from "./RemoveSheet";
import { RenameSheet } from "./RenameSheet";
import { describeAccount, type RosterPlayer } from "./roster";
import { StepDownSheet } from "./StepDownSheet";
import type { RosterChanges } from "./useRosterChanges";

type PlayerMenuProps = {
  competition: Competition;
  player: RosterPlayer;
  changes: RosterChanges;
  onClose: () => void;
};

/** A player's action sheet, and then the sheet of the chosen action if it has one. */
export function PlayerMenu({
  competition,
  player,
  changes,
  onClose,
}: PlayerMenuProps): ReactElement {
  const [chosenAction, setChosenAction] = useState<PlayerAction>();
  const actions = listPlayerActions(competition, player);
  const { name, invitation } = player;

  function runAction(action: PlayerAction): void {
    switch (action) {
      case "promote":
        changes.updatePlayer(player, { role: "admin" }, `${name} is now an admin`);
        break;
      case "demote":
        changes.updatePlayer(player, { role: "member" }, `${name} is now a member`);
        break;
      case "deactivate":
        changes.updatePlayer(player, { active: false }, `${name} is deactivated`);
        break;
      case "reactivate":
        changes.updatePlayer(player, { active: true }, `${name} is active again`);
        break;
      case "revoke":
        if (invitation) changes.revokeInvitation(invitation, player.id);
        break;
      default:
        setChosenAction(action);
        return;
    }
    onClose();
  }

  function openPlayer(): void {
    onClose();
    router.push(`/competitions/${competition.id}/player/${player.id}`);
  }

  const sheetProps = { competitionId: competition.id, player, onClose };
  if (chosenAction === "invite") return <InviteSheet {...sheetProps} />;
  if (chosenAction === "rename") return <RenameSheet {...sheetProps} />;
  if (chosenAction === "remove") return <RemoveSheet {...sheetProps} />;
  if (chosenAction === "stepDown") return <StepDownSheet {...sheetProps} />;
  if (chosenAction === "leave") return <LeaveSheet competition={competition} onClose={onClose} />;

  return (
    <Sheet title={name} message={describeAccount(player)} onClose={onClose}>
      <FullBleed>
        <ListRow icon={ChartLine} title="View rating and matches" onPress={openPlayer} />
        {actions.map((action, index) => (
          <ListRow
            key={action}
            {...ACTION_ROWS[action]}
            hasDivider={index < actions.length - 1}
            requiresConnection
            onPress={() => runAction(action)}
          />
        ))}
      </FullBleed>
    </Sheet>
  );
}
