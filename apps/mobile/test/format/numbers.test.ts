import {
  describeChange,
  describeRecord,
  formatChange,
  formatCount,
  formatOrdinal,
  formatRating,
  formatRecord,
  parseDecimal,
} from "@/format/numbers";

describe("formatRating", () => {
  it.each([
    [1530.53, "1531"],
    [-12.2, "−12"],
    [-0.2, "0"],
  ])("formats %d as %s", (rating, expected) => {
    expect(formatRating(rating)).toBe(expected);
  });
});

describe("formatChange", () => {
  it.each([
    [16, "+16"],
    [-16, "−16"],
    [0, "±0"],
  ])("formats %d as %s", (change, expected) => {
    expect(formatChange(change)).toBe(expected);
  });
});

describe("describeChange", () => {
  it.each([
    [16, "up 16"],
    [-16, "down 16"],
    [0, "unchanged"],
  ])("describes %d as %s", (change, expected) => {
    expect(describeChange(change)).toBe(expected);
  });
});

describe("formatOrdinal", () => {
  it.each([
    [1, "1st"],
    [2, "2nd"],
    [3, "3rd"],
    [4, "4th"],
    [11, "11th"],
    [13, "13th"],
    [21, "21st"],
    [112, "112th"],
  ])("formats %d as %s", (rank, expected) => {
    expect(formatOrdinal(rank)).toBe(expected);
  });
});

describe("formatCount", () => {
  it.each([
    [0, "0 matches"],
    [1, "1 match"],
    [10652, "10,652 matches"],
  ])("formats %d as %s", (count, expected) => {
    expect(formatCount(count, "match", "matches")).toBe(expected);
  });
});

describe("parseDecimal", () => {
  it.each([
    ["0.06", 0.06],
    ["0,06", 0.06],
    [" −3 ", -3],
    [",5", 0.5],
    ["20.", 20],
  ])("parses %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(["", "-", "1,500.5", "1e3", "0x10", "12a"])("rejects %j", (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe("a win record", () => {
  const record = { wins: 1, draws: 0, losses: 2 };

  it("is formatted with en dashes", () => {
    expect(formatRecord(record)).toBe("1–0–2");
  });

  it("is spelled out for screen readers", () => {
    expect(describeRecord(record)).toBe("1 win, 0 draws, 2 losses");
  });
});
