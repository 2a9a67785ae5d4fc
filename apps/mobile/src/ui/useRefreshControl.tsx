import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useIsOnline } from "@/services/network";
import { useColors } from "@/theme";

/** Pull to refresh. The spinner shows for a pull only, never for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // A refetch that starts offline stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.accent}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
