import { createContext, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ColorSchemeContext, createThemedStyles, spacing } from "@/theme";
import { OfflineBanner } from "./OfflineBanner";

/** The height of the empty safe area directly below a Screen's body. Zero above a footer. */
export const BodyBottomInsetContext = createContext(0);

type ScreenProps = {
  header?: ReactNode;
  footer?: ReactNode;
  /** False lets the keyboard cover a footer that has nothing to do with the focused field. */
  isFooterAboveKeyboard?: boolean;
  /** Extends the panel colour under the status bar, for a screen that starts with a panel. */
  hasPanelTop?: boolean;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  isFooterAboveKeyboard = true,
  hasPanelTop = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom },
      ]}
    >
      <View style={[hasPanelTop && styles.panelTop, { paddingTop: insets.top }]}>
        <ColorSchemeContext value={hasPanelTop ? "dark" : null}>
          <OfflineBanner />
        </ColorSchemeContext>
      </View>
      {header}
      <BodyBottomInsetContext value={footer ? 0 : insets.bottom}>
        <View style={styles.body}>{children}</View>
      </BodyBottomInsetContext>
      {footer ? (
        <KeyboardStickyView enabled={isFooterAboveKeyboard} offset={{ opened: insets.bottom }}>
          <View style={styles.footer}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panelTop: { backgroundColor: colors.panel },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
