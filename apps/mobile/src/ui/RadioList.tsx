import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

export type RadioOption<Value> = { value: Value; label: string; description?: string };

type RadioListProps<Value> = {
  /** The accessibility label of the group. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              {isSelected && <View style={styles.dot} />}
            </View>
            <View style={styles.text}>
              <Text variant="bodyStrong">{option.label}</Text>
              {option.description !== undefined && (
                <Text variant="caption" color="textMuted">
                  {option.description}
                </Text>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  ring: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    borderRadius: radii.full,
  },
  selectedRing: { borderColor: colors.accentText },
  dot: { width: 11, height: 11, borderRadius: radii.full, backgroundColor: colors.accentText },
  text: { flex: 1 },
}));
