import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { rebuildRatings, verifyRatings } from "../../src/ratings/verification";
import { expectError, getDerivedState } from "../support/assertions";
import type { CompetitionClient } from "../support/competition-client";
import { createAccount, createLeague } from "../support/factories";
import { createWin } from "../support/match-inputs";
import { runCommand } from "../support/processes";
import { context, pool } from "../support/server";

const CORRUPTIONS = {
  "a player's rating":
    "update players set rating = rating + 1e-9 where competition_id = $1 and name = 'A'",
  "an unrated player's rating":
    "update players set rating = 1600 where competition_id = $1 and name = 'D'",
  "a player's win count": "update players set wins = 9 where competition_id = $1 and name = 'A'",
  "a rating change":
    "update rating_changes set after = after + 1e-9 where competition_id = $1 and seq = 1",
  "a missing rating change": "delete from rating_changes where competition_id = $1 and seq = 1",
  "a misplaced rating change":
    "update rating_changes set seq = 9 where competition_id = $1 and seq = 1",
  "the match count": "update competitions set match_count = 9 where id = $1",
};

async function createHistory(): Promise<CompetitionClient> {
  const { owner, a, b, c } = await createLeague({ system: "glicko2" });
  const matches = await owner.submitBatch([createWin(a, b), createWin(b, c), createWin(c, a)]);
  await owner.voidMatch(matches[1]!.id);
  return owner;
}

describe.each(Object.entries(CORRUPTIONS))("corruption of %s", (_name, statement) => {
  it("is detected by verification", async () => {
    const { competitionId } = await createHistory();
    await pool.query(statement, [competitionId]);

    const { differenceCount } = await verifyRatings(context.database, competitionId);

    expect(differenceCount).toBeGreaterThan(0);
  });

  it("is repaired by a rebuild", async () => {
    const owner = await createHistory();
    const state = await getDerivedState(owner);
    await pool.query(statement, [owner.competitionId]);

    await rebuildRatings(context.database, owner.competitionId);

    expect(await getDerivedState(owner)).toEqual(state);
  });
});

describe("the command line", () => {
  it("exits with 1 from verify-ratings when ratings differ", async () => {
    const { competitionId } = await createHistory();
    await pool.query(CORRUPTIONS["a player's rating"], [competitionId]);

    const { exitCode, output } = await runCommand("verify-ratings", competitionId);

    expect(exitCode).toBe(1);
    expect(output).toContain("Replayed 2 matches and found 1 difference");
  });

  it("exits with 0 from verify-ratings after rebuild-ratings", async () => {
    const { competitionId } = await createHistory();
    await pool.query(CORRUPTIONS["a player's rating"], [competitionId]);

    await runCommand("rebuild-ratings", competitionId);

    expect(await runCommand("verify-ratings", competitionId)).toMatchObject({ exitCode: 0 });
  });

  it("names an unknown competition", async () => {
    const competitionId = randomUUID();

    const { exitCode, output } = await runCommand("verify-ratings", competitionId);

    expect(exitCode).toBe(1);
    expect(output).toContain(competitionId);
  });

  it("gives an account its own limit with set-rate-limit", async () => {
    const { client, email } = await createAccount();

    await runCommand("set-rate-limit", email.toUpperCase(), "1");

    await client.getMe();
    await expectError(client.getMe(), 429, "rate_limited");
  });

  it("succeeds in migrating a database that is up to date", async () => {
    expect(await runCommand("migrate")).toMatchObject({ exitCode: 0 });
  });
});
