import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createThemedStyles, radii, spacing } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

type NoticeProps = {
  message: string;
  tone?: "info" | "error";
  icon?: LucideIcon;
  onRetry?: () => void;
  /** A link below the message. */
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export function Notice({
  message,
  tone = "info",
  icon,
  onRetry,
  action,
  style,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const isError = tone === "error";
  const color = isError ? "negative" : "accentText";

  return (
    <View style={[styles.notice, styles[tone], style]}>
      <View style={styles.icon}>
        <Icon icon={icon ?? (isError ? CircleAlert : Info)} color={color} size={18} />
      </View>
      <View style={styles.body}>
        <Text role={isError ? "alert" : undefined} aria-live="polite" variant="caption">
          {message}
        </Text>
        {action && <TextLink {...action} color={color} style={styles.action} />}
      </View>
      {onRetry && <TextLink label="Retry" color={color} onPress={onRetry} style={styles.retry} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { flexDirection: "row", gap: 10, padding: spacing.md, borderRadius: radii.md },
  info: { backgroundColor: colors.accentBackground },
  error: { backgroundColor: colors.negativeBackground },
  icon: { paddingTop: 1 },
  body: { flex: 1 },
  action: { alignSelf: "flex-start", marginTop: -spacing.xs, marginBottom: -10 },
  retry: { justifyContent: "flex-end", marginVertical: -spacing.md },
}));
