import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactElement } from "react";
import { useSessionStore } from "@/features/auth/session";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";

export function NotFoundScreen(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={Signpost}
          title="There is nothing here"
          message="The link may be mistyped, or meant for a newer version of Laurel."
        >
          <Button
            label="Back to Laurel"
            onPress={() => router.dismissTo(isSignedIn ? "/" : "/sign-in")}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
