import type { MatchInput } from "@/api/generated/types.gen";
import { computePreview, type PreviewSide } from "@/features/result-entry/preview/computePreview";
import { findDuplicate } from "@/features/result-entry/preview/findDuplicate";
import { getPreviewHighlight } from "@/features/result-entry/preview/previewTexts";
import { createActor, createMatch, createSide } from "../support/matchObjects";

const STANDINGS = Object.entries({ Ada: 1500, Ben: 1510, Cy: 1700, Dee: 1505 }).map(
  ([playerId, rating]) => ({
    playerId,
    rating,
    rd: null,
    vol: null,
    played: 1,
  }),
);

function createInput(placements: Record<string, number>): MatchInput {
  return {
    sides: Object.entries(placements).map(([id, placement]) => ({ playerIds: [id], placement })),
  };
}

function previewResult(placements: Record<string, number>, leaderboard = STANDINGS): PreviewSide[] {
  return computePreview({
    config: { system: "elo", params: {} },
    match: createInput(placements),
    ratings: STANDINGS.filter(({ playerId }) => playerId in placements),
    leaderboard,
    getName: (playerId) => playerId,
  });
}

describe("computePreview", () => {
  it("ranks the participants among the whole leaderboard", () => {
    expect(previewResult({ Ada: 1, Ben: 2 }).flatMap(({ members }) => members)).toMatchObject([
      { name: "Ada", rankBefore: 4, rankAfter: 2 },
      { name: "Ben", rankBefore: 2, rankAfter: 4 },
    ]);
  });

  it("leaves the ranks out without a leaderboard", () => {
    expect(previewResult({ Ada: 1, Ben: 2 }, [])[0]?.members).toMatchObject([
      { rankBefore: null, rankAfter: null },
    ]);
  });
});

describe("getPreviewHighlight", () => {
  it.each<[Record<string, number>, number, string]>([
    [{ Ada: 1, Cy: 2 }, 24, "An upset: the ratings gave Ada 24%."],
    [{ Ada: 2, Cy: 1 }, 8, "As expected: the ratings gave Cy 76%."],
    [{ Ada: 1, Ben: 2 }, 16, "An even match: the ratings gave Ada 49%."],
    [{ Cy: 1, Ada: 1 }, 8, "The underdog gains: the ratings gave Ada 24%."],
    [{ Ada: 1, Ben: 2, Cy: 3 }, 20, "Ahead of 2 others."],
    [{ Cy: 1, Ada: 1, Ben: 3 }, 12, "For Ada, who gains the most."],
  ])("sums up %j", (placements, change, caption) => {
    expect(getPreviewHighlight(previewResult(placements))).toEqual({ change, caption });
  });
});

describe("findDuplicate", () => {
  const now = new Date("2024-03-08T12:09:00Z");
  const input = createInput({ Ben: 2, Ada: 1 });

  it("finds the same result with its sides in another order", () => {
    expect(findDuplicate([createMatch()], input, "Ben", now)).toBeDefined();
  });

  it("finds the same result entered by score", () => {
    const sides = [createSide(["Ada"], 1, 11), createSide(["Ben"], 2, 8)];

    expect(
      findDuplicate([createMatch({ sides, scoreOrder: "descending" })], input, "Ben", now),
    ).toBeDefined();
  });

  it.each([
    ["the user's own entry", createMatch({ enteredBy: createActor("Ben") })],
    ["an entry over ten minutes old", createMatch({ createdAt: "2024-03-08T11:58:00Z" })],
    ["a voided match", createMatch({ status: "voided" })],
    [
      "the opposite result",
      createMatch({ sides: [createSide(["Ada"], 2), createSide(["Ben"], 1)] }),
    ],
  ])("ignores %s", (_description, match) => {
    expect(findDuplicate([match], input, "Ben", now)).toBeUndefined();
  });
});
