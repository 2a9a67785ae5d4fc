import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";

/** Cancels the gutters of a ScrollContent or Sheet, so that rows reach the screen's edges. */
export function FullBleed({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.fullBleed}>{children}</View>;
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.gutter },
});
