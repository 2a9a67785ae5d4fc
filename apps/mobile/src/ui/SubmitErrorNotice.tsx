import type { ReactElement } from "react";
import { useIsOnline } from "@/services/network";
import { Notice } from "./Notice";

type SubmitErrorNoticeProps = {
  error: { message: string; isRetryable: boolean } | null;
  onRetry: () => void;
};

/** Shows why a write failed, with Retry when sending it again can help. */
export function SubmitErrorNotice({ error, onRetry }: SubmitErrorNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!error) return null;
  const canRetry = error.isRetryable && isOnline;
  return <Notice tone="error" message={error.message} onRetry={canRetry ? onRetry : undefined} />;
}
