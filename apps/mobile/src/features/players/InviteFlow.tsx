import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Player } from "@/api/generated/types.gen";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { ChoosePlayerSheet } from "./ChoosePlayerSheet";
import { InviteSheet } from "./InviteSheet";
import { describeStanding } from "./roster";

type InviteFlowProps = { competitionId: string; unlinkedPlayers: Player[]; onClose: () => void };

/** Asks first which unlinked player the invitee is, so that nobody ends up with two players. */
export function InviteFlow({
  competitionId,
  unlinkedPlayers,
  onClose,
}: InviteFlowProps): ReactElement {
  const [choice, setChoice] = useState<{ player: Player | null }>();

  if (choice || unlinkedPlayers.length === 0) {
    return (
      <InviteSheet
        competitionId={competitionId}
        player={choice?.player ?? null}
        onClose={onClose}
      />
    );
  }
  return (
    <ChoosePlayerSheet
      title="Who are you inviting?"
      message="Someone who is already on the list keeps their rating and matches."
      players={unlinkedPlayers}
      describePlayer={describeStanding}
      firstRow={
        <ListRow
          variant="person"
          title="New player"
          subtitle="Not on the list yet"
          leading={
            <View style={styles.icon}>
              <Icon icon={Plus} color="accentText" />
            </View>
          }
          hasChevron
          onPress={() => setChoice({ player: null })}
        />
      }
      onSelect={(player) => setChoice({ player })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: 36, alignItems: "center" },
});
