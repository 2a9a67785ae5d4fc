import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { EmptyState } from "@/ui/EmptyState";

export function NoPlayerFound(): ReactElement {
  return (
    <View style={styles.container}>
      <EmptyState
        isCompact
        icon={Search}
        title="Nobody by that name"
        message="Check the spelling, or try part of the name."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter },
});
