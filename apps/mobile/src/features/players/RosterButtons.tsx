import Send from "lucide-react-native/icons/send";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Button } from "@/ui/Button";

type RosterButtonsProps = { onAdd: () => void; onInvite: () => void };

export function RosterButtons({ onAdd, onInvite }: RosterButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button
        label="Add player"
        icon={UserPlus}
        variant="secondary"
        isCompact
        requiresConnection
        onPress={onAdd}
        style={styles.button}
      />
      <Button
        label="Invite"
        icon={Send}
        variant="secondary"
        isCompact
        requiresConnection
        onPress={onInvite}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, minWidth: "48%" },
});
