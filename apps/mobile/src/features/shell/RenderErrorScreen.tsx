import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { clearOfflineCache } from "@/api/offlineCache";
import { spacing } from "@/theme";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";

/** Replaces the root layout, so it must not depend on that layout's providers. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  // Cached data that caused the error would cause it again on every start.
  const restart = () => void clearOfflineCache().finally(() => void retry());

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Laurel couldn’t show this screen. Your saved results are safe."
        >
          <Button label="Try again" onPress={restart} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
