import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Player } from "@/api/generated/types.gen";
import { spacing } from "@/theme";
import { Avatar } from "@/ui/Avatar";
import { ListRow } from "@/ui/ListRow";
import { SearchField } from "@/ui/SearchField";
import { SheetFrame } from "@/ui/SheetFrame";
import { Text } from "@/ui/Text";
import { NoPlayerFound } from "./NoPlayerFound";
import { MAX_COUNT_WITHOUT_SEARCH, searchPlayers } from "./searchPlayers";

type ChoosePlayerSheetProps = {
  title: string;
  message: string;
  players: Player[];
  describePlayer: (player: Player) => string;
  /** A choice above the players, which a search never hides. */
  firstRow?: ReactNode;
  onSelect: (player: Player) => void;
  onClose: () => void;
};

export function ChoosePlayerSheet({ onClose, ...listProps }: ChoosePlayerSheetProps): ReactElement {
  const hasSearch = listProps.players.length > MAX_COUNT_WITHOUT_SEARCH;
  return (
    <SheetFrame isFullHeight={hasSearch} onClose={onClose}>
      <PlayerChoices {...listProps} hasSearch={hasSearch} />
    </SheetFrame>
  );
}

function PlayerChoices({
  title,
  message,
  players,
  describePlayer,
  firstRow,
  hasSearch,
  onSelect,
}: Omit<ChoosePlayerSheetProps, "onClose"> & { hasSearch: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState("");
  const foundPlayers = searchPlayers(players, searchText);

  return (
    <BottomSheetFlatList
      data={foundPlayers}
      keyExtractor={({ id }) => id}
      renderItem={({ item: player, index }) => (
        <ListRow
          variant="person"
          title={player.name}
          subtitle={describePlayer(player)}
          leading={<Avatar name={player.name} isLinked={player.userId !== null} />}
          hasChevron
          hasDivider={index < foundPlayers.length - 1}
          onPress={() => onSelect(player)}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
      ListHeaderComponent={
        <>
          <View style={styles.header}>
            <View style={styles.heading}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text color="textMuted">{message}</Text>
            </View>
            {hasSearch && (
              <SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />
            )}
          </View>
          {firstRow}
        </>
      }
      ListEmptyComponent={<NoPlayerFound />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  heading: { gap: spacing.xs },
});
