import { createRef, useEffect, useEffectEvent, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import type { Player } from "@/api/generated/types.gen";
import { formatNames } from "@/features/matches/matchTexts";
import { spacing } from "@/theme";
import { FieldError } from "@/ui/FieldError";
import { removeSide } from "../lineup";
import { getFinalPlacements, getNextPlacement, setPlacement, setPlacements } from "../placements";
import type { ResultForm } from "../useResultForm";
import { PlacementGuide } from "./PlacementGuide";
import { PlacementSheet } from "./PlacementSheet";
import { PlacementButton, WinnerChoice } from "./resultControls";
import { ScoreInput } from "./ScoreInput";
import { SideCard } from "./SideCard";
import { SideOptions } from "./SideOptions";
import { getResultLabel, getStrengthLine } from "./sideTexts";

type SideListProps = {
  form: ResultForm;
  playersById: ReadonlyMap<string, Player>;
  isTeamMode: boolean;
  /** Turning true moves the focus to the first score, while that is blank. */
  isReadyForScores: boolean;
  onChoosePlayers: (sideIndex: number) => void;
};

export function SideList({
  form,
  playersById,
  isTeamMode,
  isReadyForScores,
  onChoosePlayers,
}: SideListProps): ReactElement {
  const { values, updateValues, getError } = form;
  const { sides, entryMode } = values;
  const sideCount = sides.length;
  const scoreRefs = useMemo(
    () => Array.from({ length: sideCount }, () => createRef<TextInput>()),
    [sideCount],
  );
  const [placedSideIndex, setPlacedSideIndex] = useState<number | null>(null);

  const focusFirstScore = useEffectEvent(() => {
    if (values.scores[0] === "") scoreRefs[0]?.current?.focus();
  });
  useEffect(() => {
    if (isReadyForScores) focusFirstScore();
  }, [isReadyForScores]);

  const hasManySides = sideCount > 2;
  const teams = sides.map(({ playerIds }) => playerIds.flatMap((id) => playersById.get(id) ?? []));
  const placements = getFinalPlacements(values);
  const nextPlacement = getNextPlacement(sides);
  const hasPlayerError = sides.some((_, index) => getError(`sides.${index}.playerIds`));

  function getSideName(index: number): string {
    return formatNames(teams[index] ?? []) || `Side ${index + 1}`;
  }

  function renderResultControl(index: number): ReactElement {
    const sideName = getSideName(index);
    if (entryMode === "score") {
      const isLast = index === sideCount - 1;
      return (
        <ScoreInput
          ref={scoreRefs[index]}
          aria-label={`Score for ${sideName}`}
          value={values.scores[index] ?? ""}
          isCompact={hasManySides}
          isInvalid={getError(`sides.${index}.score`) !== undefined}
          returnKeyType={isLast ? "done" : "next"}
          submitBehavior="submit"
          onChangeText={(text) => form.setField(`scores.${index}`, text)}
          onSubmitEditing={isLast ? form.submit : () => scoreRefs[index + 1]?.current?.focus()}
        />
      );
    }
    if (!hasManySides) {
      const winningPlacements = index === 0 ? [1, 2] : [2, 1];
      return (
        <WinnerChoice
          sideName={sideName}
          isSelected={placements?.[1 - index] === 2}
          onPress={() => updateValues((current) => setPlacements(current, winningPlacements))}
        />
      );
    }
    const placement = sides[index]?.placement ?? null;
    return (
      <PlacementButton
        sideName={sideName}
        placement={placement}
        nextPlacement={nextPlacement}
        onPress={() => {
          if (placement !== null) setPlacedSideIndex(index);
          else updateValues((current) => setPlacement(current, index, nextPlacement));
        }}
      />
    );
  }

  return (
    <View style={styles.list}>
      {hasManySides && entryMode === "placement" && <PlacementGuide form={form} />}
      {teams.map((team, index) => (
        <SideCard
          key={index}
          title={`Side ${index + 1}`}
          players={team}
          isTeam={isTeamMode}
          resultLabel={getResultLabel(placements, index)}
          // The roster's ratings are today's, and say nothing about an earlier match.
          strengthLine={values.playedAt ? null : getStrengthLine(teams, index)}
          isWinner={placements?.[index] === 1}
          error={
            getError(`sides.${index}.playerIds`) ??
            getError(`sides.${index}.score`) ??
            (hasManySides ? getError(`sides.${index}.placement`) : undefined)
          }
          onChoosePlayers={() => onChoosePlayers(index)}
          onRemove={
            hasManySides ? () => updateValues((current) => removeSide(current, index)) : undefined
          }
        >
          {renderResultControl(index)}
        </SideCard>
      ))}
      {!hasManySides && !hasPlayerError && <FieldError message={getError("sides.0.placement")} />}
      <SideOptions form={form} />
      {placedSideIndex !== null && (
        <PlacementSheet
          sideName={getSideName(placedSideIndex)}
          sideCount={sideCount}
          placement={sides[placedSideIndex]?.placement ?? null}
          onSelect={(placement) => {
            updateValues((current) => setPlacement(current, placedSideIndex, placement));
            setPlacedSideIndex(null);
          }}
          onClose={() => setPlacedSideIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
