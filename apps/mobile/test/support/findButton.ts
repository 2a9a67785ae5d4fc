import { screen } from "@testing-library/react-native";

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole("button", { name });
}
