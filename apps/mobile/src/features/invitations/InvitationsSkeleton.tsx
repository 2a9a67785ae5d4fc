import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { radii, sizes, spacing } from "@/theme";
import { Card } from "@/ui/Card";
import { Skeleton, SkeletonBlock } from "@/ui/Skeleton";

export function InvitationsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <Card style={styles.card}>
        <SkeletonBlock width="70%" height={24} />
        <SkeletonBlock width="40%" height={12} />
        <SkeletonBlock width="55%" height={36} />
        <SkeletonBlock height={sizes.touchTarget} radius={radii.md} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  card: { gap: spacing.lg },
});
