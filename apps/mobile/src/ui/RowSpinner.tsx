import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { sizes, useColors } from "@/theme";

/** Takes the position of a row's button while the row's request is running. */
export function RowSpinner(): ReactElement {
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      aria-label="In progress"
      color={colors.accentText}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
