import type { LeaderboardEntry } from "@/api/generated/types.gen";
import { arrangeLeaderboard } from "@/features/leaderboard/arrangeLeaderboard";

function createEntry(name: string, fields: Partial<LeaderboardEntry>): LeaderboardEntry {
  return {
    playerId: name,
    name,
    rank: 1,
    rating: 1500,
    rd: 60,
    vol: 0.06,
    provisional: false,
    played: 1,
    wins: 1,
    draws: 0,
    losses: 0,
    lastChange: 10,
    lastPlayedAt: "2027-01-08T17:30:00.000Z",
    idle: false,
    ...fields,
  };
}

describe("arrangeLeaderboard", () => {
  it("takes a sole first place out of the rows", () => {
    const entries = [createEntry("Ada", { rank: 1 }), createEntry("Ken", { rank: 2 })];

    expect(arrangeLeaderboard(entries, false)).toMatchObject({
      leader: { name: "Ada" },
      rows: [{ name: "Ken" }],
    });
  });

  it("has no leader when first place is shared", () => {
    const entries = [createEntry("Ada", { rank: 1 }), createEntry("Ken", { rank: 1 })];

    expect(arrangeLeaderboard(entries, false)).toMatchObject({
      leader: null,
      rows: [{ name: "Ada" }, { name: "Ken" }],
    });
  });

  it("has no leader before the first match", () => {
    const entries = [createEntry("Ada", { rank: null, played: 0 })];

    expect(arrangeLeaderboard(entries, false).leader).toBeNull();
  });

  it("re-ranks the rest when provisional players are hidden", () => {
    const entries = [
      createEntry("Ada", { rank: 1, rating: 1700, provisional: true }),
      createEntry("Ken", { rank: 2, rating: 1600 }),
      createEntry("Maya", { rank: 3, rating: 1400 }),
    ];

    expect(arrangeLeaderboard(entries, true)).toMatchObject({
      leader: { name: "Ken", rank: 1 },
      rows: [{ name: "Maya", rank: 2 }],
    });
  });
});
