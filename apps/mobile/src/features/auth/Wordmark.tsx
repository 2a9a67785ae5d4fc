import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Text } from "@/ui/Text";
import { useIsNarrow } from "@/ui/useIsNarrow";
import { Wreath } from "@/ui/Wreath";

const LETTER_SPACING = 7;

export function Wordmark(): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.wordmark}>
      <Wreath size={isNarrow ? 76 : 116} symbol="L" />
      <Text role="heading" aria-label="Laurel" variant="title" style={styles.name}>
        LAUREL
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        Fair ratings for any game you play.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: "center", gap: spacing.xs },
  // The padding offsets the spacing after the last letter, which would shift the word left.
  name: {
    fontSize: 38,
    lineHeight: 44,
    letterSpacing: LETTER_SPACING,
    paddingLeft: LETTER_SPACING,
  },
});
