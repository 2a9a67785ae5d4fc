import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { createContext, use, useEffect, useRef, type ReactElement, type RefObject } from "react";
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";
import { createThemedStyles, fonts, useActiveColorScheme, useColors } from "@/theme";

/** Null outside a sheet. */
export const SheetStateContext = createContext<"opening" | "open" | null>(null);

export type TextInputProps = NativeTextInputProps & { ref?: RefObject<NativeTextInput | null> };

/** An unframed input in the app's type and colours. In a sheet, it lifts the sheet on focus. */
export function TextInput({ ref, autoFocus, style, ...props }: TextInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const sheetState = use(SheetStateContext);
  const inputRef = useRef<NativeTextInput>(null);
  const Input = sheetState === null ? NativeTextInput : BottomSheetTextInput;

  // A sheet positions itself against the keyboard only once it has finished opening.
  useEffect(() => {
    if (autoFocus && sheetState === "open") inputRef.current?.focus();
  }, [autoFocus, sheetState]);

  return (
    <Input
      // The two inputs declare incompatible ref objects, but both accept this callback.
      ref={(input: NativeTextInput | null | undefined) => {
        inputRef.current = input ?? null;
        if (ref) ref.current = inputRef.current;
      }}
      autoFocus={autoFocus && sheetState === null}
      placeholderTextColor={colors.textMuted}
      // iOS derives a translucent highlight from this colour, whereas Android paints it as given.
      selectionColor={Platform.OS === "android" ? colors.textSelection : colors.accent}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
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
