import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { Platform } from "react-native";
import type { GoogleSignIn } from "../types";

type GoogleClientIds = {
  webClientId: string | undefined;
  iosClientId: string | undefined;
};

export function createGoogleSignIn({
  webClientId,
  iosClientId,
}: GoogleClientIds): GoogleSignIn | null {
  if (!webClientId || (Platform.OS === "ios" && !iosClientId)) return null;
  GoogleSignin.configure({ webClientId, iosClientId });

  return {
    async requestIdToken() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Android otherwise reuses the previous account without showing the account chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === "cancelled") return null;
      if (!response.data.idToken) throw new Error(`Google returned no idToken for ${webClientId}`);
      return response.data.idToken;
    },
  };
}
