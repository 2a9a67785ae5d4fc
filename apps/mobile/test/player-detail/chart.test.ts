import type { RatingPoint } from "@/api/generated/types.gen";
import {
  findNearestIndex,
  findPeakIndex,
  getChartGeometry,
} from "@/features/player-detail/chartGeometry";
import {
  describeHistory,
  formatPeak,
  formatPoint,
  getDateTicks,
} from "@/features/player-detail/chartTexts";

const PLOT = { left: 0, right: 300, top: 0, bottom: 100 };
const NOW = new Date(2026, 11, 31);

// Without an offset, a time is local, so these tests hold in any time zone.
function buildPoint(rating: number, playedAt = "2026-01-08T17:30"): RatingPoint {
  return { rating, playedAt, rd: null };
}

function buildPoints(...ratings: number[]): RatingPoint[] {
  return ratings.map((rating) => buildPoint(rating));
}

function listTickLabels(...playedTimes: string[]): string[] {
  return getDateTicks(playedTimes.map((playedAt) => buildPoint(1500, playedAt))).map(
    ({ label }) => label,
  );
}

describe("getChartGeometry", () => {
  it("spaces matches of the same instant evenly", () => {
    const { linePath } = getChartGeometry(buildPoints(1500, 1550, 1600), PLOT);

    expect(linePath).toBe("M0,100L150,50L300,0");
  });

  it("centres a flat history between whole-numbered gridlines", () => {
    const { linePath, gridRatings } = getChartGeometry(buildPoints(1500, 1500), PLOT);

    expect(linePath).toBe("M0,50L300,50");
    expect(gridRatings).toEqual([1480, 1490, 1500, 1510, 1520]);
  });

  it("has no band without RDs", () => {
    expect(getChartGeometry(buildPoints(1500, 1516), PLOT).bandPath).toBeNull();
  });

  it("cuts a newcomer's wide band off at the plot's edges", () => {
    const points = [
      { ...buildPoint(1500), rd: 350 },
      { ...buildPoint(1600), rd: 50 },
    ];

    expect(getChartGeometry(points, PLOT).bandPath).toBe("M0,0L300,4.545L300,50L0,100Z");
  });

  it("has no trend for a short history", () => {
    expect(getChartGeometry(buildPoints(1500, 1516), PLOT).trendPath).toBeNull();
  });

  it("draws the trend of a dense history midway between its highs and lows", () => {
    const ratings = Array.from({ length: 201 }, (_, index) => (index % 2 === 0 ? 1400 : 1600));

    expect(getChartGeometry(buildPoints(...ratings), PLOT).trendPath).toContain("L150,50.617");
  });
});

describe("findNearestIndex", () => {
  it.each([
    [-20, 0],
    [140, 1],
    [160, 2],
    [400, 3],
  ])("maps x = %d to index %d", (x, expectedIndex) => {
    const geometry = getChartGeometry(buildPoints(1500, 1516, 1531, 1544), PLOT);

    expect(findNearestIndex(geometry, x)).toBe(expectedIndex);
  });
});

describe("findPeakIndex", () => {
  it("finds the highest rating", () => {
    expect(findPeakIndex(buildPoints(1500, 1516, 1499))).toBe(1);
  });

  it("finds no peak in a history that stays below its start", () => {
    expect(findPeakIndex(buildPoints(1500, 1484, 1469))).toBeNull();
  });
});

describe("getDateTicks", () => {
  it("labels a single match with its time", () => {
    expect(listTickLabels("2026-01-08T17:30", "2026-01-08T17:30")).toEqual(["Start", "17:30"]);
  });

  it("labels matches of the same instant once", () => {
    expect(getDateTicks(buildPoints(1500, 1516, 1531, 1544, 1556))).toEqual([
      { index: 0, label: "Start" },
      { index: 4, label: "17:30" },
    ]);
  });

  it("labels several days with their dates", () => {
    expect(listTickLabels("2026-01-08T23:30", "2026-01-08T23:30", "2026-01-09T00:30")).toEqual([
      "Start",
      "8 Jan",
      "9 Jan",
    ]);
  });

  it("labels several years with month and year", () => {
    expect(listTickLabels("2024-05-01T12:00", "2025-06-01T12:00", "2026-07-01T12:00")).toEqual([
      "May 2024",
      "Jun 2025",
      "Jul 2026",
    ]);
  });
});

describe("the tooltip", () => {
  it("gives a touched point's rating, RD and date", () => {
    expect(formatPoint({ ...buildPoint(1662.3), rd: 290.3 }, 1, NOW)).toBe("1662 · RD 290 · 8 Jan");
  });

  it("dates the first point as before its match", () => {
    expect(formatPoint(buildPoint(1500), 0, NOW)).toBe("1500 · before 8 Jan");
  });

  it("names the peak", () => {
    expect(formatPeak(buildPoint(1516), NOW)).toBe("Peak 1516 · 8 Jan");
  });
});

describe("describeHistory", () => {
  it("gives both ends and both extremes", () => {
    const points = [...buildPoints(1500, 1484, 1540), buildPoint(1520, "2026-02-01T12:00")];

    expect(describeHistory(points, NOW)).toBe(
      "Rating chart, from 1500 on 8 Jan to 1520 on 1 Feb. Highest 1540, lowest 1484.",
    );
  });
});
