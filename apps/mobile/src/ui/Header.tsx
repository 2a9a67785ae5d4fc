import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/theme";
import { getHeadingVariant } from "./getHeadingVariant";
import { IconButton } from "./IconButton";
import { navigateBack } from "./navigateBack";
import { Text } from "./Text";

type HeaderProps = {
  navigation?: "back" | "close";
  /** A centred title, for forms. */
  title?: string;
  /** A centred line that names the parent, such as the competition of a player. */
  caption?: string;
  /** A title below the bar, for screens that are read rather than filled in. */
  largeTitle?: string;
  subtitle?: string;
  /** One IconButton at the trailing edge. */
  action?: ReactNode;
};

export function Header({
  navigation = "back",
  title,
  caption,
  largeTitle,
  subtitle,
  action,
}: HeaderProps): ReactElement {
  return (
    <View>
      <View style={styles.bar}>
        {navigation === "back" ? (
          <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
        ) : (
          <IconButton icon={X} label="Close" onPress={navigateBack} />
        )}
        <View style={styles.center}>
          {title !== undefined && (
            <Text role="heading" variant="name" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
          )}
          {caption !== undefined && (
            <Text variant="meta" color="textMuted" numberOfLines={1}>
              {caption}
            </Text>
          )}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {largeTitle !== undefined && (
        <View style={styles.titleBlock}>
          <Text role="heading" variant={getHeadingVariant(largeTitle, "title")} numberOfLines={2}>
            {largeTitle}
          </Text>
          {subtitle !== undefined && (
            <Text variant="meta" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.xs,
    paddingHorizontal: 6,
  },
  center: { flex: 1, alignItems: "center" },
  action: { minWidth: sizes.touchTarget },
  titleBlock: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
