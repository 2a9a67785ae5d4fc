import { screen, waitFor } from "@testing-library/react-native";
import { requestDeletion } from "@/api/generated/sdk.gen";
import { fillField, pressButton } from "../support/actions";
import { addMember, createCompetition, createLadder, createUser } from "../support/factories";
import { renderApp } from "../support/renderApp";
import { setFault } from "../support/server";

async function confirmDeletion(): Promise<void> {
  await pressButton("Delete my account and data");
  await pressButton("Delete account");
}

async function signInWithPendingDeletion(): Promise<void> {
  const { client, email, password } = await createUser();
  await requestDeletion({ client });
  await renderApp(null);
  await fillField("E-mail", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

it("lists the owned competitions and no others", async () => {
  const { owner, competition } = await createLadder();
  const member = await addMember(owner, competition);
  await createCompetition(member, { name: "Friday Foosball" });

  await renderApp(member, "/delete-account");

  expect(await screen.findByRole("button", { name: "Transfer Friday Foosball" })).toBeOnTheScreen();
  expect(screen.queryByText("Office Table Tennis")).toBeNull();
});

it("opens an owned competition's settings to transfer it", async () => {
  const { owner, competition } = await createLadder();
  const app = await renderApp(owner, "/delete-account");

  await pressButton("Transfer Office Table Tennis");

  await waitFor(() => expect(app.getPathname()).toBe(`/competitions/${competition.id}/settings`));
});

it("signs out and says when the account will be deleted", async () => {
  await renderApp(await createUser(), "/delete-account");

  await confirmDeletion();

  expect(
    await screen.findByText(/^Your account will be deleted in 14 days. To keep/),
  ).toBeOnTheScreen();
});

it("offers Retry when the request fails", async () => {
  await renderApp(await createUser(), "/delete-account");
  await setFault({ kind: "500", path: "deletion-request" });

  await confirmDeletion();

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("cancels a pending deletion after sign-in", async () => {
  await signInWithPendingDeletion();

  await pressButton("Keep my account");

  expect(await screen.findByRole("heading", { name: "Competitions" })).toBeOnTheScreen();
});

it("returns to Sign-in when the user lets a pending deletion stand", async () => {
  await signInWithPendingDeletion();

  await pressButton("Sign out and let it go");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
