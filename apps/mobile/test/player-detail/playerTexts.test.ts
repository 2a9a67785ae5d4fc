import { describeStreak, formatStanding, formatStreak } from "@/features/player-detail/playerTexts";

it.each([
  [{ active: true, rank: 3, rankedCount: 2000 }, "3rd of 2,000"],
  [{ active: true, rank: null, rankedCount: 9 }, "Not ranked yet"],
  [{ active: false, rank: null, rankedCount: 9 }, "Deactivated"],
])("formats the standing %j as %s", (player, expectedText) => {
  expect(formatStanding(player)).toBe(expectedText);
});

it("abbreviates a streak", () => {
  expect(formatStreak({ outcome: "draw", length: 2 })).toBe("D2");
});

it("spells a streak out for a screen reader", () => {
  expect(describeStreak({ outcome: "loss", length: 3 })).toBe("Streak of 3 losses");
});
