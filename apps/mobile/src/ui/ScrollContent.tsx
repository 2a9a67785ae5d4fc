import { use, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { createThemedStyles, spacing } from "@/theme";
import { BodyBottomInsetContext } from "./Screen";
import { useRefreshControl } from "./useRefreshControl";

// Keeps the focused field and its error clear of the footer, which sits on top of the keyboard.
const KEYBOARD_CLEARANCE = 128;

type ScrollContentProps = {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A screen's scrolling body, with gutters and a gap between its children. */
export function ScrollContent({
  ref,
  onRefresh,
  contentStyle,
  children,
}: ScrollContentProps): ReactElement {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  const refreshControl = useRefreshControl(onRefresh);
  // The content scrolls under the home indicator, and comes to rest above it.
  const bottomInset = use(BodyBottomInsetContext);
  const paddingBottom = spacing.xl + bottomInset;

  return (
    <View style={[styles.container, { marginBottom: -bottomInset }]}>
      <KeyboardAwareScrollView
        ref={ref}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.xs)}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {isScrolled && <View style={styles.topRule} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  topRule: {
    position: "absolute",
    top: 0,
    width: "100%",
    height: 1,
    backgroundColor: colors.border,
  },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
}));
