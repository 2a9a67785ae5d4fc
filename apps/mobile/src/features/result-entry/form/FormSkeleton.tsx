import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@/theme";
import { Skeleton, SkeletonBlock } from "@/ui/Skeleton";

const PILL_WIDTHS = [72, 84, 64, 76, 120];

export function FormSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={46} radius={radii.md} style={styles.modes} />
      <SkeletonBlock height={92} radius={radii.md} />
      <SkeletonBlock height={92} radius={radii.md} />
      <View style={styles.pills}>
        {PILL_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={sizes.touchTarget} radius={radii.full} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  modes: { marginBottom: spacing.sm },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingTop: 88 },
});
