import { screen } from "@testing-library/react-native";
import { fillField, pressButton } from "../support/actions";
import { createEmail, createUser } from "../support/factories";
import { renderApp } from "../support/renderApp";
import { readLastMail } from "../support/server";

async function requestCode(email: string): Promise<void> {
  await renderApp(null, "/reset-password");
  await fillField("E-mail", email);
  await pressButton("Send code");
  await screen.findByLabelText("Code");
}

async function submitCode(code: string): Promise<void> {
  await fillField("Code", code);
  await fillField("New password", "a brand new password");
  await pressButton("Set password");
}

it("signs in with the mailed code and a new password", async () => {
  const { email } = await createUser();
  await requestCode(email);
  const code = (await readLastMail(email)).match(/\d{8}/)?.[0];

  await submitCode(code ?? "");

  expect(await screen.findByRole("heading", { name: "Competitions" })).toBeOnTheScreen();
});

it("shows a wrong code beside its field", async () => {
  await requestCode((await createUser()).email);

  await submitCode("00000000");

  expect(await screen.findByHintText(/code/i)).toHaveDisplayValue("00000000");
});

it("does not reveal whether the address has an account", async () => {
  await requestCode(createEmail());

  expect(screen.getByText(/has an account, a code is on its way/)).toBeOnTheScreen();
});

it("does not send a second code at once", async () => {
  await requestCode(createEmail());

  expect(screen.getByText(/Ask again in \d+ s/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send again" })).toBeNull();
});

it("keeps the address when going back to change it", async () => {
  await requestCode("maya@exmaple.com");

  await pressButton("Change it");

  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("maya@exmaple.com");
});
