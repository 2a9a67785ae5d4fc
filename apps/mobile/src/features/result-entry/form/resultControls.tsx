import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { formatOrdinal } from "@/format/numbers";
import { spacing } from "@/theme";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { ResultBox } from "./ResultBox";

type ChoiceProps = { isSelected: boolean; onPress: () => void };

export function WinnerChoice({
  sideName,
  isSelected,
  onPress,
}: ChoiceProps & { sideName: string }): ReactElement {
  const color = isSelected ? "accentText" : "textMuted";
  return (
    <ResultBox
      role="radio"
      aria-label={`${sideName} won`}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Icon icon={Trophy} color={color} size={18} />
      <Text variant="label" color={color}>
        Won
      </Text>
    </ResultBox>
  );
}

export function DrawChoice({ isSelected, onPress }: ChoiceProps): ReactElement {
  return (
    <ResultBox
      role="radio"
      aria-label="Draw"
      aria-checked={isSelected}
      isSelected={isSelected}
      isCompact
      onPress={onPress}
      style={styles.draw}
    >
      <Text variant="label" color={isSelected ? "accentText" : "textMuted"}>
        Draw
      </Text>
    </ResultBox>
  );
}

type PlacementButtonProps = {
  sideName: string;
  placement: number | null;
  /** What a press assigns while the side has no placement. */
  nextPlacement: number;
  onPress: () => void;
};

export function PlacementButton({
  sideName,
  placement,
  nextPlacement,
  onPress,
}: PlacementButtonProps): ReactElement {
  const isPlaced = placement !== null;
  const ordinal = formatOrdinal(placement ?? nextPlacement);
  return (
    <ResultBox
      aria-label={isPlaced ? `${sideName} came ${ordinal}, change` : `Place ${sideName} ${ordinal}`}
      isSelected={isPlaced}
      isCompact
      onPress={onPress}
      style={!isPlaced && styles.unplaced}
    >
      {isPlaced ? (
        <Text variant="number">{ordinal}</Text>
      ) : (
        <Text variant="meta" color="textMuted">
          {ordinal}?
        </Text>
      )}
    </ResultBox>
  );
}

const styles = StyleSheet.create({
  // Lines up with the boxes inside the cards above, whose border is 1 point wide.
  draw: { marginRight: spacing.lg + 1 },
  unplaced: { borderStyle: "dashed" },
});
