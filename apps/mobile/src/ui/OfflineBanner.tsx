import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useIsOnline } from "@/services/network";
import { createThemedStyles, sizes, spacing } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} color="accentText" size={sizes.iconSmall} />
      <Text variant="captionStrong" color="accentText" style={styles.message}>
        Offline — changes need a connection
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.accentBackground,
  },
  message: { flexShrink: 1 },
}));
