import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { pressButton } from "../support/actions";
import { createLadder } from "../support/factories";
import { renderApp } from "../support/renderApp";

async function openSheet(): Promise<void> {
  const { owner, competition } = await createLadder({ system: "glicko2" });
  await renderApp(owner, `/competitions/${competition.id}/leaderboard`);
  await pressButton("What do RD and provisional mean?");
  await screen.findByText("How sure is a rating?");
}

afterEach(() => jest.restoreAllMocks());

describe("Sheet", () => {
  it("hides the screen behind it from screen readers", async () => {
    await openSheet();

    expect(screen.queryByRole("tab", { name: "Leaderboard" })).toBeNull();
  });

  it("closes on Android's back button and leaves the screen open", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    jest.replaceProperty(Platform, "OS", "android");
    await openSheet();
    // Android calls the most recently added handler first.
    const handleBack = addEventListener.mock.lastCall?.[1];

    act(() => void handleBack?.({ type: "hardwareBackPress", timeStamp: 0 }));

    expect(screen.queryByText("How sure is a rating?")).toBeNull();
    expect(screen.getByRole("tab", { name: "Leaderboard" })).toBeOnTheScreen();
  });
});
