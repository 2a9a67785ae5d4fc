import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { spacing } from "@/theme";
import { useRefreshControl } from "./useRefreshControl";

// Keeps the focused field and its error clear of the footer, which sits on top of the keyboard.
const keyboardClearance = 128;

type ScrollContentProps = {
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A screen's scrolling body, with gutters and a gap between its children. */
export function ScrollContent({
  onRefresh,
  contentStyle,
  children,
}: ScrollContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
