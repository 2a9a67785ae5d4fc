import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { createContext, use, type ReactElement, type RefObject } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";
import { createThemedStyles, fonts, useActiveColorScheme, useColors } from "@/theme";

export const IsInSheetContext = createContext(false);

export type TextInputProps = NativeTextInputProps & { ref?: RefObject<NativeTextInput | null> };

/** An unframed input in the app's type and colours. In a sheet, it lifts the sheet on focus. */
export function TextInput({ ref, style, ...props }: TextInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput;

  return (
    <Input
      // The two inputs declare incompatible ref objects, but both accept this callback.
      ref={(input: NativeTextInput | null | undefined) => {
        if (ref) ref.current = input ?? null;
      }}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minWidth: 0,
    fontFamily: fonts.sans,
    fontSize: 16,
    color: colors.text,
    // The frame around the input shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
