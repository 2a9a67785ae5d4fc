import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

/** Pulls the list that was mounted last, which is the one on the visible screen. */
export async function pullToRefresh(): Promise<void> {
  const control = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  if (!control) throw new Error("No RefreshControl is mounted");
  await act(() => Promise.resolve(fireEvent(control, "refresh")));
}
