import Constants from "expo-constants";

const developmentApiPort = 3000;

/** Without EXPO_PUBLIC_API_URL, a development build uses the API on the host that runs Metro. */
export function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;

  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error("EXPO_PUBLIC_API_URL is unset and hostUri is undefined");
  return `http://${new URL(`http://${metroAddress}`).hostname}:${developmentApiPort}`;
}
