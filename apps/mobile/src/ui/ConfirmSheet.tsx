import type { ReactElement, ReactNode } from "react";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  requiresConnection?: boolean;
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onClose,
  isDestructive = false,
  isLoading = false,
  requiresConnection = true,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      message={message}
      onClose={onClose}
      isDismissible={!isLoading}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isLoading}
            requiresConnection={requiresConnection}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="text" isDisabled={isLoading} onPress={onClose} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
