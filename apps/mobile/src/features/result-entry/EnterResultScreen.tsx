import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { listPlayersOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { Competition } from "@/api/generated/types.gen";
import { CompetitionGate } from "@/features/competitions/CompetitionGate";
import { useCompetitionId } from "@/features/competitions/useCompetitionId";
import { MatchGate } from "@/features/matches/MatchGate";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Header } from "@/ui/Header";
import { navigateBack } from "@/ui/navigateBack";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { FormSkeleton } from "./form/FormSkeleton";
import { getEntryRestriction } from "./getEntryRestriction";
import { ResultEditor } from "./ResultEditor";
import { getCopiedValues, getCorrectionValues, getNewValues } from "./resultValues";

type SearchParams = { correctMatchId?: string; copyMatchId?: string; reason?: string };

export function EnterResultScreen(): ReactElement {
  const competitionId = useCompetitionId();
  const { correctMatchId, copyMatchId, reason } = useLocalSearchParams<SearchParams>();
  const playersQuery = useQuery(listPlayersOptions({ path: { competitionId } }));
  const isCorrection = correctMatchId !== undefined;
  const sourceMatchId = correctMatchId ?? copyMatchId;
  const header = (
    <Header navigation="close" title={isCorrection ? "Correct result" : "Enter result"} />
  );

  function renderContent(competition: Competition): ReactElement {
    const restriction = getEntryRestriction(competition, isCorrection);
    if (restriction || !playersQuery.data) {
      return (
        <Screen header={header}>
          {restriction ? (
            <RestrictedState message={restriction} />
          ) : (
            <QueryFallback query={playersQuery} skeleton={<FormSkeleton />} />
          )}
        </Screen>
      );
    }

    const editorProps = { header, competition, players: playersQuery.data.items };
    if (sourceMatchId === undefined) {
      return <ResultEditor {...editorProps} initialValues={getNewValues(competition)} />;
    }
    return (
      <MatchGate matchId={sourceMatchId} header={header} skeleton={<FormSkeleton />}>
        {(match) => (
          <ResultEditor
            {...editorProps}
            original={isCorrection ? match : undefined}
            initialValues={
              isCorrection ? getCorrectionValues(match, reason) : getCopiedValues(match)
            }
          />
        )}
      </MatchGate>
    );
  }

  return (
    <CompetitionGate header={header} skeleton={<FormSkeleton />}>
      {renderContent}
    </CompetitionGate>
  );
}

function RestrictedState({ message }: { message: string }): ReactElement {
  return (
    <ScrollContent>
      <EmptyState icon={Lock} title="You can’t enter this result" message={message}>
        <Button label="Go back" variant="secondary" onPress={navigateBack} />
      </EmptyState>
    </ScrollContent>
  );
}
