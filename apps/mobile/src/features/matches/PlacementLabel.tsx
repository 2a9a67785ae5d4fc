import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { formatOrdinal } from "@/format/numbers";
import { Text } from "@/ui/Text";

const COLUMN_WIDTH = 30;
const MAX_FONT_SCALE = 1.5;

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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{ minWidth: COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
    >
      {placement === null ? "" : formatOrdinal(placement)}
    </Text>
  );
}
