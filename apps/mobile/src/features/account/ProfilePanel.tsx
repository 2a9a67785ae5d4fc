import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { User } from "@/api/generated/types.gen";
import { spacing } from "@/theme";
import { Avatar } from "@/ui/Avatar";
import { Panel } from "@/ui/Panel";
import { Text } from "@/ui/Text";

export function ProfilePanel({ user }: { user: User }): ReactElement {
  return (
    <Panel contentStyle={styles.content}>
      <Avatar name={user.displayName} size={64} />
      <View accessible style={styles.details}>
        <Text variant="heading" align="center">
          {user.displayName}
        </Text>
        <Text variant="delta" color="accentText" align="center">
          @{user.username}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {user.email}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.xl },
  details: { alignSelf: "stretch", gap: spacing.xs },
});
