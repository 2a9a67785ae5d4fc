import { hasRole } from "@laurel/core";
import { router } from "expo-router";
import { TopTabs } from "expo-router/js-top-tabs";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { formatCount } from "@/format/numbers";
import { joinDetails } from "@/format/text";
import { createThemedStyles } from "@/theme";
import { Header } from "@/ui/Header";
import { IconButton } from "@/ui/IconButton";
import { Screen } from "@/ui/Screen";
import { CompetitionGate } from "../CompetitionGate";
import { SYSTEM_LABELS } from "../labels";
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
      header={
        <Header
          largeTitle={competition.name}
          subtitle={joinDetails(
            SYSTEM_LABELS[competition.system],
            formatCount(competition.playerCount, "player"),
            formatCount(competition.matchCount, "match", "matches"),
          )}
          action={
            isAdmin && (
              <IconButton
                icon={Settings}
                label="Settings"
                onPress={() => router.push(`/competitions/${competition.id}/settings`)}
              />
            )
          }
        />
      }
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
