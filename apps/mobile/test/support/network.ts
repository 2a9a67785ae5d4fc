import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";
import { useNetworkStore } from "@/services/network";

export function setOnline(isOnline: boolean): void {
  act(() => useNetworkStore.setState({ isOnline }));
}

export function setAppState(state: AppStateStatus): void {
  // React Native's Jest preset records these listeners but never calls them.
  const { calls } = jest.mocked(AppState).addEventListener.mock;
  act(() => {
    for (const [eventType, listener] of calls) if (eventType === "change") listener(state);
  });
}
