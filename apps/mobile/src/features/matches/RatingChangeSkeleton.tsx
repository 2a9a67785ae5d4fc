import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, spacing } from "@/theme";
import { Skeleton, SkeletonBlock } from "@/ui/Skeleton";

/** Placeholders as tall as RatingChangeRows, so that a sheet keeps its height while they load. */
export function RatingChangeSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.player}>
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width="35%" height={10} />
          </View>
          <SkeletonBlock width={112} height={18} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    height: 63,
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  player: { flex: 1, gap: spacing.sm },
}));
