import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { queryClient } from "@/api/queryClient";
import { connectSession, useSessionStore } from "@/features/auth/session";
import { useServices } from "@/services/context";
import { subscribeToNetwork } from "@/services/network";
import { fontAssets } from "@/theme";
import { ToastHost } from "@/ui/Toast";
import { NavigationTheme } from "./NavigationTheme";
import { RootStack } from "./RootStack";

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionLoaded = useSessionStore((state) => state.isLoaded);
  const isReady = (areFontsLoaded || fontError !== null) && isSessionLoaded;

  useEffect(() => connectSession(services), [services]);
  useEffect(() => subscribeToNetwork(), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <NavigationTheme>
            <StatusBar style="auto" />
            <RootStack />
          </NavigationTheme>
          <ToastHost />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
