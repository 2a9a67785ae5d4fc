import { useMutation, useQueryClient } from "@tanstack/react-query";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { addPlayerMutation, listPlayersOptions } from "@/api/generated/@tanstack/react-query.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { spacing } from "@/theme";
import { ListRow } from "@/ui/ListRow";
import { RowSpinner } from "@/ui/RowSpinner";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";

type AddPlayerRowProps = {
  competitionId: string;
  name: string;
  onAdded: (playerId: string) => void;
};

export function AddPlayerRow({ competitionId, name, onAdded }: AddPlayerRowProps): ReactElement {
  const queryClient = useQueryClient();
  const path = { competitionId };
  const { mutate, isPending, error } = useMutation({
    ...addPlayerMutation(),
    onSuccess: (player) => {
      queryClient.setQueryData(
        listPlayersOptions({ path }).queryKey,
        (roster) => roster && { ...roster, items: [...roster.items, player] },
      );
      onAdded(player.id);
    },
    // A request that failed only in its response has still added the player.
    onSettled: () => void invalidateCompetition(queryClient, competitionId),
  });

  function addPlayer(): void {
    mutate({ path, body: { name } });
  }

  return (
    <View>
      <ListRow
        title={`Add “${name}”`}
        subtitle="As a new player"
        icon={UserPlus}
        trailing={isPending && <RowSpinner />}
        hasDivider={false}
        isDisabled={isPending}
        requiresConnection
        onPress={addPlayer}
      />
      <View style={styles.error}>
        <SubmitErrorNotice error={error} onRetry={addPlayer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.gutter },
});
