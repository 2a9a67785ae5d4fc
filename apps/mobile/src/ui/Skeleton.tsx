import { useEffect, type ReactElement, type ReactNode } from "react";
import { View, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { createThemedStyles, radii, spacing } from "@/theme";

type SkeletonProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Pulses its SkeletonBlocks together. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulse]}>
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export function SkeletonBlock({
  width = "100%",
  height = 14,
  radius = radii.sm,
  style,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

type SkeletonRowsProps = { rowCount?: number; leadingSize?: number };

/** Placeholders in the shape of ListRows, for use inside a Skeleton. */
export function SkeletonRows({ rowCount = 6, leadingSize = 36 }: SkeletonRowsProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={leadingSize} height={leadingSize} radius={radii.full} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? "60%" : "45%"} height={16} />
            <SkeletonBlock width="30%" height={10} />
          </View>
          <SkeletonBlock width={44} height={18} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { backgroundColor: colors.border },
  row: {
    height: 63,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
