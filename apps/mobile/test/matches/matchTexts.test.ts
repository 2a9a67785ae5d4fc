import { formatRankChange } from "@/features/matches/formatRankChange";
import { formatHeadline, formatStatusNote, formatSummary } from "@/features/matches/matchTexts";
import { createActor, createMatch, createSide } from "../support/matchObjects";

describe("formatHeadline", () => {
  it.each([
    ["Ada wins", [createSide(["Ben"], 2), createSide(["Ada"], 1)]],
    ["Ada wins 11–0", [createSide(["Ben"], 2, 0), createSide(["Ada"], 1, 11)]],
    ["Ada wins −3 to 2", [createSide(["Ada"], 1, -3), createSide(["Ben"], 2, 2)]],
    [
      "Maximiliana wins",
      [createSide(["Maximiliana Featherstonehaugh"], 1), createSide(["Ben"], 2)],
    ],
    ["Draw 5–5", [createSide(["Ada"], 1, 5), createSide(["Ben"], 1, 5)]],
    ["Ada and Ben win", [createSide(["Ada", "Ben"], 1), createSide(["Cy"], 2)]],
    ["A, B and 3 others win", [createSide(["A", "B", "C", "D", "E"], 1), createSide(["F"], 2)]],
    [
      "Ada and Ben share first place",
      [createSide(["Ada"], 1, 9), createSide(["Ben"], 1, 9), createSide(["Cy"], 3, 4)],
    ],
  ])("gives %j", (expected, sides) => {
    expect(formatHeadline(sides)).toBe(expected);
  });
});

describe("formatSummary", () => {
  const now = new Date(2024, 2, 8, 18);
  const playedAt = new Date(2024, 2, 8, 12, 15).toISOString();

  it.each([
    ["Ada beat Ben, today 12:15", [createSide(["Ben"], 2), createSide(["Ada"], 1)]],
    ["Ada drew with Ben, today 12:15", [createSide(["Ada"], 1), createSide(["Ben"], 1)]],
    ["Ada 11–9 Ben, today 12:15", [createSide(["Ada"], 1, 11), createSide(["Ben"], 2, 9)]],
  ])("gives %j", (expected, sides) => {
    expect(formatSummary(createMatch({ playedAt, sides }), now)).toBe(expected);
  });
});

describe("formatStatusNote", () => {
  it("gives the reason for a void", () => {
    const match = createMatch({
      status: "voided",
      voidedBy: createActor("Cy"),
      voidReason: "Entered twice",
    });

    expect(formatStatusNote(match, "Cy")).toBe("Voided by you: Entered twice");
  });

  it("calls a rejection by the reporter a withdrawal", () => {
    const match = createMatch({ status: "rejected", reviewedBy: createActor("Ada") });

    expect(formatStatusNote(match, "Cy")).toBe("Withdrawn by Ada");
  });

  it("does not shorten “Deleted player” to a first name", () => {
    const match = createMatch({ status: "rejected", reviewedBy: createActor("Deleted player") });

    expect(formatStatusNote(match, "Cy")).toBe("Rejected by Deleted player");
  });

  it("has no note for an approved match", () => {
    expect(formatStatusNote(createMatch({ reviewedBy: createActor("Cy") }), "Cy")).toBeNull();
  });
});

describe("formatRankChange", () => {
  it.each([
    [3, 3, "stays 3rd"],
    [3, 2, "up to 2nd"],
    [1, 4, "down to 4th"],
    [null, 1, "enters 1st"],
    [2, null, "no longer ranked"],
    [null, null, undefined],
  ])("describes %p to %p as %p", (before, after, expected) => {
    expect(formatRankChange(before, after)).toBe(expected);
  });
});
