import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/theme";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@/ui/Skeleton";

export function RosterSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={88} height={10} style={styles.heading} />
      <SkeletonRows rowCount={7} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xl, marginBottom: spacing.xs, marginLeft: spacing.gutter },
});
