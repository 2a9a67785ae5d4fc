import type { ReactElement } from "react";
import { View } from "react-native";
import { formatRankChange } from "@/features/matches/formatRankChange";
import { sortByPlacement } from "@/features/matches/matchTexts";
import { PlacementLabel } from "@/features/matches/PlacementLabel";
import { formatRd } from "@/format/numbers";
import { joinDetails } from "@/format/text";
import { RatingChangeRow } from "@/ui/RatingChangeRow";
import { useIsNarrow } from "@/ui/useIsNarrow";
import type { PreviewSide } from "./computePreview";

export function PreviewRows({ sides }: { sides: PreviewSide[] }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View>
      {sortByPlacement(sides).flatMap(({ placement, members }) =>
        members.map(({ playerId, name, before, after, rankBefore, rankAfter }) => (
          <RatingChangeRow
            key={playerId}
            leading={sides.length > 2 && <PlacementLabel placement={placement} />}
            name={name}
            detail={joinDetails(
              formatRankChange(rankBefore, rankAfter),
              !isNarrow && after.rd !== null && formatRd(after.rd),
            )}
            before={before.rating}
            after={after.rating}
          />
        )),
      )}
    </View>
  );
}
