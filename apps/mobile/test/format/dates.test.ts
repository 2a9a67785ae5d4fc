import {
  formatDateTime,
  formatDayHeading,
  formatRelativeDay,
  getLocalDayKey,
} from "@/format/dates";

// An ISO string without an offset is local time, so these hold in every time zone.
const NOW = new Date("2027-01-11T00:10");

describe("formatDayHeading", () => {
  it.each([
    ["2027-01-11T00:00", "Today"],
    ["2027-01-10T23:59", "Yesterday"],
    ["2027-01-08T17:30", "Friday 8 January"],
    ["2026-12-31T12:00", "Thursday 31 December 2026"],
  ])("formats %s as %s", (instant, expected) => {
    expect(formatDayHeading(instant, NOW)).toBe(expected);
  });
});

describe("formatRelativeDay", () => {
  it.each([
    ["2027-01-11T00:00", "today"],
    ["2027-01-10T12:00", "yesterday"],
    ["2027-01-05T12:00", "Tuesday"],
    ["2027-01-04T12:00", "4 Jan"],
    ["2026-12-18T12:00", "18 Dec 2026"],
  ])("formats %s as %s", (instant, expected) => {
    expect(formatRelativeDay(instant, NOW)).toBe(expected);
  });
});

describe("formatDateTime", () => {
  it("starts with a capital", () => {
    expect(formatDateTime("2027-01-10T09:05", NOW)).toBe("Yesterday 09:05");
  });
});

describe("getLocalDayKey", () => {
  it("changes at local midnight", () => {
    const keys = ["2026-03-28T23:59", "2026-03-29T00:00", "2026-03-30T00:00"].map(getLocalDayKey);

    expect(keys).toEqual(["2026-03-28", "2026-03-29", "2026-03-30"]);
  });
});
