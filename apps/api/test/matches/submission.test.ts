import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "../../src/durations";
import { expectFieldError } from "../support/assertions";
import { addPlayers, createCompetition, createLeague } from "../support/factories";
import {
  createRanking,
  createScoredMatch,
  createTeamWin,
  createWin,
} from "../support/match-inputs";
import { context } from "../support/server";

describe("a valid match", () => {
  it("is confirmed with each player's rating change", async () => {
    const { owner, a, b } = await createLeague();

    const match = await owner.submitWin(a, b);

    expect(match).toMatchObject({
      status: "confirmed",
      seq: 1,
      scoreOrder: null,
      voidReason: null,
      enteredBy: { playerId: owner.playerId, name: "Owner" },
      sides: [
        {
          placement: 1,
          score: null,
          members: [
            { playerId: a, name: "A", ratingChange: { before: 1500, after: 1516, rdAfter: null } },
          ],
        },
        {
          placement: 2,
          score: null,
          members: [
            { playerId: b, name: "B", ratingChange: { before: 1500, after: 1484, rdAfter: null } },
          ],
        },
      ],
    });
  });

  it("is played at the server's time by default", async () => {
    const { owner, a, b } = await createLeague();

    const match = await owner.submitWin(a, b);

    expect(match.playedAt).toBe(context.getCurrentTime().toISOString());
  });

  it.each([
    ["2024-03-31T01:30:00+01:00", "2024-03-31T00:30:00.000Z"],
    ["2024-03-31T03:30:00+02:00", "2024-03-31T01:30:00.000Z"],
    ["1872-11-30T14:00:00.123456Z", "1872-11-30T14:00:00.123Z"],
  ])("played at %s is stored as %s", async (playedAt, expected) => {
    const { owner, a, b } = await createLeague();

    const { id } = await owner.submitWin(a, b, playedAt);

    expect((await owner.getMatch(id)).playedAt).toBe(expected);
  });

  it("counts a shared first placement as a draw and the rest as losses", async () => {
    const { owner, a, b, c } = await createLeague();

    await owner.submitMatch(createRanking([a, b, c], [1, 1, 2]));

    expect((await owner.getLeaderboard()).slice(0, 3)).toMatchObject([
      { name: "A", played: 1, wins: 0, draws: 1, losses: 0 },
      { name: "B", played: 1, wins: 0, draws: 1, losses: 0 },
      { name: "C", played: 1, wins: 0, draws: 0, losses: 1 },
    ]);
  });

  it("stores placements in standard competition ranking", async () => {
    const { owner, a, b, c } = await createLeague();

    const { sides } = await owner.submitMatch(createRanking([a, b, c], [2, 1, 1]));

    expect(sides).toMatchObject([{ placement: 3 }, { placement: 1 }, { placement: 1 }]);
  });

  it.each([
    { scoreOrder: undefined, storedOrder: "descending", placements: [2, 1] },
    { scoreOrder: "ascending", storedOrder: "ascending", placements: [1, 2] },
  ] as const)(
    "derives placements from scores in $storedOrder order",
    async ({ scoreOrder, storedOrder, placements }) => {
      const { owner, a, b } = await createLeague();

      const { id } = await owner.submitMatch({
        ...createScoredMatch([a, b], [-2.5, 0]),
        scoreOrder,
      });

      expect(await owner.getMatch(id)).toMatchObject({
        scoreOrder: storedOrder,
        sides: [
          { score: -2.5, placement: placements[0] },
          { score: 0, placement: placements[1] },
        ],
      });
    },
  );

  it("moves every member of two equal teams by 16", async () => {
    const { owner, a, b, c, d } = await createLeague({ mode: "team" });

    await owner.submitMatch(createTeamWin([a, b], [c, d]));

    expect(await Promise.all([a, b, c, d].map((id) => owner.getRating(id)))).toEqual([
      1516, 1516, 1484, 1484,
    ]);
  });

  it.each([
    ["glicko1", 1662.212, 290.2305],
    ["glicko2", 1662.3109, 290.319],
  ] as const)("is rated under %s", async (system, rating, rd) => {
    const { owner, a, b } = await createLeague({ system });

    await owner.submitWin(a, b);

    const winner = await owner.getPlayer(a);
    expect(winner.rating).toBeCloseTo(rating, 3);
    expect(winner.rd).toBeCloseTo(rd, 3);
  });

  it("is rated with the competition's parameters", async () => {
    const { owner, a, b } = await createLeague({ params: { initial: 1000, k: 10 } });

    await owner.submitWin(a, b);

    expect(await owner.getRating(a)).toBe(1005);
  });

  it("may have 500 sides", async () => {
    const owner = await createCompetition({ system: "glicko2" });
    const playerIds = await addPlayers(owner, 500);

    await owner.submitMatch(
      createRanking(
        playerIds,
        playerIds.map((_id, index) => index + 1),
      ),
    );

    expect(await owner.getPlayer(playerIds[0]!)).toMatchObject({
      rank: 1,
      rankedCount: 500,
      wins: 1,
    });
  });

  it("may name players by upper-case ids", async () => {
    const { owner, a, b } = await createLeague();

    await owner.submitWin(a.toUpperCase(), b);

    expect(await owner.getRating(a)).toBe(1516);
  });
});

describe("an invalid match", () => {
  it("is refused with the message for a player on both sides", async () => {
    const { owner, a } = await createLeague();

    await expect(owner.submitWin(a, a)).rejects.toMatchObject({
      status: 422,
      body: { fieldErrors: { "sides.1.playerIds": "A player can only be on one side" } },
    });
  });

  it("stores nothing", async () => {
    const { owner, a, b } = await createLeague();

    await expectFieldError(owner.submitMatch(createRanking([a, b], [1, 3])), "sides.1.placement");

    expect(await owner.listMatches()).toEqual([]);
  });

  it("is refused for a misspelled key", async () => {
    const { owner, a, b } = await createLeague();
    const input = { ...createWin(a, b), played_at: "2020-01-01T12:00:00Z" };

    await expect(owner.submitMatch(input)).rejects.toMatchObject({
      status: 422,
      body: { message: 'Unrecognized key: "played_at"' },
    });
  });

  it("is refused for an unknown player", async () => {
    const { owner, a } = await createLeague();

    await expectFieldError(owner.submitWin(a, randomUUID()), "sides.1.playerIds");
  });

  it("is refused for a deactivated player", async () => {
    const { owner, a, b } = await createLeague();
    await owner.updatePlayer(a, { active: false });

    await expectFieldError(owner.submitWin(a, b), "sides.0.playerIds");
  });

  it("is refused for a team in individual mode", async () => {
    const { owner, a, b, c } = await createLeague();

    await expectFieldError(owner.submitMatch(createTeamWin([a, b], [c])), "sides.0.playerIds");
  });

  it("is refused more than 5 minutes in the future", async () => {
    const { owner, a, b } = await createLeague();
    const playedAt = new Date(context.getCurrentTime().getTime() + 5 * MINUTE_MS + 1);

    await expectFieldError(owner.submitWin(a, b, playedAt.toISOString()), "playedAt");
  });

  it.each(["2023-02-29T12:00:00Z", "2024-01-01T12:00:00", "2024-01-01", "0001-01-01T00:00:00Z"])(
    "is refused for played time %s",
    async (playedAt) => {
      const { owner, a, b } = await createLeague();

      await expectFieldError(owner.submitMatch(createWin(a, b, playedAt)), "playedAt");
    },
  );
});
