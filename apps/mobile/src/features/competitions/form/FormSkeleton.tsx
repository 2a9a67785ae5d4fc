import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme";
import { Skeleton, SkeletonBlock } from "@/ui/Skeleton";

const FIELD_HEIGHTS = [50, 72, 180];

export function FormSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.form}>
      {FIELD_HEIGHTS.map((height) => (
        <View key={height} style={styles.field}>
          <SkeletonBlock width={80} height={12} />
          <SkeletonBlock height={height} radius={radii.md} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter, padding: spacing.gutter },
  field: { gap: spacing.sm },
});
