import { useState, type ReactElement } from "react";
import { Platform, useWindowDimensions } from "react-native";
import { createThemedStyles, fonts, radii, spacing } from "@/theme";
import { TextInput, type TextInputProps } from "@/ui/TextInput";
import { boxSize, compactBoxSize } from "./ResultBox";

// Both have a minus and a decimal separator. The iOS number pads have no minus or return key.
const keyboardType = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

const maxScoreLength = 16;
const maxFontScale = 1.3;
const maxLargeLength = 3;
// The advance width of a monospace digit, as a share of the font size.
const digitWidth = 0.6;

type ScoreInputProps = TextInputProps & { value: string; isCompact: boolean; isInvalid: boolean };

export function ScoreInput({ isCompact, isInvalid, ...props }: ScoreInputProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const { length } = props.value;
  const fontSize = isCompact || length > maxLargeLength ? 17 : 26;
  const textWidth = length * digitWidth * fontSize * Math.min(fontScale, maxFontScale);

  return (
    <TextInput
      {...props}
      keyboardType={keyboardType}
      autoCorrect={false}

      placeholder={isFocused ? "" : "–"}
      maxLength={maxScoreLength}
      maxFontSizeMultiplier={maxFontScale}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        isCompact ? compactBoxSize : boxSize,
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
