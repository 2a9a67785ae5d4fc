import type { Services } from "../types";
import { getApiUrl } from "./apiUrl";
import { DateTimePicker } from "./DateTimePicker";
import { createGoogleSignIn } from "./googleSignIn";
import { shareFile } from "./shareFile";
import { tokenStorage } from "./tokenStorage";

export const deviceServices: Services = {
  apiUrl: getApiUrl(),
  tokenStorage,
  DateTimePicker,
  googleSignIn: createGoogleSignIn({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
  shareFile,
};
