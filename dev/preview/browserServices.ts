import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services, SharedFile } from "@/services/types";
import { DateTimeInput } from "./DateTimeInput";

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:3000`;

function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

export const browserServices: Services = {
  apiUrl,
  tokenStorage: AsyncStorage,
  DateTimePicker: DateTimeInput,
  googleSignIn: null,
  shareFile: downloadFile,
};
