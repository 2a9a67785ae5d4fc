import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useIsOnline } from "@/services/network";
import { Notice } from "./Notice";

type RefreshErrorNoticeProps = {
  query: { isRefetchError: boolean; isFetching: boolean; refetch: () => unknown };
  style?: StyleProp<ViewStyle>;
};

/** Says that the content below it is cached because the last refetch failed. */
export function RefreshErrorNotice({ query, style }: RefreshErrorNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!query.isRefetchError || query.isFetching || !isOnline) return null;

  return (
    <Notice
      tone="error"
      message="Couldn’t refresh. This may be out of date."
      onRetry={() => void query.refetch()}
      style={style}
    />
  );
}
