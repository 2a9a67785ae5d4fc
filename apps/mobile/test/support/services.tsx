import type { ReactElement } from "react";
import { TextInput } from "react-native";
import type { DateTimePickerProps, Services } from "@/services/types";
import { getTestApiUrl } from "./factories";

export const storedTokens = new Map<string, string>();

/** Takes an ISO 8601 instant as text. */
function DateTimeInput({ value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      aria-label="Date and time"
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}

export function createTestServices(): Services {
  return {
    apiUrl: getTestApiUrl(),
    tokenStorage: {
      getItem: (key) => Promise.resolve(storedTokens.get(key) ?? null),
      setItem: (key, value) => Promise.resolve(void storedTokens.set(key, value)),
      removeItem: (key) => Promise.resolve(void storedTokens.delete(key)),
    },
    DateTimePicker: DateTimeInput,
    googleSignIn: null,
    shareFile: () => Promise.resolve(),
  };
}
