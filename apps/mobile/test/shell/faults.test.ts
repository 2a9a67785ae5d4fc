import { screen } from "@testing-library/react-native";
import { fillField, pressButton } from "../support/actions";
import { createLadder, createUser } from "../support/factories";
import { renderApp, restartApp } from "../support/renderApp";
import { clearFault, setFault, type Fault } from "../support/server";

const RETRYABLE_FAULTS = [
  ["unreachable", "Couldn’t reach the server. Check your connection."],
  ["500", "Something went wrong on our side."],
  ["invalid", "The server’s answer couldn’t be read."],
  ["409", "Ratings are updating, try again in a moment"],
] as const;

async function saveProfileWithFault(fault: Fault): Promise<void> {
  await renderApp(await createUser(), "/account");
  await setFault({ ...fault, method: "PATCH" });
  await pressButton(/Edit name and username/);
  await fillField("Display name", "Maya Lin");
  await pressButton("Save");
}

describe("a write", () => {
  it("shows progress in its button while the server is slow", async () => {
    await saveProfileWithFault({ kind: "delay", delayMs: 2000 });

    expect(screen.getByRole("button", { name: "Save", busy: true })).toBeDisabled();
  });

  it("times out", async () => {
    await saveProfileWithFault({ kind: "timeout" });

    const alert = await screen.findByRole("alert", {}, { timeout: 30_000 });
    expect(alert).toHaveTextContent("The server took too long to answer.");
  });

  it.each(RETRYABLE_FAULTS)("explains the fault %s", async (kind, message) => {
    await saveProfileWithFault({ kind });

    expect(await screen.findByRole("alert")).toHaveTextContent(message);
  });

  it.each(RETRYABLE_FAULTS)("saves the kept input on Retry after the fault %s", async (kind) => {
    await saveProfileWithFault({ kind });
    await screen.findByRole("alert");
    await clearFault();

    await pressButton("Retry");

    expect(await screen.findByText("Maya Lin")).toBeOnTheScreen();
  });
});

describe("a read", () => {
  it.each(["unreachable", "500", "invalid"] as const)(
    "loads on Retry after the fault %s",
    async (kind) => {
      const { owner } = await createLadder();
      await setFault({ kind });
      await renderApp(owner);
      await screen.findByRole("button", { name: "Retry" });
      await clearFault();

      await pressButton("Retry");

      expect(await screen.findByText("Office Table Tennis")).toBeOnTheScreen();
    },
  );
});

describe("a 401", () => {
  it("returns to Sign-in and says why", async () => {
    await saveProfileWithFault({ kind: "401" });

    expect(
      await screen.findByText("Your session has ended. Sign in again to carry on."),
    ).toBeOnTheScreen();
  });

  it("clears the stored session", async () => {
    await saveProfileWithFault({ kind: "401" });
    await screen.findByRole("button", { name: "Sign in" });

    await restartApp();

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });
});
