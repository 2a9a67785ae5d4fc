import { BottomSheetFlatList, type BottomSheetFlatListMethods } from "@gorhom/bottom-sheet";
import { getNameKey, hasRole, LIMITS, normalizeName } from "@laurel/core";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Competition, Player } from "@/api/generated/types.gen";
import { describeStanding } from "@/features/players/roster";
import { searchPlayers } from "@/features/players/searchPlayers";
import { joinLabelParts } from "@/format/text";
import { spacing } from "@/theme";
import { Avatar } from "@/ui/Avatar";
import { Chip } from "@/ui/Chip";
import { ListRow } from "@/ui/ListRow";
import { SearchField } from "@/ui/SearchField";
import { Text } from "@/ui/Text";
import { findSideIndex } from "../lineup";
import type { SideValues } from "../resultValues";
import { AddPlayerRow } from "./AddPlayerRow";

type PlayerSearchProps = {
  competition: Competition;
  players: Player[];
  sides: SideValues[];
  onSelect: (playerId: string) => void;
};

export function PlayerSearch({
  competition,
  players,
  sides,
  onSelect,
}: PlayerSearchProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const [searchText, setSearchText] = useState("");
  const isAdmin = hasRole(competition.role, "admin");
  const foundPlayers = searchPlayers(players, searchText);
  const newName = normalizeName(searchText);
  const canAddPlayer =
    isAdmin &&
    newName !== "" &&
    !foundPlayers.some(({ name }) => getNameKey(name) === getNameKey(newName));

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function selectPlayer(playerId: string): void {
    setSearchText("");
    onSelect(playerId);
  }

  function renderPlayer({ item: player }: { item: Player }): ReactElement {
    const sideIndex = findSideIndex(sides, player.id);
    const sideLabel = sideIndex !== -1 && `Side ${sideIndex + 1}`;
    const subtitle = describeStanding(player);
    return (
      <ListRow
        variant="person"
        title={player.name}
        subtitle={subtitle}
        accessibilityLabel={joinLabelParts(player.name, subtitle, sideLabel)}
        leading={<Avatar name={player.name} isLinked={player.userId !== null} />}
        trailing={sideLabel && <Chip label={sideLabel} tone="accent" />}
        onPress={() => selectPlayer(player.id)}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={isAdmin ? "Search or add a player" : "Search players"}
          value={searchText}
          autoCapitalize="words"
          maxLength={LIMITS.playerNameLength}
          onChangeText={changeSearchText}
        />
      </View>
      <BottomSheetFlatList
        ref={listRef}
        data={foundPlayers}
        keyExtractor={({ id }) => id}
        renderItem={renderPlayer}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
        ListEmptyComponent={
          <Text color="textMuted" style={styles.empty}>
            No active player has that name.{!isAdmin && " An admin can add them."}
          </Text>
        }
        ListFooterComponent={
          canAddPlayer ? (
            <AddPlayerRow
              key={newName}
              competitionId={competition.id}
              name={newName}
              onAdded={selectPlayer}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  empty: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
