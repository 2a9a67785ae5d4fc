import { getParamNames, type Mode, type SystemName } from "@laurel/core";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ApiForm } from "@/api/useApiForm";
import { spacing } from "@/theme";
import { bindTextField } from "@/ui/bindTextField";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { RadioList } from "@/ui/RadioList";
import { Section } from "@/ui/Section";
import { SectionLabel } from "@/ui/SectionLabel";
import { TextField } from "@/ui/TextField";
import { TextLink } from "@/ui/TextLink";
import { DEFAULTS_BY_PARAM, toRatingConfig, type RatingFieldValues } from "./formValues";
import { PARAM_TEXTS, SYSTEM_OPTIONS } from "./options";
import { ParamSummary } from "./ParamSummary";
import { getSettledRdAdvice, SUGGESTED_C } from "./settledRdAdvice";

type RatingSystemFieldsProps<Values extends RatingFieldValues> = {
  form: ApiForm<Values>["form"];
  mode: Mode;
  onChangeSystem: (system: SystemName) => void;
};

export function RatingSystemFields<Values extends RatingFieldValues>({
  form,
  mode,
  onChangeSystem,
}: RatingSystemFieldsProps<Values>): ReactElement {
  const [isAdjusting, setIsAdjusting] = useState(false);
  const { system, params } = form.values;
  const config = toRatingConfig({ system, params });
  const advice = getSettledRdAdvice(config);

  return (
    <Section label="Rating system">
      <RadioList
        label="Rating system"
        options={SYSTEM_OPTIONS}
        value={system}
        onChange={onChangeSystem}
      />

      {isAdjusting ? (
        <Card style={styles.fields}>
          {getParamNames(system).map((name) => (
            <TextField
              key={name}
              label={PARAM_TEXTS[name].label}
              hint={`${PARAM_TEXTS[name].meaning} Default: ${DEFAULTS_BY_PARAM[name]}.`}
              inputMode="decimal"
              selectTextOnFocus
              {...bindTextField(form, `params.${name}`)}
            />
          ))}
        </Card>
      ) : (
        <Card style={styles.summary}>
          <View style={styles.summaryHeading}>
            <SectionLabel>Parameters</SectionLabel>
            <TextLink label="Adjust" onPress={() => setIsAdjusting(true)} />
          </View>
          <ParamSummary config={config} />
        </Card>
      )}
      {advice && (
        <Notice
          message={advice.message}
          action={
            advice.shouldSuggestC
              ? {
                  label: `Lower growth to c = ${SUGGESTED_C}`,
                  onPress: () => void form.setFieldValue("params.c", String(SUGGESTED_C)),
                }
              : undefined
          }
        />
      )}
      {mode === "team" && system !== "elo" && (
        <Notice icon={Users} message="A newcomer makes the whole team’s ratings move further." />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  summary: { paddingTop: spacing.xs },
  summaryHeading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
