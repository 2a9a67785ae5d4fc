import { formatList, getFirstName, getInitials, joinDetails } from "@/format/text";

describe("joinDetails", () => {
  it("omits absent parts", () => {
    expect(joinDetails("Elo", false, null, "played today")).toBe("Elo · played today");
  });
});

describe("formatList", () => {
  it.each([
    [["Ada"], "Ada"],
    [["Ada", "Ken"], "Ada and Ken"],
    [["Ada", "Ken", "Maya"], "Ada, Ken and Maya"],
  ])("formats %j as %s", (items, expected) => {
    expect(formatList(items)).toBe(expected);
  });
});

describe("getFirstName", () => {
  it("returns the first word", () => {
    expect(getFirstName(" Maya Chen")).toBe("Maya");
  });
});

describe("getInitials", () => {
  it.each([
    ["Maya Chen", "MC"],
    ["ana maría de la cruz", "AC"],
    ["Fela", "F"],
    ["𠮷田 太郎", "𠮷太"],
  ])("abbreviates %s as %s", (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
