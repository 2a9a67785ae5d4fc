import type { ReactElement } from "react";
import { View } from "react-native";
import { getInitials } from "@/format/text";
import { createThemedStyles, radii } from "@/theme";
import { Text } from "./Text";

type AvatarProps = {
  name: string;
  size?: number;
  /** False draws the dashed ring of a player without an account. */
  isLinked?: boolean;
};

export function Avatar({ name, size = 36, isLinked = true }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.ring, !isLinked && styles.unlinked, { width: size, height: size }]}
    >
      <Text
        variant="name"
        color={isLinked ? "accentText" : "textMuted"}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.full,
  },
  unlinked: { borderStyle: "dashed", borderColor: colors.textMuted },
}));
