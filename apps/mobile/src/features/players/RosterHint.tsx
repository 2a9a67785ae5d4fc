import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { EmptyState } from "@/ui/EmptyState";

export function RosterHint(): ReactElement {
  return (
    <View style={styles.hint}>
      <EmptyState
        isCompact
        icon={Users}
        title="Who do you play with?"
        message="Add anyone by name. Invite those who have Laurel, so they can follow their own rating."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.gutter },
});
