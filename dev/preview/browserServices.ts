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

/** The development server accepts this form of ID token in place of Google's. */
function promptForIdToken(): Promise<string | null> {
  const email = prompt("Google account to sign in with", "sam@example.com");
  return Promise.resolve(email ? `dev-google:${email}:Sam Rivera` : null);
}

export const browserServices: Services = {
  apiUrl,
  tokenStorage: AsyncStorage,
  DateTimePicker: DateTimeInput,
  googleSignIn: { requestIdToken: promptForIdToken },
  shareFile: downloadFile,
};
