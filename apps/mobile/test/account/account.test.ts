import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { getMe, updateMe } from "@/api/generated/sdk.gen";
import { fillField, pressButton } from "../support/actions";
import { createLadder, createUser } from "../support/factories";
import { setOnline } from "../support/network";
import { renderApp, restartApp } from "../support/renderApp";

async function signOut(): Promise<void> {
  await pressButton("Sign out");
  await screen.findByText("Sign out?");
  await pressButton("Sign out");
  await screen.findByRole("button", { name: "Sign in" });
}

async function readStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe("profile", () => {
  it("shows a changed display name", async () => {
    await renderApp(await createUser(), "/account");

    await pressButton(/Edit name and username/);
    await fillField("Display name", "Maya Lin");
    await pressButton("Save");

    expect(await screen.findByText("Maya Lin")).toBeOnTheScreen();
  });

  it("shows a display name that was changed on another device", async () => {
    const user = await createUser();
    await updateMe({ client: user.client, body: { displayName: "Maya Lin" } });

    await renderApp(user, "/account");

    expect(await screen.findByText("Maya Lin")).toBeOnTheScreen();
  });

  it("closes the sheet after saving", async () => {
    await renderApp(await createUser(), "/account");

    await pressButton(/Edit name and username/);
    await pressButton("Save");

    await waitFor(() => expect(screen.queryByLabelText("Display name")).toBeNull());
  });

  it("keeps the name when the edit is cancelled", async () => {
    await renderApp(await createUser(), "/account");
    await pressButton(/Edit name and username/);
    await fillField("Display name", "Maya Lin");

    await pressButton("Cancel");

    expect(await screen.findByText("Maya Chen")).toBeOnTheScreen();
  });

  it("shows a taken username beside its field", async () => {
    const otherUser = await createUser();
    await renderApp(await createUser(), "/account");

    await pressButton(/Edit name and username/);
    await fillField("Username", otherUser.username);
    await pressButton("Save");

    expect(await screen.findByHintText(/taken/)).toHaveDisplayValue(otherUser.username);
  });

  it("cannot be edited offline", async () => {
    await renderApp(await createUser(), "/account");

    setOnline(false);

    expect(await screen.findByRole("button", { name: /Edit name and username/ })).toBeDisabled();
  });
});

describe("sign-out", () => {
  it("removes every cached list", async () => {
    const { owner } = await createLadder();
    await renderApp(owner, "/account");
    await waitFor(async () => expect(await readStorage()).toContain("Office Table Tennis"));

    await signOut();

    expect(await readStorage()).not.toContain("Office Table Tennis");
  });

  it("ends the session on the server", async () => {
    const user = await createUser();
    await renderApp(user, "/account");

    await signOut();

    await waitFor(() => expect(getMe({ client: user.client })).rejects.toThrow("session_invalid"));
  });

  it("lasts across a restart", async () => {
    await renderApp(await createUser(), "/account");
    setOnline(false);
    await signOut();

    await restartApp();

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });
});

describe("About", () => {
  it.each(["No ads", "Your data is never sold", "API plans are available on the website."])(
    "says: %s",
    async (statement) => {
      await renderApp(await createUser(), "/about");

      expect(await screen.findByText(statement)).toBeOnTheScreen();
    },
  );
});
