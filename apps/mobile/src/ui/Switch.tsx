import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 16;

type SwitchProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** With a description the switch is a full-width setting; without, a compact inline toggle. */
  description?: string;
};

export function Switch({ label, value, onChange, description }: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {description === undefined ? (
        <Text variant="caption" color="textMuted" style={styles.inlineLabel}>
          {label}
        </Text>
      ) : (
        <View style={styles.setting}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </View>
      )}
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  inlineLabel: { flexShrink: 1 },
  setting: { flex: 1, paddingVertical: spacing.sm },
  track: { padding: 2, borderRadius: radii.full, backgroundColor: colors.border },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radii.full,
    backgroundColor: colors.switchThumb,
  },
}));
