import type { RatingConfig } from "@laurel/core";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { SectionLabel } from "@/ui/SectionLabel";
import { Text } from "@/ui/Text";
import { TextLink } from "@/ui/TextLink";
import { SYSTEM_LABELS } from "../labels";
import { ParamSummary } from "./ParamSummary";

type LockedRatingSystemProps = { config: RatingConfig; onDuplicate: () => void };

export function LockedRatingSystem({ config, onDuplicate }: LockedRatingSystemProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.system}>
          <SectionLabel>Rating system</SectionLabel>
          <Text variant="heading">{SYSTEM_LABELS[config.system]}</Text>
        </View>
        <Icon icon={Lock} color="accent" size={18} />
      </View>
      <ParamSummary config={config} />
      <View>
        <Text variant="caption" color="textMuted">
          Locked, because results have been rated with it.
        </Text>
        <TextLink label="Duplicate with another system" onPress={onDuplicate} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  heading: { flexDirection: "row" },
  system: { flex: 1, gap: spacing.xs },
});
