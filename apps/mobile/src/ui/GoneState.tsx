import { router } from "expo-router";
import DoorClosed from "lucide-react-native/icons/door-closed";
import type { ReactElement } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ScrollContent } from "./ScrollContent";

type GoneStateProps = { title?: string; message?: string };

/** Fills a screen's body after a 404. */
export function GoneState({
  title = "This competition is gone",
  message = "It was deleted, or you are no longer a member.",
}: GoneStateProps): ReactElement {
  return (
    <ScrollContent>
      <EmptyState icon={DoorClosed} title={title} message={message}>
        <Button label="Back to competitions" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </ScrollContent>
  );
}
