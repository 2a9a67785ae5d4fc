import { voidMatch } from "@/api/generated/sdk.gen";
import type { Competition, CompetitionInput, Match } from "@/api/generated/types.gen";
import {
  addMember,
  addPlayer,
  createCompetition,
  createUser,
  submitMatch,
  type TestUser,
} from "./factories";
import type { Names } from "./names";

export type Club = {
  owner: TestUser;
  member: TestUser;
  competition: Competition;
  /** The owner's player, then those of `Names.players`. The first of those is the member's. */
  playerIds: string[];
  url: string;
};

export async function createClub(
  names: Names,
  overrides: Partial<CompetitionInput> = {},
): Promise<Club> {
  const owner = await createUser({ displayName: names.user });
  const competition = await createCompetition(owner, {
    name: names.competition,
    reportingPolicy: "approval",
    ...overrides,
  });
  const [memberName, ...unlinkedNames] = names.players;
  const member = await addMember(owner, competition, memberName);
  const playerIds = [competition.playerId, member.playerId];
  for (const name of unlinkedNames) playerIds.push((await addPlayer(owner, competition, name)).id);
  return { owner, member, competition, playerIds, url: `/competitions/${competition.id}` };
}

/** Each side is a list of indexes into `club.playerIds`, followed by its score. */
export function submitScores(
  club: Club,
  sides: [playerIndexes: number[], score: number][],
  { hoursAgo = 0, reporter = club.owner } = {},
): Promise<Match> {
  return submitMatch(reporter, club.competition, {
    playedAt: new Date(Date.now() - hoursAgo * 3_600_000).toISOString(),
    sides: sides.map(([playerIndexes, score]) => ({
      playerIds: club.playerIds.filter((_, index) => playerIndexes.includes(index)),
      score,
    })),
  });
}

export function submitSingles(
  club: Club,
  winnerIndex: number,
  loserIndex: number,
  options?: Parameters<typeof submitScores>[2],
): Promise<Match> {
  return submitScores(
    club,
    [
      [[winnerIndex], 11],
      [[loserIndex], 7],
    ],
    options,
  );
}

export async function voidAsOwner({ owner, competition }: Club, match: Match): Promise<void> {
  await voidMatch({
    client: owner.client,
    path: { competitionId: competition.id, matchId: match.id },
    body: { reason: "Scores were swapped" },
  });
}
