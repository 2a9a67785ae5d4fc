import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, spacing } from "@/theme";
import { SheetFrame, type DismissalProps } from "./SheetFrame";
import { Text } from "./Text";

export type SheetProps = DismissalProps & {
  title?: string;
  message?: string;
  /** Buttons that stay in view while tall content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** A bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({
  title,
  message,
  footer,
  children,
  ...dismissalProps
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const isOverflowing = contentHeight > viewportHeight + spacing.sm;
  const bottomPadding = insets.bottom + spacing.md;

  return (
    <SheetFrame {...dismissalProps}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        {/* The sheet takes its height from the scroll content, so that includes the footer's. */}
        <View style={[styles.content, { marginBottom: footer ? footerHeight : bottomPadding }]}>
          {title !== undefined && (
            <View style={styles.heading}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message !== undefined && <Text color="textMuted">{message}</Text>}
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            isOverflowing && styles.footerOverContent,
            { paddingBottom: bottomPadding },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </SheetFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  heading: { gap: spacing.xs },
  footer: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: "transparent",
    backgroundColor: colors.sheet,
  },
  footerOverContent: { borderTopColor: colors.border },
}));
