import { useState, type ReactElement } from "react";
import { View, type LayoutRectangle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createThemedStyles, sizes, spacing } from "@/theme";
import { Badge } from "@/ui/Badge";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { useIsNarrow } from "@/ui/useIsNarrow";

export type Tab = { name: string; label: string; badgeCount?: number };

type TabBarProps = { tabs: Tab[]; activeIndex: number; onSelect: (name: string) => void };

export function TabBar({ tabs, activeIndex, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const [layoutsByIndex, setLayoutsByIndex] = useState<Record<number, LayoutRectangle>>({});
  const activeLayout = layoutsByIndex[activeIndex];

  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ name, label, badgeCount = 0 }, index) => (
        <Pressable
          key={name}
          role="tab"
          aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
          aria-selected={index === activeIndex}
          onPress={() => onSelect(name)}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayoutsByIndex((layouts) => ({ ...layouts, [index]: layout }))
          }
          style={styles.tab}
        >
          <Text
            variant="label"
            color={index === activeIndex ? "text" : "textMuted"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={[styles.label, isNarrow && styles.narrowLabel]}
          >
            {label}
          </Text>
          {badgeCount > 0 && <Badge count={badgeCount} />}
        </Pressable>
      ))}
      {activeLayout && <Indicator left={activeLayout.x} width={activeLayout.width} />}
    </View>
  );
}

function Indicator({ left, width }: { left: number; width: number }): ReactElement {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    left: withTiming(left, { duration: 200 }),
    width: withTiming(width, { duration: 200 }),
  }));
  return <Animated.View style={[styles.indicator, position]} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  label: { flexShrink: 1, fontSize: 12 },
  narrowLabel: { letterSpacing: 0.5 },
  indicator: { position: "absolute", bottom: -1, height: 2, backgroundColor: colors.accent },
}));
