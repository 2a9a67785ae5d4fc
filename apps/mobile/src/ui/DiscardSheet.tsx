import type { ReactElement } from "react";
import { ConfirmSheet } from "./ConfirmSheet";

type DiscardSheetProps = { title?: string; onDiscard: () => void; onClose: () => void };

export function DiscardSheet({
  title = "Discard changes?",
  onDiscard,
  onClose,
}: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title={title}
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      requiresConnection={false}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
