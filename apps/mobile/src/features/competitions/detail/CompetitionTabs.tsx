import { hasRole } from "@laurel/core";
import { TopTabs } from "expo-router/js-top-tabs";
import type { ReactElement } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { createThemedStyles } from "@/theme";
import { Header } from "@/ui/Header";
import { Screen } from "@/ui/Screen";
import { CompetitionGate } from "../CompetitionGate";
import { CompetitionHeader } from "./CompetitionHeader";
import { CompetitionSkeleton } from "./CompetitionSkeleton";
import { renderFooter } from "./renderFooter";
import { TabBar, type Tab } from "./TabBar";

// The library declares these props as `any`.
type TabBarRenderProps = {
  state: { index: number };
  navigation: { navigate: (name: string) => void };
};

export function CompetitionTabs(): ReactElement {
  return (
    <CompetitionGate header={<Header />} skeleton={<CompetitionSkeleton />}>
      {(competition) => <LoadedTabs competition={competition} />}
    </CompetitionGate>
  );
}

function LoadedTabs({ competition }: { competition: Competition }): ReactElement {
  const styles = useStyles();
  const isAdmin = hasRole(competition.role, "admin");
  const tabs: Tab[] = [
    { name: "leaderboard", label: "Leaderboard" },
    { name: "matches", label: "Matches", badgeCount: isAdmin ? competition.pendingCount : 0 },
    { name: "players", label: "Players" },
  ];

  return (
    <Screen
      header={<CompetitionHeader competition={competition} />}
      footer={renderFooter(competition)}
      isFooterAboveKeyboard={false}
    >
      <TopTabs
        backBehavior="none"
        screenOptions={{ lazy: true, sceneStyle: styles.scene }}
        tabBar={({ state, navigation }: TabBarRenderProps) => (
          <TabBar
            tabs={tabs}
            activeIndex={state.index}
            onSelect={(name) => navigation.navigate(name)}
          />
        )}
      >
        {tabs.map(({ name }) => (
          // Without initialParams, only the tab in the URL receives the competition's id.
          <TopTabs.Screen
            key={name}
            name={name}
            initialParams={{ competitionId: competition.id }}
          />
        ))}
      </TopTabs>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scene: { backgroundColor: colors.background },
}));
