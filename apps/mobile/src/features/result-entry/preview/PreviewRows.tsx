import type { ReactElement } from "react";
import { View } from "react-native";
import { formatRankChange } from "@/features/matches/formatRankChange";
import { sortByPlacement } from "@/features/matches/matchTexts";
import { PlacementLabel } from "@/features/matches/PlacementLabel";
import { formatRd } from "@/format/numbers";
import { joinDetails } from "@/format/text";
import { createThemedStyles, spacing } from "@/theme";
import { RatingChangeRow } from "@/ui/RatingChangeRow";
import type { PreviewSide } from "./computePreview";

export function PreviewRows({ sides }: { sides: PreviewSide[] }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {sortByPlacement(sides).map(({ placement, members }, index) => (
        <View key={index} style={styles.side}>
          {sides.length > 2 && (
            <View style={styles.placement}>
              <PlacementLabel placement={placement} />
            </View>
          )}
          <View style={styles.members}>
            {members.map(({ playerId, name, before, after, rankBefore, rankAfter }) => (
              <RatingChangeRow
                key={playerId}
                name={name}
                detail={joinDetails(
                  formatRankChange(rankBefore, rankAfter),
                  after.rd !== null && formatRd(after.rd),
                )}
                before={before.rating}
                after={after.rating}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  side: { flexDirection: "row" },
  placement: {
    justifyContent: "center",
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  members: { flex: 1 },
}));
