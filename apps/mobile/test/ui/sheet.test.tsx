import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { fillField, pressButton } from "../support/actions";
import { createLadder } from "../support/factories";
import { renderApp } from "../support/renderApp";

async function openSheet(): Promise<void> {
  const { owner, competition } = await createLadder({ system: "glicko2" });
  await renderApp(owner, `/competitions/${competition.id}/leaderboard`);
  await pressButton("What do RD and provisional mean?");
  await screen.findByText("How sure is a rating?");
}

/** Switches to Android and returns the function that presses its back button. */
function mockAndroidBack(): () => void {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  jest.replaceProperty(Platform, "OS", "android");
  return () => {
    // Android calls the most recently added handler first.
    const handleBack = addEventListener.mock.lastCall?.[1];
    act(() => void handleBack?.({ type: "hardwareBackPress", timeStamp: 0 }));
  };
}

async function pressBackWithTypedName(): Promise<void> {
  const pressBack = mockAndroidBack();
  const { owner, competition } = await createLadder();
  await renderApp(owner, `/competitions/${competition.id}/players?add=1`);
  await fillField("Name", "Cleo");
  pressBack();
}

afterEach(() => jest.restoreAllMocks());

describe("Sheet", () => {
  it("hides the screen behind it from screen readers", async () => {
    await openSheet();

    expect(screen.queryByRole("tab", { name: "Leaderboard" })).toBeNull();
  });

  it("closes on Android's back button and leaves the screen open", async () => {
    const pressBack = mockAndroidBack();
    await openSheet();

    pressBack();

    expect(screen.queryByText("How sure is a rating?")).toBeNull();
    expect(screen.getByRole("tab", { name: "Leaderboard" })).toBeOnTheScreen();
  });
});

describe("FormSheet", () => {
  it("keeps typed text when the user goes back and then keeps editing", async () => {
    await pressBackWithTypedName();

    await pressButton("Keep editing");

    expect(screen.getByDisplayValue("Cleo")).toBeOnTheScreen();
  });

  it("closes when the user goes back and then discards", async () => {
    await pressBackWithTypedName();

    await pressButton("Discard");

    expect(screen.queryByDisplayValue("Cleo")).toBeNull();
  });
});
