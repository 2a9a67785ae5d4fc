import { format } from "date-fns/format";
import type { CSSProperties, ReactElement } from "react";
import type { DateTimePickerProps } from "@/services/types";

const inputFormat = "yyyy-MM-dd'T'HH:mm";
const inputStyle: CSSProperties = {
  colorScheme: "light dark",
  fontSize: 16,
  marginTop: 8,
  padding: 12,
};

export function DateTimeInput({ value, maximumDate, onChange }: DateTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={format(value, inputFormat)}
      max={format(maximumDate, inputFormat)}
      onChange={({ target }) => {
        if (target.value) onChange(new Date(target.value));
      }}
      style={inputStyle}
    />
  );
}
