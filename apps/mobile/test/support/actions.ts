import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses the button named `name` once it is shown and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(() => Promise.resolve(fireEvent.press(button)));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(() => Promise.resolve(fireEvent.changeText(field, text)));
}
