import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatOrdinal } from "@/format/numbers";
import { spacing } from "@/theme";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { ResultBox } from "./ResultBox";

type PlacementSheetProps = {
  sideName: string;
  sideCount: number;
  placement: number | null;
  onSelect: (placement: number) => void;
  onClose: () => void;
};

export function PlacementSheet({
  sideName,
  sideCount,
  placement,
  onSelect,
  onClose,
}: PlacementSheetProps): ReactElement {
  const options = Array.from({ length: sideCount }, (_, index) => index + 1);
  return (
    <Sheet
      title={sideName}
      message="For a tie, choose a place that is already taken."
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Placement" style={styles.grid}>
        {options.map((option) => (
          <View key={option} style={styles.cell}>
            <ResultBox
              role="radio"
              aria-checked={option === placement}
              isSelected={option === placement}
              onPress={() => onSelect(option)}
            >
              <Text variant="number">{formatOrdinal(option)}</Text>
            </ResultBox>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
});
