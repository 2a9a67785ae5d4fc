import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@/ui/Skeleton";

export function CompetitionSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.title}>
        <SkeletonBlock width="65%" height={30} />
        <SkeletonBlock width="50%" height={12} />
        <SkeletonBlock height={16} style={styles.tabs} />
      </View>
      <SkeletonRows leadingSize={18} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  tabs: { marginVertical: spacing.lg },
});
