import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Text } from "@/ui/Text";
import { TextLink } from "@/ui/TextLink";
import { setPlacements } from "../placements";
import type { ResultForm } from "../useResultForm";

/** Explains how to place many sides, and offers to place or clear them all at once. */
export function PlacementGuide({
  form: { values, updateValues },
}: {
  form: ResultForm;
}): ReactElement {
  const hasPlacements = values.sides.some(({ placement }) => placement !== null);
  const newPlacements = hasPlacements ? [] : values.sides.map((_, index) => index + 1);

  return (
    <View style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.hint}>
        {hasPlacements
          ? "Tap a place again to change it or tie."
          : "Tap the boxes in finishing order."}
      </Text>
      <TextLink
        label={hasPlacements ? "Clear" : "Use this order"}
        onPress={() => updateValues((current) => setPlacements(current, newPlacements))}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginTop: -spacing.sm },
  hint: { flex: 1 },
  link: { maxWidth: "50%", justifyContent: "flex-end" },
});
