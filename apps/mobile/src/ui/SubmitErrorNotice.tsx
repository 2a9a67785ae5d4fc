import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useIsOnline } from "@/services/network";
import { Notice } from "./Notice";

type SubmitErrorNoticeProps = {
  error: { message: string; isRetryable: boolean } | null;
  onRetry: () => void;
};

/** Shows why a write failed, with Retry when sending it again can help. */
export function SubmitErrorNotice({ error, onRetry }: SubmitErrorNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  const message = error?.message;

  // The notice's live region is read out on Android only.
  useEffect(() => {
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!error) return null;
  const canRetry = error.isRetryable && isOnline;
  return <Notice tone="error" message={error.message} onRetry={canRetry ? onRetry : undefined} />;
}
