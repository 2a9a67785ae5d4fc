import { hasRole, LIMITS } from "@laurel/core";
import { useCallback, useRef, useState, type ReactElement } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import type { Competition, Match, Player } from "@/api/generated/types.gen";
import { formatSummary } from "@/features/matches/matchTexts";
import { Button } from "@/ui/Button";
import { FieldError } from "@/ui/FieldError";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { TextField } from "@/ui/TextField";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { PlayedAtField } from "./form/PlayedAtField";
import { RecentPlayers } from "./form/RecentPlayers";
import { SideList } from "./form/SideList";
import { isLineupComplete, togglePlayer } from "./lineup";
import { PlayerPicker, type PickerTarget } from "./picker/PlayerPicker";
import { PreviewSheet } from "./preview/PreviewSheet";
import { LINEUP_ERROR_PATH, type ResultDraft } from "./resultSchema";
import type { ResultValues } from "./resultValues";
import { useExpectedLineup } from "./useExpectedLineup";
import { useResultForm } from "./useResultForm";
import { useResultSaver } from "./useResultSaver";
import { useRoster } from "./useRoster";

const ENTRY_MODE_OPTIONS = [
  { value: "placement", label: "By placement" },
  { value: "score", label: "By score" },
];

type ResultEditorProps = {
  header: ReactElement;
  competition: Competition;
  players: Player[];
  initialValues: ResultValues;
  /** The match that is being corrected. */
  original?: Match;
};

export function ResultEditor({
  header,
  competition,
  players,
  initialValues,
  original,
}: ResultEditorProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [pickerTarget, setPickerTarget] = useState<PickerTarget | null>(null);
  const [draft, setDraft] = useState<ResultDraft | null>(null);
  const roster = useRoster(players, competition.playerId, original);
  const lineup = useExpectedLineup(competition);
  const rules = {
    mode: competition.mode,
    eligiblePlayerIds: roster.eligiblePlayerIds,
    requiredPlayerId: hasRole(competition.role, "admin") ? undefined : competition.playerId,
    isCorrection: original !== undefined,
  };
  const form = useResultForm(initialValues, rules, setDraft);
  const { values, updateValues, getError, setField } = form;
  const leaveGuard = useLeaveGuard(form.hasUnsavedInput, "Discard this result?");
  const saver = useResultSaver({
    competitionId: competition.id,
    original,
    onBeforeLeave: leaveGuard.allowLeave,
    onFieldErrors: (fieldErrors) => {
      closePreview();
      form.showServerErrors(fieldErrors);
    },
  });

  function closePreview(): void {
    setDraft(null);
    saver.clearError();
  }

  const toggleRecentPlayer = useCallback(
    (playerId: string) => updateValues((current) => togglePlayer(current, playerId, lineup)),
    [updateValues, lineup],
  );
  const showAllPlayers = useCallback(() => setPickerTarget("any"), []);
  const recentPlayers = (
    <RecentPlayers
      players={roster.recentPlayers}
      sides={values.sides}
      lineup={lineup}
      onToggle={toggleRecentPlayer}
      onShowAll={showAllPlayers}
    />
  );
  // Each added side would push the players further from the finger, so they then come first.
  const isPrefilled = initialValues.sides.every(({ playerIds }) => playerIds.length > 0);
  const hasPlayersFirst = !isPrefilled && (lineup.hasManySides || values.sides.length > 2);
  // In a long form, the field with the error may be out of view.
  const hasHiddenErrors = form.hasErrors && values.sides.length > 2;

  return (
    <Screen
      header={header}
      footer={
        <>
          <FieldError
            message={
              getError(LINEUP_ERROR_PATH) ??
              (hasHiddenErrors ? "Check what is marked in red" : undefined)
            }
          />
          <Button label="Preview ratings" requiresConnection onPress={form.submit} />
        </>
      }
    >
      <ScrollContent ref={scrollRef}>
        {original && (
          <Notice
            message={`Correcting “${formatSummary(original)}”. Nothing changes until you confirm.`}
          />
        )}
        <SegmentedControl
          label="Way of entry"
          options={ENTRY_MODE_OPTIONS}
          value={values.entryMode}
          onChange={(entryMode) => setField("entryMode", entryMode)}
        />
        {hasPlayersFirst && recentPlayers}
        <SideList
          form={form}
          playersById={roster.playersById}
          isTeamMode={lineup.isTeamMode}
          isReadyForScores={
            initialValues.entryMode === "score" &&
            pickerTarget === null &&
            isLineupComplete(values.sides, lineup)
          }
          onChoosePlayers={setPickerTarget}
        />
        {!hasPlayersFirst && recentPlayers}
        <PlayedAtField
          value={values.playedAt}
          error={getError("playedAt")}
          canResetToNow={!original}
          onChange={(playedAt) => setField("playedAt", playedAt)}
          onPickerLayout={() => scrollRef.current?.scrollToEnd()}
        />
        {original && (
          <TextField
            label="Reason for the correction"
            value={values.reason}
            error={getError("reason")}
            maxLength={LIMITS.voidReasonLength}
            selectTextOnFocus
            onChangeText={(reason) => setField("reason", reason)}
          />
        )}
      </ScrollContent>
      {pickerTarget !== null && (
        <PlayerPicker
          competition={competition}
          players={roster.eligiblePlayers}
          form={form}
          lineup={lineup}
          target={pickerTarget}
          onClose={() => setPickerTarget(null)}
        />
      )}
      {draft && (
        <PreviewSheet
          competitionId={competition.id}
          draft={draft}
          original={original}
          playersById={roster.playersById}
          saver={saver}
          onClose={closePreview}
        />
      )}
      {leaveGuard.sheet}
    </Screen>
  );
}
