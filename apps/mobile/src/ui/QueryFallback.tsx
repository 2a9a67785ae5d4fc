import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useIsOnline } from "@/services/network";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { ScrollContent } from "./ScrollContent";

type QueryFallbackProps = {
  query: { error: { message: string } | null; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactElement;
};

/** Fills a screen's body while a query has no data: offline, failed or loading. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <ScrollContent>
        <EmptyState
          icon={WifiOff}
          title="Not saved on this phone yet"
          message="It will load as soon as you are back online."
        />
      </ScrollContent>
    );
  }
  if (query.error) {
    return (
      <ErrorState
        message={query.error.message}
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return skeleton;
}
