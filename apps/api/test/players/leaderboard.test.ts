import { expect, it } from "vitest";
import { createRandom } from "../../dev/random";
import type { CompetitionClient } from "../support/competition-client";
import { addPlayers, createCompetition, createLeague } from "../support/factories";
import { createRandomMatch, createWin, getDayTime } from "../support/match-inputs";

async function getRanks(client: CompetitionClient): Promise<[name: string, rank: number | null][]> {
  return (await client.getLeaderboard()).map(({ name, rank }) => [name, rank]);
}

it("shares ranks, and lists a player without a match last", async () => {
  const { owner, a, b, c, d } = await createLeague();

  await owner.submitBatch([createWin(a, b), createWin(c, d)]);

  expect(await getRanks(owner)).toEqual([
    ["A", 1],
    ["C", 1],
    ["B", 3],
    ["D", 3],
    ["Owner", null],
  ]);
});

it("hides a deactivated player and ranks the rest", async () => {
  const { owner, a, b, c, d } = await createLeague();
  await owner.submitBatch([createWin(a, b), createWin(c, d)]);

  await owner.updatePlayer(a, { active: false });

  expect(await getRanks(owner)).toEqual([
    ["C", 1],
    ["B", 2],
    ["D", 2],
    ["Owner", null],
  ]);
});

it("shows a reactivated player with their rating", async () => {
  const { owner, a, b } = await createLeague();
  await owner.submitWin(a, b);
  await owner.updatePlayer(a, { active: false });

  await owner.updatePlayer(a, { active: true });

  expect((await owner.getLeaderboard())[0]).toMatchObject({
    playerId: a,
    rank: 1,
    rating: 1516,
    lastChange: 16,
  });
});

it.each([
  ["elo", false],
  ["glicko2", true],
] as const)("under %s gives provisional %s after one match", async (system, provisional) => {
  const { owner, a, b } = await createLeague({ system });

  await owner.submitWin(a, b);

  expect((await owner.getLeaderboard()).slice(0, 2)).toMatchObject([
    { provisional },
    { provisional },
  ]);
});

it.each([
  { day: 91, idle: false },
  { day: 92, idle: true },
])(
  "gives idle $idle to a player of day 1 when the latest match is on day $day",
  async ({ day, idle }) => {
    const { owner, a, b, c, d } = await createLeague();

    await owner.submitBatch([createWin(a, b, getDayTime(1)), createWin(c, d, getDayTime(day))]);

    expect((await owner.getLeaderboard())[0]).toMatchObject({
      name: "A",
      rank: 1,
      idle,
      lastPlayedAt: getDayTime(1),
    });
  },
);

// A small k makes many ratings round to the same integer.
it("agrees with the rank in each player's detail", async () => {
  const random = createRandom(5);
  const owner = await createCompetition({ mode: "team", params: { k: 1 } });
  const playerIds = await addPlayers(owner, 12);
  await owner.submitBatch(Array.from({ length: 30 }, () => createRandomMatch(random, playerIds)));
  await owner.updatePlayer((await owner.getLeaderboard())[0]!.playerId, { active: false });
  const leaderboard = await owner.getLeaderboard();

  const details = await Promise.all(leaderboard.map(({ playerId }) => owner.getPlayer(playerId)));

  expect(details.map(({ rank }) => rank)).toEqual(leaderboard.map(({ rank }) => rank));
});

it("agrees with the rank in the competition's summary when ratings end in a half", async () => {
  const { owner, a } = await createLeague({ params: { k: 1 } });

  await owner.submitWin(a, owner.playerId);

  expect((await getRanks(owner)).slice(0, 2)).toEqual([
    ["A", 1],
    ["Owner", 2],
  ]);
  expect((await owner.getCompetition()).standing).toMatchObject({ rating: 1499.5, rank: 2 });
});
