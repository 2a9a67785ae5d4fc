import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/theme";
import { Skeleton, SkeletonBlock } from "@/ui/Skeleton";
import { MatchCardSkeleton } from "../MatchCardSkeleton";

export function MatchListSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={64} height={12} />
      <MatchCardSkeleton />
      <MatchCardSkeleton />
      <MatchCardSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, padding: spacing.gutter },
});
