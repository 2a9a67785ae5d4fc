import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { sizes, spacing, type ColorName } from "@/theme";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

type TextLinkProps = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A minor action in sentence case, such as "Forgot password?". */
export function TextLink({
  label,
  onPress,
  icon,
  color = "accentText",
  isDisabled = false,
  style,
}: TextLinkProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.link, isDisabled && styles.disabled, style]}
    >
      {icon && <Icon icon={icon} color={color} size={sizes.iconSmall} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
