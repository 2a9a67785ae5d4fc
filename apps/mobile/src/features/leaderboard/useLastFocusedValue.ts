import { useIsFocused } from "expo-router";
import { useState } from "react";

/** Returns `value` while the screen is focused, and its last focused value while it is not. */
export function useLastFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return isFocused ? value : focusedValue;
}
