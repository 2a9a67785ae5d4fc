import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/theme";
import { Card } from "@/ui/Card";
import { Skeleton, SkeletonBlock } from "@/ui/Skeleton";

export function CompetitionsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {(["62%", "48%", "56%"] as const).map((nameWidth) => (
        <Card key={nameWidth} style={styles.card}>
          <SkeletonBlock width={nameWidth} height={22} />
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock width={76} height={28} style={styles.rating} />
          <SkeletonBlock width={56} height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  card: { gap: spacing.sm },
  rating: { marginTop: spacing.md },
});
