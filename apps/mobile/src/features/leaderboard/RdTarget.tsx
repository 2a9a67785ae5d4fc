import type { ReactElement, ReactNode } from "react";
import { Pressable } from "@/ui/Pressable";

const HIT_SLOP = { top: 12, bottom: 14, left: 8, right: 16 };

type RdTargetProps = { onPress: () => void; children: ReactNode };

/**
 * Makes "RD" or "Provisional" inside a row open the explanation. A screen reader reads the row
 * as one element and reaches the explanation through the link below the list.
 */
export function RdTarget({ onPress, children }: RdTargetProps): ReactElement {
  return (
    <Pressable role="none" accessible={false} tabIndex={-1} hitSlop={HIT_SLOP} onPress={onPress}>
      {children}
    </Pressable>
  );
}
