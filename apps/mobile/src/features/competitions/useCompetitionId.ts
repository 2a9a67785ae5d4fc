import { useLocalSearchParams } from "expo-router";

export function useCompetitionId(): string {
  return useLocalSearchParams<{ competitionId: string }>().competitionId;
}
