import { useState, type ReactElement } from "react";
import type { Match } from "@/api/generated/types.gen";
import { Button, type ButtonProps } from "@/ui/Button";
import { ConfirmRequestSheet } from "@/ui/ConfirmRequestSheet";
import { formatSummary } from "./matchTexts";
import { useStatusChange } from "./useStatusChange";

type RejectButtonProps = Pick<ButtonProps, "isCompact" | "isDisabled" | "style"> & {
  match: Match;
  /** An admin rejects a pending result; the member who entered it withdraws it. */
  label: "Reject" | "Withdraw";
};

const SUCCESS_MESSAGES = { Reject: "Result rejected", Withdraw: "Result withdrawn" };

export function RejectButton({ match, label, ...buttonProps }: RejectButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const rejection = useStatusChange(match.id, SUCCESS_MESSAGES[label]);

  async function rejectResult(): Promise<void> {
    await rejection.mutateAsync({ status: "rejected" });
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        {...buttonProps}
        label={label}
        variant="secondary"
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          title={`${label} this result?`}
          message={`${formatSummary(match)}. It stays in the list, but will never count.`}
          confirmLabel={`${label} result`}
          cancelLabel="Keep it"
          isDestructive
          onConfirm={rejectResult}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
