import { fireEvent, screen } from "@testing-library/react-native";
import { fillField, pressButton } from "../support/actions";
import { createUser } from "../support/factories";
import { setOnline } from "../support/network";
import { renderApp, restartApp } from "../support/renderApp";

async function submitSignInForm(email: string, password: string): Promise<void> {
  await renderApp(null);
  await fillField("E-mail", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

it("leads to Competitions after a correct password", async () => {
  const { email, password } = await createUser();

  await submitSignInForm(email, password);

  expect(await screen.findByRole("heading", { name: "Competitions" })).toBeOnTheScreen();
});

it("stays signed in after a restart", async () => {
  const { email, password } = await createUser();
  await submitSignInForm(email, password);
  await screen.findByRole("heading", { name: "Competitions" });

  await restartApp();

  expect(await screen.findByRole("heading", { name: "Competitions" })).toBeOnTheScreen();
});

it("shows the server's refusal of a wrong password, without calling it an ended session", async () => {
  const { email } = await createUser();

  await submitSignInForm(email, "not the password");

  expect(await screen.findByRole("alert")).toHaveTextContent(/password/);
  expect(screen.queryByText(/Your session has ended/)).toBeNull();
});

it("asks for both fields when the form is empty", async () => {
  await submitSignInForm("", "");

  expect(await screen.findByText("Enter your e-mail address")).toBeOnTheScreen();
  expect(screen.getByText("Enter your password")).toBeOnTheScreen();
});

it("reveals the password on request", async () => {
  await renderApp(null);

  fireEvent.press(await screen.findByRole("button", { name: "Show password" }));

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

it("disables Sign in while offline", async () => {
  await renderApp(null);

  setOnline(false);

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeDisabled();
});

it("shows Sign-in in place of a screen that needs a session", async () => {
  await renderApp(null, "/account");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
