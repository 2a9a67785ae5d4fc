import { createRatingSystem, rateMatch, SYSTEMS, type SystemName } from "@laurel/core";
import { describe, expect, it } from "vitest";
import { createRandom } from "../../dev/random";
import { expectError } from "../support/assertions";
import type { CompetitionClient } from "../support/competition-client";
import { dumpDomainTables } from "../support/database-contents";
import { addPlayers, createCompetition, createLeague } from "../support/factories";
import { createRandomMatch, getDayTime } from "../support/match-inputs";
import type { Match, MatchInput } from "../support/types";

type RandomHistory = { owner: CompetitionClient; matches: Match[]; nextInput: MatchInput };

async function createRandomHistory(system: SystemName): Promise<RandomHistory> {
  const random = createRandom(42);
  const owner = await createCompetition({ system, mode: "team" });
  const playerIds = await addPlayers(owner, 7);
  const matches = await owner.submitBatch(
    Array.from({ length: 40 }, () => createRandomMatch(random, playerIds)),
  );
  return { owner, matches, nextInput: createRandomMatch(random, playerIds) };
}

/** Computes the new states as the app does, from the ratings at an instant. */
async function previewMatch(
  client: CompetitionClient,
  input: MatchInput,
  query: Record<string, string>,
): Promise<object[]> {
  const { items } = await client.getRatings(
    input.sides.flatMap(({ playerIds }) => playerIds),
    query,
  );
  const sides = input.sides.map(({ placement, playerIds }) => ({
    placement: placement!,
    members: playerIds.map((id) => items.find(({ playerId }) => playerId === id)!),
  }));
  return rateMatch(createRatingSystem(await client.getCompetition()), sides).flat();
}

function getStoredStates({ sides }: Match): object[] {
  return sides
    .flatMap(({ members }) => members)
    .map(({ ratingChange }) => ({
      rating: ratingChange?.after,
      rd: ratingChange?.rdAfter,
      vol: ratingChange?.volAfter,
    }));
}

describe.each(SYSTEMS)("under %s", (system) => {
  it("previews a back-dated match exactly as it is then stored", async () => {
    const { owner, nextInput } = await createRandomHistory(system);
    const playedAt = getDayTime(6);
    const preview = await previewMatch(owner, nextInput, { asOfTime: playedAt });

    const match = await owner.submitMatch({ ...nextInput, playedAt });

    expect(getStoredStates(match)).toEqual(preview);
  });

  it.each([2, 6, 10])(
    "previews a correction from day 6 to day %d exactly as it is then stored",
    async (day) => {
      const { owner, matches, nextInput } = await createRandomHistory(system);
      const original = matches.find(({ playedAt }) => playedAt === getDayTime(6))!;
      const playedAt = getDayTime(day);
      const preview = await previewMatch(owner, nextInput, {
        asOfTime: playedAt,
        correctedMatchId: original.id,
      });

      const match = await owner.correctMatch(original.id, { ...nextInput, playedAt });

      expect(getStoredStates(match)).toEqual(preview);
    },
  );

  it("previews a void exactly as it is then stored", async () => {
    const { owner, matches } = await createRandomHistory(system);
    const { items } = await owner.getVoidPreview(matches[0]!.id);

    await owner.voidMatch(matches[0]!.id);

    const stored = (await owner.getLeaderboard()).map(({ playerId, rating, rank }) => ({
      playerId,
      rating,
      rank,
    }));
    const previewed = items.map((item) => ({
      playerId: item.playerId,
      rating: item.ratingAfter,
      rank: item.rankAfter,
    }));
    expect(previewed.length).toBeGreaterThanOrEqual(2);
    expect(stored).toEqual(expect.arrayContaining(previewed));
  });
});

describe("ratings at an instant", () => {
  it.each([
    { asOfTime: "2024-01-01T11:59:59.999Z", rating: 1500, laterMatchCount: 1 },
    { asOfTime: "2024-01-01T12:00:00.000Z", rating: 1516, laterMatchCount: 0 },
  ])(
    "give $rating at $asOfTime for a win at noon",
    async ({ asOfTime, rating, laterMatchCount }) => {
      const { owner, a, b } = await createLeague();
      await owner.submitWin(a, b, "2024-01-01T12:00:00Z");

      expect(await owner.getRatings([a], { asOfTime })).toMatchObject({
        items: [{ playerId: a, rating }],
        laterMatchCount,
      });
    },
  );

  it("default to the server's time", async () => {
    const { owner, a, b } = await createLeague();
    await owner.submitWin(a, b);

    expect((await owner.getRatings([b, a])).items).toMatchObject([
      { rating: 1484 },
      { rating: 1516 },
    ]);
  });

  it("accept the 500 ids of the largest match", async () => {
    const { owner, a } = await createLeague();

    const { items } = await owner.getRatings(Array.from({ length: 500 }, () => a));

    expect(items).toHaveLength(500);
  });
});

describe("the void preview", () => {
  it("lists the participants first, then others who are affected", async () => {
    const { owner, a, b, c } = await createLeague();
    const match = await owner.submitWin(a, b);
    await owner.submitWin(c, a);

    expect(await owner.getVoidPreview(match.id)).toMatchObject({
      laterMatchCount: 1,
      items: [
        { name: "B", participant: true, rating: 1484, ratingAfter: 1500, rank: 3, rankAfter: null },
        { name: "A", participant: true, ratingAfter: 1484, rank: 2, rankAfter: 2 },
        { name: "C", participant: false, ratingAfter: 1516, rank: 1, rankAfter: 1 },
      ],
    });
  });

  it("writes nothing", async () => {
    const { owner, matches } = await createRandomHistory("elo");
    const tables = await dumpDomainTables();

    await owner.getVoidPreview(matches[0]!.id);

    expect(await dumpDomainTables()).toEqual(tables);
  });

  it("is refused for a voided match", async () => {
    const { owner, a, b } = await createLeague();
    const match = await owner.voidMatch((await owner.submitWin(a, b)).id);

    await expectError(owner.getVoidPreview(match.id), 422, "invalid_match_status");
  });
});
