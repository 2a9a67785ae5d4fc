import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

type SegmentedControlProps<Value> = {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? "text" : "textMuted"}
                align="center"
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: "row",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radii.md - 3,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
  label: { fontSize: 14 },
}));
