import { describe, expect, it } from "vitest";
import { createRandom } from "../../dev/random";
import { createLeague } from "../support/factories";
import { createRanking, createTeamWin, createWin, getDayTime } from "../support/match-inputs";

describe("player detail", () => {
  it("has no records without a match", async () => {
    const { owner, a } = await createLeague();

    expect(await owner.getPlayer(a)).toMatchObject({
      rank: null,
      peak: null,
      streak: null,
      headToHead: [],
    });
  });

  it("gives the peak and the current streak", async () => {
    const { owner, a, b } = await createLeague();

    await owner.submitBatch([createWin(a, b), createWin(b, a), createWin(b, a)]);

    expect(await owner.getPlayer(a)).toMatchObject({
      peak: 1516,
      streak: { outcome: "loss", length: 2 },
      wins: 1,
      losses: 2,
    });
  });

  it("joins a streak across a voided match", async () => {
    const { owner, a, b } = await createLeague();
    const matches = await owner.submitBatch([createWin(a, b), createWin(b, a), createWin(a, b)]);

    await owner.voidMatch(matches[1]!.id);

    expect(await owner.getPlayer(a)).toMatchObject({
      streak: { outcome: "win", length: 2 },
      headToHead: [{ name: "B", wins: 2, losses: 0 }],
    });
  });

  it("counts head to head by relative placement, most frequent opponent first", async () => {
    const { owner, a, b, c, d } = await createLeague();

    await owner.submitBatch([createRanking([a, b, c, d], [2, 1, 2, 4]), createWin(d, a)]);

    expect((await owner.getPlayer(a)).headToHead).toMatchObject([
      { name: "D", wins: 1, draws: 0, losses: 1 },
      { name: "B", wins: 0, draws: 0, losses: 1 },
      { name: "C", wins: 0, draws: 1, losses: 0 },
    ]);
  });

  it("leaves teammates out of head to head", async () => {
    const { owner, a, b, c } = await createLeague({ mode: "team" });

    await owner.submitMatch(createTeamWin([a, b], [c]));

    expect((await owner.getPlayer(a)).headToHead).toMatchObject([{ name: "C", wins: 1 }]);
  });

  it("leaves the matches of a copy out of head to head", async () => {
    const { owner, a, b } = await createLeague();
    await owner.submitWin(a, b);

    await owner.duplicateCompetition({ includeMatches: true });

    expect((await owner.getPlayer(a)).headToHead).toMatchObject([{ playerId: b, wins: 1 }]);
  });
});

describe("rating history", () => {
  it("is empty without a match", async () => {
    const { owner, a } = await createLeague();

    expect(await owner.getRatingHistory(a)).toEqual({ ranges: ["all"], points: [] });
  });

  it("starts at the rating before the first match", async () => {
    const { owner, a, b } = await createLeague();

    await owner.submitWin(a, b, getDayTime(1));

    expect((await owner.getRatingHistory(a)).points).toEqual([
      { playedAt: getDayTime(1), rating: 1500, rd: null },
      { playedAt: getDayTime(1), rating: 1516, rd: null },
    ]);
  });

  it("covers a range that ends at the player's last match", async () => {
    const { owner, a, b } = await createLeague();
    await owner.submitBatch([1, 80, 100].map((day) => createWin(a, b, getDayTime(day))));

    expect(await owner.getRatingHistory(a, "month")).toMatchObject({
      ranges: ["month", "all"],
      points: [{ rating: 1516 }, { playedAt: getDayTime(80) }, { playedAt: getDayTime(100) }],
    });
  });

  it("reduces a long history, and keeps its extremes and its last rating", async () => {
    const random = createRandom(3);
    const { owner, a, b } = await createLeague();
    const matches = await owner.submitBatch(
      Array.from({ length: 1000 }, () => createRanking([a, b], random.pickItems([1, 2], 2))),
    );
    const allRatings = matches.map(({ sides }) => sides[0]!.members[0]!.ratingChange!.after);

    const ratings = (await owner.getRatingHistory(a)).points.map(({ rating }) => rating);

    expect(ratings.length).toBeLessThan(250);
    expect(ratings).toContain(Math.max(...allRatings));
    expect(ratings).toContain(Math.min(...allRatings));
    expect(ratings.at(-1)).toBe(allRatings.at(-1));
  });
});
