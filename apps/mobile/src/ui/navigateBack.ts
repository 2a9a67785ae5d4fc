import { router } from "expo-router";

/** Goes back, or to the first screen when a deep link left nothing to go back to. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
