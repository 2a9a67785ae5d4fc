import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

type FactProps = { icon: LucideIcon; title: string; description: string };

export function Fact({ icon, title, description }: FactProps): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Icon icon={icon} color="accentText" />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text color="textMuted">{description}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1 },
});
