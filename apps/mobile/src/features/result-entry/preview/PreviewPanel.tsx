import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatHeadline } from "@/features/matches/matchTexts";
import { describeChange, formatChange } from "@/format/numbers";
import { joinLabelParts } from "@/format/text";
import { Panel } from "@/ui/Panel";
import { Text } from "@/ui/Text";
import type { PreviewSide } from "./computePreview";
import { getPreviewHighlight } from "./previewTexts";

export function PreviewPanel({ sides }: { sides: PreviewSide[] }): ReactElement {
  const headline = formatHeadline(sides);
  const { change, caption } = getPreviewHighlight(sides);
  return (
    <Panel>
      <View
        accessible
        role="heading"
        aria-label={joinLabelParts(headline, describeChange(change), caption)}
        style={styles.content}
      >
        <Text variant="label" color="accentText" align="center">
          {headline}
        </Text>
        <Text variant="numberHero" color="accentText" align="center">
          {formatChange(change)}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {caption}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2 },
});
