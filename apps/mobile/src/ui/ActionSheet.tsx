import type { ReactElement } from "react";
import { FullBleed } from "./FullBleed";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet } from "./Sheet";

export type SheetAction = Pick<
  ListRowProps,
  "title" | "subtitle" | "icon" | "isDestructive" | "isDisabled" | "requiresConnection"
> & { onPress: () => void };

type ActionSheetProps = {
  title: string;
  message?: string;
  actions: SheetAction[];
  /** Also called before the chosen action's onPress. */
  onClose: () => void;
};

export function ActionSheet({ title, message, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <FullBleed>
        {actions.map((action, index) => (
          <ListRow
            key={action.title}
            {...action}
            hasDivider={index < actions.length - 1}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </FullBleed>
    </Sheet>
  );
}
