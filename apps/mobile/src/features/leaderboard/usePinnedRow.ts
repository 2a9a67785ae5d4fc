import { useCallback, useState } from "react";
import type { FlatListProps, ViewToken } from "react-native";
import type { LeaderboardEntry } from "@/api/generated/types.gen";
import { useIsNarrow } from "@/ui/useIsNarrow";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90 };

type PinnedRow = {
  /** The ranked entry of `playerId` while its row is below the viewport. */
  pinnedEntry: LeaderboardEntry | undefined;
  listProps: Pick<FlatListProps<LeaderboardEntry>, "viewabilityConfig" | "onViewableItemsChanged">;
};

export function usePinnedRow(rows: LeaderboardEntry[], playerId: string): PinnedRow {
  // On a narrow screen rows are tall, and a pinned one would hide most of the list.
  const isNarrow = useIsNarrow();
  const [lastVisibleIndex, setLastVisibleIndex] = useState(Infinity);
  const index = rows.findIndex((row) => row.playerId === playerId && row.rank !== null);

  // FlatList requires that this callback never changes.
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      setLastVisibleIndex(viewableItems.at(-1)?.index ?? Infinity);
    },
    [],
  );

  return {
    pinnedEntry: !isNarrow && index > lastVisibleIndex ? rows[index] : undefined,
    listProps: { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged },
  };
}
