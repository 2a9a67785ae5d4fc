import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { formatOrdinal } from "@/format/numbers";
import { Text } from "@/ui/Text";

const columnWidth = 30;
const maxFontScale = 1.5;

type PlacementLabelProps = {
  /** Null leaves the column empty, for a team's further members. */
  placement: number | null;
  isMuted?: boolean;
};

/** The leading column of a participant's row. */
export function PlacementLabel({ placement, isMuted = false }: PlacementLabelProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Text
      variant="meta"
      color={placement === 1 && !isMuted ? "accentText" : "textMuted"}
      maxFontSizeMultiplier={maxFontScale}
      style={{ minWidth: columnWidth * Math.min(fontScale, maxFontScale) }}
    >
      {placement === null ? "" : formatOrdinal(placement)}
    </Text>
  );
}
