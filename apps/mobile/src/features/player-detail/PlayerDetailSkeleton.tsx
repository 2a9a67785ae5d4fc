import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme";
import { Skeleton, SkeletonBlock } from "@/ui/Skeleton";
import { CHART_HEIGHT } from "./RatingChart";

export function PlayerDetailSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.summary}>
        <View style={styles.identity}>
          <SkeletonBlock width="35%" height={10} />
          <SkeletonBlock width="75%" height={28} />
        </View>
        <SkeletonBlock width={80} height={46} />
      </View>
      <SkeletonBlock height={CHART_HEIGHT} radius={radii.md} />
      <SkeletonBlock height={64} radius={radii.md} />
      <SkeletonBlock width="30%" height={10} />
      <SkeletonBlock height={20} />
      <SkeletonBlock height={20} />
      <SkeletonBlock height={20} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  summary: { flexDirection: "row" },
  identity: { flex: 1, gap: spacing.sm },
});
