import { getParamNames, resolveParams, type RatingConfig } from "@laurel/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Text } from "@/ui/Text";
import { PARAM_TEXTS } from "./options";

export function ParamSummary({ config }: { config: RatingConfig }): ReactElement {
  const params = resolveParams(config);
  return (
    <View style={styles.summary}>
      {getParamNames(config.system).map((name) => (
        <View
          key={name}
          accessible
          aria-label={`${PARAM_TEXTS[name].label} ${params[name]}`}
          style={styles.param}
        >
          <Text variant="number">{params[name]}</Text>
          <Text variant="caption" color="textMuted">
            {PARAM_TEXTS[name].shortLabel}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm, columnGap: spacing.md },
  param: { minWidth: "20%" },
});
