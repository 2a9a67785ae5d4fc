import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, useReducer, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** A Sheet reports +1 when it opens and −1 when it closes. */
export const OpenSheetCountContext = createContext<(change: 1 | -1) => void>(() => {});

/**
 * Hosts the sheets of one stack screen, so that they cover its header and leave with it.
 * While one is open, screen readers skip the screen behind it.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, changeOpenSheetCount] = useReducer(
    (count: number, change: 1 | -1) => count + change,
    0,
  );

  return (
    <OpenSheetCountContext value={changeOpenSheetCount}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.screen}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
