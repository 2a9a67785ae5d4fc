import { act, fireEvent, screen } from "@testing-library/react-native";

export async function pressControl(role: "radio" | "switch" | "tab", name: string): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(() => Promise.resolve(fireEvent.press(control)));
}
