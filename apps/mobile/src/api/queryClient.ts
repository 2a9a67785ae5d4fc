import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { useNetworkStore } from "@/services/network";
import type { ApiError } from "./ApiError";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // A collected query would also leave the offline cache. A failure shows Retry at once.
    queries: { gcTime: Infinity, retry: false },
    // Replay order matters, so a write fails instead of waiting for a connection.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

onlineManager.setEventListener((setOnline) => {
  setOnline(useNetworkStore.getState().isOnline);
  return useNetworkStore.subscribe(({ isOnline }) => setOnline(isOnline));
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) => {
    setFocused(state === "active");
  });
  return () => subscription.remove();
});
