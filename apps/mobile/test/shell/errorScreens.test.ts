import { screen } from "@testing-library/react-native";
import * as textFormat from "@/format/text";
import { pressButton } from "../support/actions";
import { createUser } from "../support/factories";
import { renderApp } from "../support/renderApp";

afterEach(() => jest.restoreAllMocks());

it("leads from an unknown route back to Competitions", async () => {
  await renderApp(await createUser(), "/no-such-screen");
  await screen.findByText("There is nothing here");

  await pressButton("Back to Laurel");

  expect(await screen.findByRole("heading", { name: "Competitions" })).toBeOnTheScreen();
});

it("leads from an unknown route to Sign-in when signed out", async () => {
  await renderApp(null, "/no-such-screen");

  await pressButton("Back to Laurel");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

it("recovers from a render error on Try again", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const getInitials = jest.spyOn(textFormat, "getInitials").mockImplementation(() => {
    throw new Error("Forced render error");
  });
  await renderApp(await createUser());
  await screen.findByText("Something went wrong");
  getInitials.mockRestore();

  await pressButton("Try again");

  expect(await screen.findByRole("heading", { name: "Competitions" })).toBeOnTheScreen();
});
