import Constants from "expo-constants";
import { z } from "zod";
import type { Services } from "../types";
import { getDevelopmentApiUrl } from "./apiUrl";
import { DateTimePicker } from "./DateTimePicker";
import { createGoogleSignIn } from "./googleSignIn";
import { shareFile } from "./shareFile";
import { tokenStorage } from "./tokenStorage";

const settingsSchema = z
  .object({ apiUrl: z.string(), googleWebClientId: z.string(), googleIosClientId: z.string() })
  .partial();

const settings = settingsSchema.parse(Constants.expoConfig?.extra);

export const deviceServices: Services = {
  apiUrl: settings.apiUrl || getDevelopmentApiUrl(Constants.expoConfig?.hostUri),
  tokenStorage,
  DateTimePicker,
  googleSignIn: createGoogleSignIn({
    webClientId: settings.googleWebClientId,
    iosClientId: settings.googleIosClientId,
  }),
  shareFile,
};
