import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ConfirmSheet } from "./ConfirmSheet";
import { SubmitErrorNotice } from "./SubmitErrorNotice";

type ConfirmRequestSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet shows progress until this settles, and the error if it rejects. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
};

export function ConfirmRequestSheet({
  onConfirm,
  ...sheetProps
}: ConfirmRequestSheetProps): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm });
  return (
    <ConfirmSheet {...sheetProps} isLoading={isPending} onConfirm={() => mutate()}>
      <SubmitErrorNotice error={error} onRetry={() => mutate()} />
    </ConfirmSheet>
  );
}
