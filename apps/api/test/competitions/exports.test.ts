import { parse } from "csv-parse/sync";
import { describe, expect, it, onTestFinished } from "vitest";
import { createLogger } from "../../src/logger";
import type { CompetitionClient } from "../support/competition-client";
import { createCompetition, createLeague } from "../support/factories";
import { createScoredMatch, createWin, getDayTime } from "../support/match-inputs";
import { pool, startExtraServer } from "../support/server";
import { waitUntil } from "../support/wait";

async function getCsvRecords(
  client: CompetitionClient,
  fileName: string,
): Promise<Record<string, string>[]> {
  const { text } = await client.createRequest("get", `${client.path}/${fileName}`).expect(200);
  return parse<Record<string, string>>(text, { bom: true, columns: true });
}

describe.each(["leaderboard.csv", "matches.csv"])("%s", (fileName) => {
  it("is a UTF-8 attachment that starts with a byte order mark", async () => {
    const owner = await createCompetition();

    const { headers, text } = await owner.createRequest("get", `${owner.path}/${fileName}`);

    expect(headers).toMatchObject({
      "content-type": "text/csv; charset=utf-8",
      "content-disposition": `attachment; filename=${fileName}`,
    });
    expect(text[0]).toBe("\ufeff");
  });

  it.each([
    ["Zoë 山田", "Zoë 山田"],
    ['Smith, "Jo"; Jr', 'Smith, "Jo"; Jr'],
    ["=1+1", "'=1+1"],
    ["+1", "'+1"],
    ["-1+1", "'-1+1"],
    ["@SUM(A1)", "'@SUM(A1)"],
  ])("writes the name %s as %s", async (name, expected) => {
    const owner = await createCompetition();
    await owner.submitWin((await owner.addPlayer(name)).id, owner.playerId);

    const [record] = await getCsvRecords(owner, fileName);

    expect(record?.Player).toBe(expected);
  });
});

it("exports the leaderboard with rounded ratings", async () => {
  const { owner, a, b } = await createLeague({ system: "glicko2" });
  await owner.submitWin(a, b, getDayTime(1));

  const [record] = await getCsvRecords(owner, "leaderboard.csv");

  expect(record).toEqual({
    Rank: "1",
    Player: "A",
    Rating: "1662",
    RD: "290",
    Provisional: "yes",
    Games: "1",
    Wins: "1",
    Draws: "0",
    Losses: "0",
    "Last played (UTC)": "2024-01-01 12:00:00",
  });
});

it("exports negative changes and scores as numbers, not as escaped formulas", async () => {
  const { owner, a, b } = await createLeague();
  await owner.submitMatch(createScoredMatch([a, b], [3, -2.5]));

  expect(await getCsvRecords(owner, "matches.csv")).toMatchObject([
    { Player: "A", Placement: "1", Score: "3", "Rating after": "1516", Change: "16" },
    { Player: "B", Placement: "2", Score: "-2.5", "Rating after": "1484", Change: "-16" },
  ]);
});

it("exports a voided match with an escaped reason and without changes", async () => {
  const { owner, a, b } = await createLeague();
  await owner.voidMatch((await owner.submitWin(a, b)).id, "=A1");

  const [record] = await getCsvRecords(owner, "matches.csv");

  expect(record).toMatchObject({ Status: "voided", "Void reason": "'=A1", Change: "" });
});

it("exports every match of a long history, oldest first", async () => {
  const { owner, a, b } = await createLeague();
  const matches = await owner.submitBatch(Array.from({ length: 450 }, () => createWin(a, b)));

  const records = await getCsvRecords(owner, "matches.csv");

  expect(records.map((record) => record.Match)).toEqual(matches.flatMap(({ id }) => [id, id]));
});

it("exports again after more downloads were abandoned than may run at once", async () => {
  const { owner, a, b } = await createLeague();
  await owner.submitWin(a, b);
  const serverUrl = await startExtraServer({ logger: createLogger("silent") });
  const lockHolder = await pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query("begin; lock table rating_changes");
  const controller = new AbortController();
  const options = {
    headers: { Authorization: `Bearer ${owner.token}` },
    signal: controller.signal,
  };
  const downloads = Promise.allSettled(
    Array.from({ length: 12 }, async () =>
      (await fetch(`${serverUrl}${owner.path}/matches.csv`, options)).text(),
    ),
  );
  await waitUntil(async () => {
    const { rows } = await pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event = 'relation'",
    );
    return rows.length >= 4;
  });

  controller.abort();
  await downloads;
  await lockHolder.query("rollback");

  expect(await getCsvRecords(owner, "matches.csv")).toHaveLength(2);
});
