import type { Player } from "@/api/generated/types.gen";
import { getResultLabel, getStrengthLine } from "@/features/result-entry/form/sideTexts";
import { getRecentPlayers, sortByRecency } from "@/features/result-entry/recentPlayers";

function createPlayer(name: string, overrides: Partial<Player> = {}): Player {
  const record = { played: 0, wins: 0, draws: 0, losses: 0, lastPlayedAt: null };
  const account = { userId: null, username: null, role: "member" as const };
  return {
    id: name,
    name,
    active: true,
    rating: 1500,
    rd: null,
    vol: null,
    ...account,
    ...record,
    ...overrides,
  };
}

it("sorts the user first, then by last match, then by name", () => {
  const players = [
    createPlayer("Dee"),
    createPlayer("cy"),
    createPlayer("Ben", { lastPlayedAt: "2024-03-01T12:00:00.000Z" }),
    createPlayer("Eve", { lastPlayedAt: "2024-03-02T12:00:00.000Z" }),
    createPlayer("Maya"),
  ];

  expect(sortByRecency(players, "Maya").map(({ name }) => name)).toEqual([
    "Maya",
    "Eve",
    "Ben",
    "cy",
    "Dee",
  ]);
});

it("shortens a name only when its first name is unique", () => {
  const players = ["Ada Okafor", "Ben Roth", "Ben Li"].map((name) => createPlayer(name));

  expect(getRecentPlayers(players).map(({ shortName }) => shortName)).toEqual([
    "Ada",
    "Ben Roth",
    "Ben Li",
  ]);
});

it("gives a team's mean rating and its chance against one other side", () => {
  const team = [createPlayer("Ada", { rating: 1800 }), createPlayer("Ben", { rating: 1600 })];

  expect(getStrengthLine([team, [createPlayer("Cy")]], 0)).toBe("1700 · 76% to win");
});

it("gives no chance among three sides", () => {
  expect(
    getStrengthLine(
      ["A", "B", "C"].map((name) => [createPlayer(name)]),
      0,
    ),
  ).toBe("1500");
});

it.each([
  { placements: [1, 2], expected: ["Winner", null] },
  { placements: [1, 1], expected: ["Draw", "Draw"] },
  { placements: [1, 2, 2, 4], expected: ["Winner", "Tied 2nd", "Tied 2nd", "4th"] },
])("labels the placements $placements as $expected", ({ placements, expected }) => {
  expect(placements.map((_, index) => getResultLabel(placements, index))).toEqual(expected);
});
