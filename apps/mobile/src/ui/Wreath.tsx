import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import type { LucideIcon } from "lucide-react-native";
import { useColors } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const STEM_PATH = "M54 86.8A37 37 0 0 1 26.2 21.7";
const LEAF_PATH = "M0 0C-4.2-4-3.6-10.5 0-15C3.6-10.5 4.2-4 0 0Z";

// The left branch in a 100 × 100 view box: seven pairs of leaves along the stem, then the tip.
const LEAF_TRANSFORMS = [
  ...Array.from({ length: 7 }, (_, index) => {
    const angle = 104 + 19 * index;
    const x = 50 + 37 * Math.cos((angle * Math.PI) / 180);
    const y = 50 + 37 * Math.sin((angle * Math.PI) / 180);
    const scale = 1 - 0.04 * index;
    return [
      `translate(${x} ${y}) rotate(${angle + 150}) scale(${scale})`,
      `translate(${x} ${y}) rotate(${angle + 222}) scale(${scale * 0.85})`,
    ];
  }).flat(),
  "translate(26.2 21.7) rotate(52) scale(0.8)",
];

type WreathProps = {
  size: number;
  /** A character in the centre. */
  symbol?: string;
  icon?: LucideIcon;
};

export function Wreath({ size, symbol, icon }: WreathProps): ReactElement {
  const { accent } = useColors();
  const branch = (
    <>
      <Path d={STEM_PATH} fill="none" stroke={accent} strokeWidth={1.1} strokeLinecap="round" />
      {LEAF_TRANSFORMS.map((transform) => (
        <Path key={transform} d={LEAF_PATH} fill={accent} transform={transform} />
      ))}
    </>
  );

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {branch}
        <G transform="translate(100 0) scale(-1 1)">{branch}</G>
      </Svg>
      <View style={styles.center}>
        {icon && <Icon icon={icon} color="accent" size={size * 0.24} />}
        {symbol !== undefined && (
          <Text
            variant="title"
            color="accent"
            allowFontScaling={false}
            style={{ fontSize: size * 0.34, lineHeight: size * 0.44 }}
          >
            {symbol}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
