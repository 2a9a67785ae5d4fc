import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ScrollContent } from "./ScrollContent";

type ErrorStateProps = {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
};

/** Fills a screen's body when there is nothing to show. Beside content, use a Notice. */
export function ErrorState({
  title = "That didn’t load",
  message,
  onRetry,
  isRetrying = false,
}: ErrorStateProps): ReactElement {
  return (
    <ScrollContent>
      <EmptyState icon={CloudOff} title={title} message={message}>
        <Button
          label="Retry"
          variant="secondary"
          icon={RotateCw}
          isLoading={isRetrying}
          requiresConnection
          onPress={onRetry}
        />
      </EmptyState>
    </ScrollContent>
  );
}
