import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createThemedStyles, radii, spacing } from "@/theme";
import { Text } from "./Text";

type BadgeProps = { count: number; style?: StyleProp<ViewStyle> };

/** A count of items that need attention. The parent's accessibility label must state it. */
export function Badge({ count, style }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="delta" color="onPrimary" maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.negative,
  },
  count: { fontSize: 11 },
}));
