import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ScrollContent } from "./ScrollContent";

type ErrorStateProps = {
  message: string;
  onRetry: () => void;
  isRetrying: boolean;
};

/** Fills a screen's body when there is nothing to show. Beside content, use a Notice. */
export function ErrorState({ message, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  return (
    <ScrollContent>
      <EmptyState icon={CloudOff} title="That didn’t load" message={message}>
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
