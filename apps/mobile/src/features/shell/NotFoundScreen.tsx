import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactElement } from "react";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={Signpost}
          title="There is nothing here"
          message="The link may be mistyped, or meant for a newer version of Laurel."
        >
          <Button label="Go to competitions" onPress={() => router.replace("/")} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
