import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { joinLabelParts } from "@/format/text";
import { useIsOnline } from "@/services/network";
import { createThemedStyles, spacing } from "@/theme";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

export type ListRowProps = {
  title: string;
  subtitle?: string;
  /** "person" sets a serif name over a monospace line; "setting" sets two sans lines. */
  variant?: "person" | "setting";
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Read-only content inside the row's touch target, such as a Chip. */
  trailing?: ReactNode;
  /** A control of its own beside the row's touch target, such as an IconButton. */
  action?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  hasDivider?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  requiresConnection?: boolean;
  accessibilityLabel?: string;
};

/** A full-width row with its own gutters. Inside padded content, wrap rows in FullBleed. */
export function ListRow({
  title,
  subtitle,
  variant = "setting",
  icon,
  leading,
  trailing,
  action,
  onPress,
  hasChevron = false,
  hasDivider = true,
  isDestructive = false,
  isDisabled = false,
  requiresConnection = false,
  accessibilityLabel = joinLabelParts(title, subtitle),
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresConnection && !isOnline);
  const isPerson = variant === "person";
  const mainStyle = [
    styles.main,
    Boolean(action) && styles.mainBesideAction,
    isUnavailable && styles.unavailable,
  ];

  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? "negative" : "accentText"} size={20} />}
      {leading}
      <View style={styles.text}>
        <Text
          variant={isPerson ? "name" : "bodyStrong"}
          color={isDestructive ? "negative" : "text"}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant={isPerson ? "meta" : "caption"} color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </>
  );

  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      {onPress ? (
        <Pressable
          aria-label={accessibilityLabel}
          feedback="highlight"
          disabled={isUnavailable}
          onPress={onPress}
          style={mainStyle}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={mainStyle}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  mainBesideAction: { paddingRight: 0 },
  unavailable: { opacity: 0.4 },
  text: { flex: 1 },
  action: { paddingRight: spacing.sm },
}));
