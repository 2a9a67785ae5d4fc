import { screen } from "@testing-library/react-native";
import { fillField, pressButton } from "../support/actions";
import { createEmail, createUser, DEFAULT_PASSWORD } from "../support/factories";
import { renderApp } from "../support/renderApp";

async function fillSignUpForm({
  email = createEmail(),
  password = DEFAULT_PASSWORD,
} = {}): Promise<void> {
  await renderApp(null, "/sign-up");
  await fillField("Name", "Tomás Reyes");
  await fillField("E-mail", email);
  await fillField("Password", password);
}

it("leads a new account to the empty list of competitions", async () => {
  await fillSignUpForm();

  await pressButton("Create account");

  expect(
    await screen.findByRole("button", { name: "Create your first competition" }),
  ).toBeOnTheScreen();
});

it("suggests a username from the name", async () => {
  await fillSignUpForm();

  expect(screen.getByLabelText("Username")).toHaveDisplayValue("tomas");
});

it("succeeds when the suggested username is taken", async () => {
  await createUser({ displayName: "Tomás Reyes" });
  await fillSignUpForm();

  await pressButton("Create account");

  expect(await screen.findByRole("heading", { name: "Competitions" })).toBeOnTheScreen();
});

it("shows a typed username that is taken beside its field", async () => {
  const { username } = await createUser();
  await fillSignUpForm();
  await fillField("Username", username);

  await pressButton("Create account");

  expect(await screen.findByHintText(/taken/)).toHaveDisplayValue(username);
});

it("shows an address that has an account beside its field", async () => {
  const { email } = await createUser();
  await fillSignUpForm({ email });

  await pressButton("Create account");

  expect(await screen.findByHintText(/already/)).toHaveDisplayValue(email);
});

it("refuses a short password", async () => {
  await fillSignUpForm({ password: "1234567" });

  await pressButton("Create account");

  expect(await screen.findByText("Use at least 8 characters")).toBeOnTheScreen();
});

it("starts from the address typed on Sign-in", async () => {
  await renderApp(null);
  await fillField("E-mail", "maya@example.com");

  await pressButton("Create an account");

  await screen.findByLabelText("Name");
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("maya@example.com");
});

it("asks before leaving a filled form", async () => {
  await fillSignUpForm();

  await pressButton("Back");

  expect(await screen.findByText("Discard your details?")).toBeOnTheScreen();
});
