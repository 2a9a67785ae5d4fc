import { randomUUID } from "node:crypto";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import type { CompetitionInput } from "@/api/generated/types.gen";
import * as geometryModule from "@/features/player-detail/chartGeometry";
import { pressButton } from "../support/actions";
import { addPlayer, createLadder, submitWin } from "../support/factories";
import { setOnline } from "../support/network";
import { renderApp } from "../support/renderApp";
import { clearFault, setFault } from "../support/server";

const JANUARY = "2025-01-15T12:00:00Z";
const JUNE = "2025-06-15T12:00:00Z";
const CHART_LABEL = /^Rating chart/;

afterEach(() => jest.restoreAllMocks());

/** Opens Ada, who beat Ben at each of `playedTimes`. */
async function openAda(
  playedTimes: string[],
  overrides?: Partial<CompetitionInput>,
): Promise<void> {
  const { owner, competition, ada, ben } = await createLadder(overrides);
  for (const playedAt of playedTimes) await submitWin(owner, competition, ada.id, ben.id, playedAt);
  await renderApp(owner, `/competitions/${competition.id}/player/${ada.id}`);
}

function dragToFirstPoint(): void {
  act(() =>
    fireGestureHandler(getByGestureTestId("rating-chart-pan"), [{ x: 100 }, { x: 50 }, { x: 0 }]),
  );
}

describe("the summary", () => {
  it("shows rank, rating and last change", async () => {
    await openAda([JANUARY]);

    expect(await screen.findByLabelText("Rating 1516, up 16")).toBeOnTheScreen();
    expect(screen.getByText("1st of 2")).toBeOnTheScreen();
  });

  it("shows games, record, peak and streak", async () => {
    await openAda([JANUARY, JUNE]);

    expect(
      await screen.findByLabelText(
        "2 games, 2 wins, 0 draws, 0 losses, Peak 1531, Streak of 2 wins",
      ),
    ).toBeOnTheScreen();
  });

  it("explains RD on a tap on a provisional rating", async () => {
    await openAda([JANUARY], { system: "glicko2" });

    await pressButton("Rating 1662, up 162, RD 290, provisional");

    expect(await screen.findByText("How sure is a rating?")).toBeOnTheScreen();
  });
});

describe("the chart", () => {
  it("is summarized for a screen reader", async () => {
    await openAda([JANUARY, JUNE]);

    expect(
      await screen.findByLabelText(
        "Rating chart, from 1500 on 15 Jan 2025 to 1531 on 15 Jun 2025. Highest 1531, lowest 1500.",
      ),
    ).toBeOnTheScreen();
  });

  it("shows the point under a dragging finger", async () => {
    await openAda([JANUARY, JUNE]);
    await screen.findByLabelText(CHART_LABEL);

    dragToFirstPoint();

    expect(await screen.findByText("1500 · before 15 Jan 2025")).toBeOnTheScreen();
  });

  it("does not compute its paths again during a drag", async () => {
    const getChartGeometry = jest.spyOn(geometryModule, "getChartGeometry");
    await openAda([JANUARY, JUNE]);
    await screen.findByLabelText(CHART_LABEL);
    expect(getChartGeometry).toHaveBeenCalled();
    getChartGeometry.mockClear();

    dragToFirstPoint();

    expect(getChartGeometry).not.toHaveBeenCalled();
  });

  it("offers no ranges for a history shorter than a month", async () => {
    await openAda([JANUARY]);

    await screen.findByLabelText(CHART_LABEL);
    expect(screen.queryByRole("radio")).toBeNull();
  });

  it("offers no year for a history of five months", async () => {
    await openAda([JANUARY, JUNE]);

    await screen.findByRole("radio", { name: "Month" });
    expect(screen.queryByRole("radio", { name: "Year" })).toBeNull();
  });

  it("narrows to the chosen range", async () => {
    await openAda([JANUARY, JUNE]);

    fireEvent.press(await screen.findByRole("radio", { name: "Month" }));

    expect(
      await screen.findByLabelText(/^Rating chart, from 1516 on 15 Jun 2025/),
    ).toBeOnTheScreen();
  });

  it("does not show another range's line for a range chosen offline", async () => {
    await openAda([JANUARY, JUNE]);
    const monthOption = await screen.findByRole("radio", { name: "Month" });
    setOnline(false);

    fireEvent.press(monthOption);

    await waitFor(() => expect(screen.queryByLabelText(CHART_LABEL)).toBeNull());
  });

  it("loads on Retry after it alone failed", async () => {
    await setFault({ kind: "500", path: "/rating-history$" });
    await openAda([JANUARY]);
    await screen.findByRole("button", { name: "Retry" });
    await clearFault();

    await pressButton("Retry");

    expect(await screen.findByLabelText(CHART_LABEL)).toBeOnTheScreen();
  });
});

describe("head to head", () => {
  it("opens an opponent", async () => {
    await openAda([JANUARY]);

    await pressButton("Against Ben, 1 win, 0 draws, 0 losses");

    expect(await screen.findByRole("heading", { name: "Ben" })).toBeOnTheScreen();
  });

  it("expands to every opponent", async () => {
    const { owner, competition, ada } = await createLadder();
    for (const name of ["Cy", "Di", "Ed", "Flo", "Gus"]) {
      await submitWin(owner, competition, ada.id, (await addPlayer(owner, competition, name)).id);
    }
    await renderApp(owner, `/competitions/${competition.id}/player/${ada.id}`);

    await pressButton("Show 2 more opponents");

    expect(screen.getAllByLabelText(/^Against /)).toHaveLength(5);
  });
});

describe("recent matches", () => {
  it("loads earlier ones on request", async () => {
    await openAda(Array.from({ length: 11 }, () => JANUARY));

    await pressButton("Earlier matches");

    // A failing toHaveLength would print every element on each poll, which takes seconds.
    await waitFor(() => expect(screen.getAllByLabelText(/^Confirmed match/).length).toBe(11));
  });
});

describe("the screen", () => {
  const playerPath = "/players/[^/]+$";

  it("shows an empty state before the first match", async () => {
    await openAda([]);

    expect(await screen.findByText("No rated matches yet")).toBeOnTheScreen();
  });

  it("shows a skeleton while loading", async () => {
    await setFault({ kind: "timeout", path: playerPath });

    await openAda([]);

    await screen.findByText("Office Table Tennis");
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  it("loads on Retry after a server error", async () => {
    await setFault({ kind: "500", path: playerPath });
    await openAda([]);
    await screen.findByRole("button", { name: "Retry" });
    await clearFault();

    await pressButton("Retry");

    expect(await screen.findByRole("heading", { name: "Ada" })).toBeOnTheScreen();
  });

  it("keeps the chart while offline", async () => {
    await openAda([JANUARY]);
    await screen.findByLabelText(CHART_LABEL);

    setOnline(false);

    expect(screen.getByText("Offline — changes need a connection")).toBeOnTheScreen();
    expect(screen.getByLabelText(CHART_LABEL)).toBeOnTheScreen();
  });

  it("shows the gone state for an unknown player", async () => {
    const { owner, competition } = await createLadder();

    await renderApp(owner, `/competitions/${competition.id}/player/${randomUUID()}`);

    expect(await screen.findByText("No such player")).toBeOnTheScreen();
  });
});
