import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

/** Presses the button named `name` once it is shown and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(() => Promise.resolve(fireEvent.press(button)));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(() => Promise.resolve(fireEvent.changeText(field, text)));
}

export async function pressControl(role: "radio" | "switch" | "tab", name: string): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(() => Promise.resolve(fireEvent.press(control)));
}

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole("button", { name });
}

/** Pulls the list that was mounted last, which is the one on the visible screen. */
export async function pullToRefresh(): Promise<void> {
  const control = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  if (!control) throw new Error("No RefreshControl is mounted");
  await act(() => Promise.resolve(fireEvent(control, "refresh")));
}
