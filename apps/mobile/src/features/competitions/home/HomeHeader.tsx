import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCurrentUser } from "@/features/auth/session";
import { sizes, spacing } from "@/theme";
import { Avatar } from "@/ui/Avatar";
import { IconButton } from "@/ui/IconButton";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";

export function HomeHeader({ invitationCount }: { invitationCount: number }): ReactElement {
  const user = useCurrentUser();
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <Text variant="label" color="accentText" style={styles.wordmark}>
          Laurel
        </Text>
        <IconButton
          icon={Mail}
          label="Invitations"
          badgeCount={invitationCount}
          onPress={() => router.push("/invitations")}
        />
        <Pressable
          aria-label="Account"
          onPress={() => router.push("/account")}
          style={styles.account}
        >
          <Avatar name={user.displayName} />
        </Pressable>
      </View>
      <Text role="heading" variant="title">
        Competitions
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  bar: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.xs },
  wordmark: { flex: 1, letterSpacing: 4 },
  account: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
