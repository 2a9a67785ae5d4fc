import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Competition, Player } from "@/api/generated/types.gen";
import { spacing } from "@/theme";
import { SheetFrame } from "@/ui/SheetFrame";
import { Text } from "@/ui/Text";
import { TextLink } from "@/ui/TextLink";
import { setSidePlayers, togglePlayer, toggleSidePlayer, type Lineup } from "../lineup";
import type { ResultForm } from "../useResultForm";
import { PlayerSearch } from "./PlayerSearch";

/** A side's index, or "any" to fill the sides in turn. */
export type PickerTarget = number | "any";

type PlayerPickerProps = {
  competition: Competition;
  players: Player[];
  form: ResultForm;
  lineup: Lineup;
  target: PickerTarget;
  onClose: () => void;
};

/** Closes itself when a choice completes what it was opened for. Otherwise "Done" closes it. */
export function PlayerPicker({
  competition,
  players,
  form: { values, updateValues },
  lineup,
  target,
  onClose,
}: PlayerPickerProps): ReactElement {
  const { sides } = values;

  function selectPlayer(playerId: string): void {
    if (target === "any") {
      updateValues((current) => togglePlayer(current, playerId, lineup));
      const isOneOnOne = !lineup.isTeamMode && !lineup.hasManySides && sides.length === 2;
      const emptySideCount = sides.filter(({ playerIds }) => playerIds.length === 0).length;
      if (isOneOnOne && emptySideCount === 1) onClose();
    } else if (lineup.isTeamMode) {
      updateValues((current) => toggleSidePlayer(current, target, playerId));
    } else {
      updateValues((current) => setSidePlayers(current, target, [playerId]));
      onClose();
    }
  }

  return (
    <SheetFrame isFullHeight onClose={onClose}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {target === "any" ? "Who played?" : `Side ${target + 1}`}
        </Text>
        <TextLink label="Done" onPress={onClose} style={styles.done} />
      </View>
      <PlayerSearch
        competition={competition}
        players={players}
        sides={sides}
        onSelect={selectPlayer}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.gutter },
  title: { flex: 1 },
  done: { justifyContent: "flex-end" },
});
