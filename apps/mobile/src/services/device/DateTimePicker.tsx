import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { min } from "date-fns/min";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import type { DateTimePickerProps } from "../types";

function IosPicker({ value, maximumDate, onChange }: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      mode="datetime"
      display="spinner"
      value={value}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.spinner}
    />
  );
}

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
export function AndroidPicker({
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: "time",
      value: date,
      onDismiss: onClose,
      onValueChange: (_event, dateTime) => {
        // The time dialog does not support maximumDate.
        onChange(min([dateTime, maximumDate]));
        onClose();
      },
    });
  }

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      maximumDate,
      onDismiss: onClose,
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  });

  useEffect(() => openDateDialog(), []);
  return null;
}

export const DateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: "center" },
});
