import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Text } from "@/ui/Text";
import { TextLink } from "@/ui/TextLink";

type AlternativeLinkProps = {
  question: string;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
};

export function AlternativeLink({ question, ...link }: AlternativeLinkProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text color="textMuted">{question}</Text>
      <TextLink {...link} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
  },
});
