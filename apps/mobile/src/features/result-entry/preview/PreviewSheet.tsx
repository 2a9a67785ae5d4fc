import { getParticipantIds } from "@laurel/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import type { Match, Player } from "@/api/generated/types.gen";
import { RatingChangeSkeleton } from "@/features/matches/RatingChangeSkeleton";
import { useIsOnline } from "@/services/network";
import { radii } from "@/theme";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { SkeletonBlock } from "@/ui/Skeleton";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import type { ResultDraft } from "../resultSchema";
import type { ResultSaver } from "../useResultSaver";
import { computePreview } from "./computePreview";
import { fetchPreviewData, isMatchSaved } from "./fetchPreviewData";
import { findDuplicate } from "./findDuplicate";
import { PreviewNotices } from "./PreviewNotices";
import { PreviewPanel } from "./PreviewPanel";
import { PreviewRows } from "./PreviewRows";

const MAX_SKELETON_ROW_COUNT = 6;
const REFETCH_INTERVAL_MS = 5000;

type PreviewSheetProps = {
  competitionId: string;
  draft: ResultDraft;
  /** The match that the draft corrects. */
  original: Match | undefined;
  playersById: ReadonlyMap<string, Player>;
  saver: ResultSaver;
  onClose: () => void;
};

export function PreviewSheet({
  competitionId,
  draft,
  original,
  playersById,
  saver,
  onClose,
}: PreviewSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const { match } = draft;
  const { matchId, hasAttempted } = saver;
  const showSavedMatch = useEffectEvent(saver.showSavedMatch);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["resultPreview", matchId, match],
    queryFn: async () => {
      // An earlier attempt may have failed only in its response. The ratings then include it.
      if (hasAttempted && (await isMatchSaved(competitionId, matchId))) return "alreadySaved";
      return fetchPreviewData(competitionId, match, original);
    },
    gcTime: 0,
    // The opponent may be entering the same result at this moment.
    refetchInterval: ({ state }) =>
      state.data && !saver.isSaving && !saver.error ? REFETCH_INTERVAL_MS : false,
  });
  const previewData = data === "alreadySaved" ? undefined : data;

  useEffect(() => {
    if (data === "alreadySaved") showSavedMatch();
  }, [data]);

  function renderContent(): ReactElement {
    if (previewData) {
      const { competition } = previewData;
      const sides = computePreview({
        ...previewData,
        config: competition,
        match,
        getName: (playerId) => playersById.get(playerId)?.name ?? "",
      });
      return (
        <>
          <PreviewPanel sides={sides} />
          <PreviewNotices
            competition={competition}
            laterMatchCount={previewData.laterMatchCount}
            duplicate={findDuplicate(previewData.recentMatches, match, competition.playerId)}
          />
          <PreviewRows sides={sides} />
        </>
      );
    }
    if (!isOnline) return <Notice message="The preview loads when you are back online." />;
    if (error && !isFetching) {
      const message = `The preview didn’t load. ${error.message}`;
      return <Notice tone="error" message={message} onRetry={() => void refetch()} />;
    }
    const rowCount = Math.min(getParticipantIds(match).length, MAX_SKELETON_ROW_COUNT);
    return (
      <>
        <SkeletonBlock height={145} radius={radii.md} />
        <RatingChangeSkeleton rowCount={rowCount} />
      </>
    );
  }

  return (
    <Sheet
      isDismissible={!saver.isSaving}
      onClose={onClose}
      footer={
        <>
          <SubmitErrorNotice error={saver.error} onRetry={() => saver.save(draft)} />
          <Button
            label={original ? "Confirm correction" : "Confirm result"}
            isDisabled={!previewData}
            isLoading={saver.isSaving}
            requiresConnection
            onPress={() => saver.save(draft)}
          />
          <Button label="Edit" variant="text" isDisabled={saver.isSaving} onPress={onClose} />
        </>
      }
    >
      {renderContent()}
    </Sheet>
  );
}
