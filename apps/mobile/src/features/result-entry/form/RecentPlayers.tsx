import Search from "lucide-react-native/icons/search";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { joinDetails } from "@/format/text";
import { spacing } from "@/theme";
import { Pill } from "@/ui/Pill";
import { Section } from "@/ui/Section";
import { findSideIndex, getNextSideIndex, type Lineup } from "../lineup";
import type { RecentPlayer } from "../recentPlayers";
import type { SideValues } from "../resultValues";

type RecentPlayersProps = {
  players: RecentPlayer[];
  sides: SideValues[];
  lineup: Lineup;
  onToggle: (playerId: string) => void;
  onShowAll: () => void;
};

/** Memoized, so that typing a score does not render it again. */
export const RecentPlayers = memo(function RecentPlayers({
  players,
  sides,
  lineup,
  onToggle,
  onShowAll,
}: RecentPlayersProps) {
  const isFillingTeams =
    lineup.isTeamMode && sides.some(({ playerIds }) => playerIds.length < lineup.teamSize);
  const target = isFillingTeams && `for side ${getNextSideIndex(sides, lineup) + 1}`;
  return (
    <Section label={joinDetails("Recent players", target)}>
      <View style={styles.pills}>
        {players.map(({ id, name, shortName }) => (
          <Pill
            key={id}
            label={shortName}
            accessibilityLabel={name}
            isSelected={findSideIndex(sides, id) !== -1}
            onPress={() => onToggle(id)}
          />
        ))}
        <Pill label="All players" icon={Search} onPress={onShowAll} />
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  pills: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
