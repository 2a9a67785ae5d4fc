import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ColorSchemeContext, createThemedStyles, spacing } from "@/theme";
import { Wordmark } from "./Wordmark";

export function Masthead(): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View style={styles.masthead}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.overscroll} />
      <ColorSchemeContext value="dark">
        <Wordmark />
      </ColorSchemeContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  masthead: {
    flexGrow: 1,
    maxHeight: 300,
    justifyContent: "center",
    marginHorizontal: -spacing.gutter,
    marginTop: -spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
    backgroundColor: colors.panel,
  },
  // Fills the gap that opens above the panel when iOS bounces the scroll view.
  overscroll: {
    position: "absolute",
    bottom: "100%",
    left: 0,
    right: 0,
    height: 1000,
    backgroundColor: colors.panel,
  },
}));
