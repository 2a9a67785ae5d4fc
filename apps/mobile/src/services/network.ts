import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";

export const useNetworkStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.isOnline);
}

/** Keeps the store in step with the connection, and returns the function that unsubscribes. */
export function subscribeToNetwork(): () => void {
  // The default reachability probe calls Google. An unreachable API is an error with Retry instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    useNetworkStore.setState({ isOnline: isConnected !== false });
  });
}
