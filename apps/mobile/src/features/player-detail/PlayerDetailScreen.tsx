import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { CompetitionGate } from "@/features/competitions/CompetitionGate";
import { Header } from "@/ui/Header";
import { Screen } from "@/ui/Screen";
import { PlayerDetailBody } from "./PlayerDetailBody";
import { PlayerDetailSkeleton } from "./PlayerDetailSkeleton";

// Since iOS 26 a swipe from anywhere goes back by default, which would compete with scrubbing.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function PlayerDetailScreen(): ReactElement {
  return (
    <CompetitionGate header={<Header />} skeleton={<PlayerDetailSkeleton />}>
      {(competition) => (
        <Screen header={<Header caption={competition.name} />}>
          <Stack.Screen options={SCREEN_OPTIONS} />
          <PlayerDetailBody competition={competition} />
        </Screen>
      )}
    </CompetitionGate>
  );
}
