import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Text } from "./Text";
import { Wreath } from "./Wreath";

type EmptyStateProps = {
  title: string;
  message: string;
  /** The character or icon inside the wreath. */
  symbol?: string;
  icon?: LucideIcon;
  /** A smaller wreath and less padding, for use below other content. */
  isCompact?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

/** Has no gutters and does not scroll: render it in a ScrollContent or a padded list. */
export function EmptyState({
  title,
  message,
  symbol,
  icon,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View style={styles.summary}>
        <Wreath size={isCompact ? 96 : 132} symbol={symbol} icon={icon} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: 64,
  },
  compact: { gap: spacing.lg, paddingBottom: spacing.lg },
  summary: { alignItems: "center", gap: spacing.sm },
  message: { maxWidth: 320 },
  actions: { gap: spacing.sm },
});
