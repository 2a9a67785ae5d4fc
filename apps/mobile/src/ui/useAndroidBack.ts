import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onBack` instead of navigating while the screen is focused. The latest mount wins. */
export function useAndroidBack(onBack: () => void): void {
  const isFocused = useIsFocused();
  // Subscribing again for each new onBack would move this handler ahead of later ones.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
