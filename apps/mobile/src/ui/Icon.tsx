import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { sizes, useColors, type ColorName } from "@/theme";

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number };

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ icon: Glyph, color = "text", size = sizes.icon }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={sizes.iconStroke} />
    </View>
  );
}
