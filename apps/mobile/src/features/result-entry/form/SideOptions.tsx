import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Switch } from "@/ui/Switch";
import { TextLink } from "@/ui/TextLink";
import { addSide } from "../lineup";
import { setPlacements } from "../placements";
import type { ResultForm } from "../useResultForm";
import { DrawChoice } from "./resultControls";

/** The row below the sides: one more side, and the option that suits the way of entry. */
export function SideOptions({ form }: { form: ResultForm }): ReactElement {
  const { values, updateValues, setField } = form;
  const [first, second] = values.sides;

  function renderOption(): ReactElement | null {
    if (values.entryMode === "score") {
      return (
        <Switch
          label="Lowest score wins"
          value={values.scoreOrder === "ascending"}
          onChange={(isOn) => setField("scoreOrder", isOn ? "ascending" : "descending")}
        />
      );
    }
    if (values.sides.length === 2) {
      return (
        <DrawChoice
          isSelected={first?.placement !== null && first?.placement === second?.placement}
          onPress={() => updateValues((current) => setPlacements(current, [1, 1]))}
        />
      );
    }
    return null;
  }

  return (
    <View style={styles.row}>
      <TextLink label="Add a side" icon={Plus} onPress={() => updateValues(addSide)} />
      {renderOption()}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
