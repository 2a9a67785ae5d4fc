import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { ColorSchemeContext, createThemedStyles, radii, spacing } from "@/theme";

type PanelProps = { contentStyle?: StyleProp<ViewStyle>; children: ReactNode };

/** The dark, gold-framed panel. Its content takes the dark scheme's colours in both schemes. */
export function Panel({ contentStyle, children }: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={[styles.frame, contentStyle]}>
        <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { padding: 6, borderRadius: radii.md, backgroundColor: colors.panel },
  frame: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.panelFrame,
    borderRadius: radii.sm,
  },
}));
