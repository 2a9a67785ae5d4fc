import { useState, type ReactElement } from "react";
import { Platform, useWindowDimensions } from "react-native";
import { createThemedStyles, fonts, radii, spacing } from "@/theme";
import { TextInput, type TextInputProps } from "@/ui/TextInput";
import { BOX_SIZE, COMPACT_BOX_SIZE } from "./ResultBox";

// Both have a minus and a decimal separator. The iOS number pads have no minus or return key.
const KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

const MAX_SCORE_LENGTH = 16;
const MAX_FONT_SCALE = 1.3;
const MAX_LARGE_LENGTH = 3;
// The advance width of a monospace digit, as a share of the font size.
const DIGIT_WIDTH = 0.6;

type ScoreInputProps = TextInputProps & { value: string; isCompact: boolean; isInvalid: boolean };

export function ScoreInput({ isCompact, isInvalid, ...props }: ScoreInputProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const { length } = props.value;
  const fontSize = isCompact || length > MAX_LARGE_LENGTH ? 17 : 26;
  const textWidth = length * DIGIT_WIDTH * fontSize * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <TextInput
      {...props}
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      placeholder={isFocused ? "" : "–"}
      maxLength={MAX_SCORE_LENGTH}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        isCompact ? COMPACT_BOX_SIZE : BOX_SIZE,
        { fontSize, width: textWidth + spacing.gutter },
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    maxWidth: "50%",
    padding: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.background,
    fontFamily: fonts.monoMedium,
    textAlign: "center",
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
}));
