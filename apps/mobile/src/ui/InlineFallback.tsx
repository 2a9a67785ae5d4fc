import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useIsOnline } from "@/services/network";
import { Notice } from "./Notice";
import { Skeleton } from "./Skeleton";

type InlineFallbackProps = {
  query: { error: { message: string } | null; refetch: () => unknown };
  /** The SkeletonBlocks to show while loading. */
  children: ReactNode;
};

/** QueryFallback for one part of a screen or sheet: offline, failed or loading. */
export function InlineFallback({ query, children }: InlineFallbackProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline)
    return <Notice icon={WifiOff} message="This will load once you are back online." />;
  if (query.error)
    return (
      <Notice tone="error" message={query.error.message} onRetry={() => void query.refetch()} />
    );
  return <Skeleton>{children}</Skeleton>;
}
