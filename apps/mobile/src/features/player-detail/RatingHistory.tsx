import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getRatingHistoryOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { HistoryRange } from "@/api/generated/types.gen";
import { useIsOnline } from "@/services/network";
import { radii, spacing } from "@/theme";
import { InlineFallback } from "@/ui/InlineFallback";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { SkeletonBlock } from "@/ui/Skeleton";
import { CHART_HEIGHT, RatingChart } from "./RatingChart";

const RANGE_LABELS: Record<HistoryRange, string> = { month: "Month", year: "Year", all: "All" };

type RatingHistoryProps = { competitionId: string; playerId: string };

export function RatingHistory(path: RatingHistoryProps): ReactElement {
  const isOnline = useIsOnline();
  const [chosenRange, setChosenRange] = useState<HistoryRange>("all");
  const wholeHistoryQuery = useQuery(getRatingHistoryOptions({ path, query: { range: "all" } }));
  const ranges = wholeHistoryQuery.data?.ranges ?? [];
  // A void can shorten the history until it no longer covers the chosen range.
  const range = ranges.includes(chosenRange) ? chosenRange : "all";
  const rangeQuery = useQuery({
    ...getRatingHistoryOptions({ path, query: { range } }),
    placeholderData: keepPreviousData,
  });
  const isAwaitingConnection = rangeQuery.isPlaceholderData && !isOnline;
  const points = isAwaitingConnection ? [] : (rangeQuery.data?.points ?? []);

  return (
    <View style={styles.history}>
      <View style={[styles.chart, rangeQuery.isPlaceholderData && isOnline && styles.outdated]}>
        {points.length > 0 ? (
          <RatingChart key={range} points={points} />
        ) : (
          <InlineFallback query={rangeQuery}>
            <SkeletonBlock height={CHART_HEIGHT} radius={radii.md} />
          </InlineFallback>
        )}
      </View>
      {ranges.length > 1 && (
        <SegmentedControl
          label="Chart range"
          options={ranges.map((value) => ({ value, label: RANGE_LABELS[value] }))}
          value={range}
          onChange={setChosenRange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  history: { gap: spacing.sm },
  chart: { minHeight: CHART_HEIGHT, justifyContent: "center" },
  outdated: { opacity: 0.5 },
});
