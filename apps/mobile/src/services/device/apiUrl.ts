const DEVELOPMENT_API_PORT = 3000;

/** The development API runs beside Metro, whose address a phone on the same network already has. */
export function getDevelopmentApiUrl(metroAddress: string | undefined): string {
  if (!metroAddress) throw new Error("EXPO_PUBLIC_API_URL is unset and metroAddress is undefined");
  return `http://${new URL(`http://${metroAddress}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
