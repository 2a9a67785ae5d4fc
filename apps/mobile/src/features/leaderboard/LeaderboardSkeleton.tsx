import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@/ui/Skeleton";

export function LeaderboardSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.header}>
        <SkeletonBlock height={106} radius={radii.md} />
        <SkeletonBlock width={104} height={12} />
      </View>
      <SkeletonRows leadingSize={18} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: "hidden" },
  header: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
});
