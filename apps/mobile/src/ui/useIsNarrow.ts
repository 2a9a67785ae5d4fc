import { useWindowDimensions } from "react-native";

/** True on a small phone and with enlarged text, where a row has room for fewer columns. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 340;
}
