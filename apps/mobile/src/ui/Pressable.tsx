import type { ReactElement } from "react";
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { createThemedStyles } from "@/theme";
import { playSelectionHaptic } from "./haptics";

export type PressableProps = Omit<NativePressableProps, "style" | "onPress"> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** "highlight" suits full-width rows, which have no outline of their own to dim. */
  feedback?: "dim" | "highlight";
};

export function Pressable({
  onPress,
  style,
  feedback = "dim",
  ...props
}: PressableProps): ReactElement {
  const styles = useStyles();
  return (
    <NativePressable
      role="button"
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  dim: { opacity: 0.6 },
  highlight: { backgroundColor: colors.fill },
}));
