import { expect } from "vitest";
import type { CompetitionClient } from "./competition-client";
import { createCompetition } from "./factories";

export async function expectError(
  request: Promise<unknown>,
  status: number,
  code: string,
): Promise<void> {
  await expect(request).rejects.toMatchObject({ status, body: { code } });
}

/** Expects a 422 with an error for the field at `path`. */
export async function expectFieldError(
  request: Promise<unknown>,
  path: string,
  code = "invalid_input",
): Promise<void> {
  const message: unknown = expect.stringMatching(/\w/);
  await expect(request).rejects.toMatchObject({
    status: 422,
    body: { code, fieldErrors: { [path]: message } },
  });
}

/** Everything that a replay derives, with names in place of ids so that competitions compare. */
export async function getDerivedState(client: CompetitionClient): Promise<object> {
  const leaderboard = await client.getLeaderboard();
  const matches = await client.listMatches({ status: "confirmed", limit: "200" });
  const { matchCount } = await client.getCompetition();
  return {
    matchCount,
    leaderboard: leaderboard
      .filter(({ played }) => played > 0)
      .map(({ playerId, ...entry }) => entry),
    unratedRatings: new Set(
      leaderboard.filter(({ played }) => played === 0).map(({ rating }) => rating),
    ),
    matches: matches.map(({ playedAt, sides }) => ({
      playedAt,
      members: sides.flatMap((side) => side.members).map(({ playerId, ...member }) => member),
    })),
  };
}

/** Enters the confirmed matches into a new competition, oldest first, and compares exactly. */
export async function expectFreshReplay(client: CompetitionClient): Promise<void> {
  const { system, params, mode } = await client.getCompetition();
  const fresh = await createCompetition({ system, params, mode });
  const freshIds = new Map<string, string>();
  for (const { id, name, role } of await client.listPlayers()) {
    freshIds.set(id, role === "owner" ? fresh.playerId : (await fresh.addPlayer(name)).id);
  }

  const matches = await client.listMatches({ status: "confirmed", limit: "200" });
  const inputs = matches
    .sort((a, b) => a.playedAt.localeCompare(b.playedAt) || a.seq - b.seq)
    .map(({ playedAt, sides }) => ({
      playedAt,
      sides: sides.map(({ placement, members }) => ({
        placement,
        playerIds: members.map(({ playerId }) => freshIds.get(playerId)!),
      })),
    }));
  await fresh.submitBatch(inputs);

  expect(await getDerivedState(client)).toEqual(await getDerivedState(fresh));
}
