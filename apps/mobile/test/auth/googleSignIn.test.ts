import { screen } from "@testing-library/react-native";
import type { GoogleSignIn } from "@/services/types";
import { fillField, pressButton } from "../support/actions";
import { createEmail, createUser } from "../support/factories";
import { renderApp } from "../support/renderApp";

async function pressGoogleButton(requestIdToken: GoogleSignIn["requestIdToken"]): Promise<void> {
  await renderApp(null, "/", { googleSignIn: { requestIdToken } });
  await pressButton("Continue with Google");
}

function continueWithGoogle(email: string): Promise<void> {
  return pressGoogleButton(() => Promise.resolve(`dev-google:${email}:Sam Rivera`));
}

it("is absent without a client id", async () => {
  await renderApp(null, "/", { googleSignIn: null });

  await screen.findByRole("button", { name: "Sign in" });
  expect(screen.queryByRole("button", { name: "Continue with Google" })).toBeNull();
});

it("signs a new user in", async () => {
  await continueWithGoogle(createEmail());

  expect(await screen.findByRole("heading", { name: "Competitions" })).toBeOnTheScreen();
});

it("links an existing account after its password", async () => {
  const { email, password } = await createUser();
  await continueWithGoogle(email);

  await fillField("Laurel password", password);
  await pressButton("Link and sign in");

  expect(await screen.findByRole("heading", { name: "Competitions" })).toBeOnTheScreen();
});

it("refuses to link with a wrong password", async () => {
  await continueWithGoogle((await createUser()).email);

  await fillField("Laurel password", "not the password");
  await pressButton("Link and sign in");

  expect(await screen.findByRole("alert")).toHaveTextContent(/password/);
});

it("shows no error when the user cancels", async () => {
  await pressGoogleButton(() => Promise.resolve(null));

  await screen.findByRole("button", { name: "Continue with Google", disabled: false });
  expect(screen.queryByRole("alert")).toBeNull();
});

it("says so when Google's library fails", async () => {
  await pressGoogleButton(() => Promise.reject(new Error("PLAY_SERVICES_NOT_AVAILABLE")));

  expect(await screen.findByRole("alert")).toHaveTextContent("Google sign-in didn’t finish.");
});
