import { subDays, subHours } from "date-fns";
import { submitMatchBatch } from "@/api/generated/sdk.gen";
import type { Competition, CompetitionInput, MatchInput } from "@/api/generated/types.gen";
import { addPlayer, createCompetition, type TestUser } from "./factories";
import type { Names } from "./names";

const roundCount = 8;

function createWin(winnerId: string, loserId: string, playedAt: Date): MatchInput {
  const sides = [
    { playerIds: [winnerId], placement: 1 },
    { playerIds: [loserId], placement: 2 },
  ];
  return { sides, playedAt: playedAt.toISOString() };
}

/** Creates a competition with five regular players, a newcomer, an idle player and one without a match. */
export async function createSeason(
  owner: TestUser,
  { competition: name, players: [first, second, newcomerName, fourth, fifth, idleName] }: Names,
  overrides: Partial<CompetitionInput> = {},
): Promise<Competition> {
  const competition = await createCompetition(owner, { name, system: "glicko2", ...overrides });
  const addPlayerId = async (playerName: string) =>
    (await addPlayer(owner, competition, playerName)).id;
  const regularIds = [
    await addPlayerId(first),
    await addPlayerId(second),
    competition.playerId,
    await addPlayerId(fourth),
    await addPlayerId(fifth),
  ];
  const newcomerId = await addPlayerId(newcomerName);
  const idleId = await addPlayerId(idleName);
  await addPlayerId("Omar Haddad");

  const now = new Date();
  const pairs = regularIds.flatMap((strongerId, index) =>
    regularIds.slice(index + 1).map((weakerId) => ({ strongerId, weakerId })),
  );
  const matches = Array.from({ length: roundCount }, () => pairs)
    .flat()
    .map(({ strongerId, weakerId }, index, allPairs) => {
      const playedAt = subHours(now, 6 * (allPairs.length - index));
      const isUpset = index % 3 === 0;
      return isUpset
        ? createWin(weakerId, strongerId, playedAt)
        : createWin(strongerId, weakerId, playedAt);
    });
  matches.push(
    createWin(competition.playerId, idleId, subDays(now, 140)),
    createWin(competition.playerId, newcomerId, now),
  );

  await submitMatchBatch({
    client: owner.client,
    path: { competitionId: competition.id },
    body: { matches },
  });
  return competition;
}
