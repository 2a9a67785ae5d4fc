import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { textVariants, useColors, type ColorName, type TextVariant } from "@/theme";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
};

// Sentences scale to 200%. Headings and the figures in columns scale less, so that rows still fit.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  heading: 1.5,
  name: 1.7,
  numberHero: 1.2,
  numberLarge: 1.3,
  number: 1.5,
  delta: 1.5,
  meta: 1.5,
  label: 1.6,
  button: 1.5,
};

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
