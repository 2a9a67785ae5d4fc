import { hasRole } from "@laurel/core";
import { FlashList } from "@shopify/flash-list";
import { router, useLocalSearchParams } from "expo-router";
import { useDeferredValue, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Competition, Invitation } from "@/api/generated/types.gen";
import { joinDetails } from "@/format/text";
import { spacing } from "@/theme";
import { SearchField } from "@/ui/SearchField";
import { SectionLabel } from "@/ui/SectionLabel";
import { useRefreshControl } from "@/ui/useRefreshControl";
import { AddPlayersSheet } from "./AddPlayersSheet";
import { InvitationRow } from "./InvitationRow";
import { InviteFlow } from "./InviteFlow";
import { NoPlayerFound } from "./NoPlayerFound";
import { PlayerMenu } from "./PlayerMenu";
import { PlayerRow } from "./PlayerRow";
import { buildRosterItems, isInvitable, type RosterItem, type RosterPlayer } from "./roster";
import { RosterButtons } from "./RosterButtons";
import { RosterHint } from "./RosterHint";
import { MAX_COUNT_WITHOUT_SEARCH } from "./searchPlayers";
import { useRosterChanges } from "./useRosterChanges";

type RosterListProps = {
  competition: Competition;
  players: RosterPlayer[];
  invitations: Invitation[];
  notice: ReactNode;
  onRefresh: () => Promise<unknown>;
};

export function RosterList({
  competition,
  players,
  invitations,
  notice,
  onRefresh,
}: RosterListProps): ReactElement {
  // The add sheet is a route parameter, so that the other tabs can open it too.
  const isAdding = useLocalSearchParams<{ add?: string }>().add !== undefined;
  const [isInviting, setIsInviting] = useState(false);
  const [menuPlayer, setMenuPlayer] = useState<RosterPlayer | null>(null);
  const [searchText, setSearchText] = useState("");
  const items = buildRosterItems(players, invitations, useDeferredValue(searchText));
  const changes = useRosterChanges(competition.id);
  const refreshControl = useRefreshControl(onRefresh);
  const canAddPlayers = hasRole(competition.role, "admin") && !competition.archived;
  const hasSearch = players.length > MAX_COUNT_WITHOUT_SEARCH;

  function renderItem({ item }: { item: RosterItem }): ReactElement {
    const isSaving = item.id === changes.pendingRowId;
    switch (item.type) {
      case "heading":
        return (
          <SectionLabel style={styles.heading}>
            {joinDetails(item.label, item.count.toLocaleString("en-US"))}
          </SectionLabel>
        );
      case "invitation":
        return (
          <InvitationRow
            invitation={item.invitation}
            isSaving={isSaving}
            onRevoke={() => changes.revokeInvitation(item.invitation, item.id)}
          />
        );
      case "player":
        return (
          <PlayerRow
            competition={competition}
            player={item.player}
            isSaving={isSaving}
            onOpenMenu={setMenuPlayer}
          />
        );
    }
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        // The default would scroll after a row that a search or a deactivation moves.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {notice}
            {(canAddPlayers || hasSearch) && (
              <View style={styles.header}>
                {canAddPlayers && (
                  <RosterButtons
                    onAdd={() => router.setParams({ add: "1" })}
                    onInvite={() => setIsInviting(true)}
                  />
                )}
                {hasSearch && (
                  <SearchField
                    label="Search players"
                    value={searchText}
                    onChangeText={setSearchText}
                  />
                )}
              </View>
            )}
          </>
        }
        ListEmptyComponent={<NoPlayerFound />}
        ListFooterComponent={canAddPlayers && players.length === 1 ? <RosterHint /> : null}
      />
      {isAdding && canAddPlayers && (
        <AddPlayersSheet
          competitionId={competition.id}
          onClose={() => router.setParams({ add: undefined })}
        />
      )}
      {isInviting && (
        <InviteFlow
          competitionId={competition.id}
          unlinkedPlayers={players.filter(isInvitable)}
          onClose={() => setIsInviting(false)}
        />
      )}
      {menuPlayer && (
        <PlayerMenu
          competition={competition}
          player={menuPlayer}
          changes={changes}
          onClose={() => setMenuPlayer(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter, paddingBottom: 2 },
});
