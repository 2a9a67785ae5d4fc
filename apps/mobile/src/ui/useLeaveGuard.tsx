import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useRef, useState, type ReactElement } from "react";
import { DiscardSheet } from "./DiscardSheet";

type LeaveGuard = {
  /** The confirmation sheet while it is open. Render it anywhere in the screen. */
  sheet: ReactElement | null;
  /** Call before navigating away after a successful save. */
  allowLeave: () => void;
};

/** Asks before the screen is left by any means while `hasUnsavedInput` is true. */
export function useLeaveGuard(hasUnsavedInput: boolean, title?: string): LeaveGuard {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowLeave: () => {
      isLeaveAllowedRef.current = true;
    },
    sheet: blockedAction && (
      <DiscardSheet
        title={title}
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
