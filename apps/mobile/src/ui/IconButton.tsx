import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { sizes, type ColorName } from "@/theme";
import { Badge } from "./Badge";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";

type IconButtonProps = {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  badgeCount?: number;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon icon={icon} color={color} />
      {badgeCount > 0 && <Badge count={badgeCount} style={styles.badge} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: { position: "absolute", top: 4, right: 2 },
});
