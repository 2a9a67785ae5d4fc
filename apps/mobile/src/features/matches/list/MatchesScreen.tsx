import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { useCompetition } from "@/features/competitions/useCompetition";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { NoMatches, NoPendingMatches } from "./EmptyMatchList";
import { MatchList } from "./MatchList";
import { MatchListSkeleton } from "./MatchListSkeleton";

export function MatchesScreen(): ReactElement {
  const { data: competition } = useCompetition();
  const { savedMatchId } = useLocalSearchParams<{ savedMatchId?: string }>();
  if (!competition) return <MatchListSkeleton />;

  // The key clears the filter and scrolls to the top after a result has been saved.
  return <FilteredList key={savedMatchId} competition={competition} savedMatchId={savedMatchId} />;
}

type FilteredListProps = { competition: Competition; savedMatchId: string | undefined };

function FilteredList({ competition, savedMatchId }: FilteredListProps): ReactElement {
  const [filter, setFilter] = useState<"all" | "pending">("all");
  const { pendingCount } = competition;
  const isPendingOnly = filter === "pending";

  return (
    <MatchList
      key={filter}
      filterControl={
        (pendingCount > 0 || isPendingOnly) && (
          <SegmentedControl
            label="Matches to show"
            options={[
              { value: "all", label: "All" },
              { value: "pending", label: `Pending · ${pendingCount}` },
            ]}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      competition={competition}
      isPendingOnly={isPendingOnly}
      highlightedMatchId={savedMatchId}
      emptyState={
        isPendingOnly ? (
          <NoPendingMatches onShowAll={() => setFilter("all")} />
        ) : (
          <NoMatches competition={competition} />
        )
      }
    />
  );
}
