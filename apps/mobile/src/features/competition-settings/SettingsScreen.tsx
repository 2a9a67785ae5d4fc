import { hasRole } from "@laurel/core";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { CompetitionGate } from "@/features/competitions/CompetitionGate";
import { joinDetails } from "@/format/text";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Header } from "@/ui/Header";
import { navigateBack } from "@/ui/navigateBack";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { Skeleton, SkeletonRows } from "@/ui/Skeleton";
import { SettingsList } from "./SettingsList";

export function SettingsScreen(): ReactElement {
  return (
    <CompetitionGate
      header={<Header largeTitle="Settings" />}
      skeleton={
        <Skeleton>
          <SkeletonRows rowCount={7} leadingSize={20} />
        </Skeleton>
      }
    >
      {(competition) => (
        <Screen
          header={
            <Header
              largeTitle="Settings"
              subtitle={joinDetails(competition.name, competition.archived && "archived")}
            />
          }
        >
          {hasRole(competition.role, "admin") ? (
            <SettingsList competition={competition} />
          ) : (
            <AdminsOnly />
          )}
        </Screen>
      )}
    </CompetitionGate>
  );
}

function AdminsOnly(): ReactElement {
  return (
    <ScrollContent>
      <EmptyState
        icon={Lock}
        title="For admins only"
        message="Ask an admin to change a setting. To leave, open your own row in Players."
      >
        <Button label="Go back" variant="secondary" onPress={navigateBack} />
      </EmptyState>
    </ScrollContent>
  );
}
