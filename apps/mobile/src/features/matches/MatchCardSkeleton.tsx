import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Card } from "@/ui/Card";
import { SkeletonBlock } from "@/ui/Skeleton";

/** A placeholder in the shape of a MatchCard, for use inside a Skeleton. */
export function MatchCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <SkeletonBlock width="35%" height={12} />
        <SkeletonBlock width={76} height={18} />
      </View>
      <View style={styles.line}>
        <SkeletonBlock width="60%" height={16} />
        <SkeletonBlock width={32} />
      </View>
      <View style={styles.line}>
        <SkeletonBlock width="50%" height={16} />
        <SkeletonBlock width={32} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
