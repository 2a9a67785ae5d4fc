import { format } from "date-fns/format";
import type { CSSProperties, ReactElement } from "react";
import type { DateTimePickerProps } from "@/services/types";

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";
const INPUT_STYLE: CSSProperties = {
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
      defaultValue={format(value, INPUT_FORMAT)}
      max={format(maximumDate, INPUT_FORMAT)}
      onChange={({ target }) => {
        if (target.value) onChange(new Date(target.value));
      }}
      style={INPUT_STYLE}
    />
  );
}
