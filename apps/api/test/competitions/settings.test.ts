import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { expectError, expectFieldError } from "../support/assertions";
import { addMember, createAccount, createCompetition, createLeague } from "../support/factories";
import { createScoredMatch, createTeamWin, getDayTime } from "../support/match-inputs";

describe("creation", () => {
  it("makes the caller the owner and first player", async () => {
    const account = await createAccount("Maya");

    const owner = await createCompetition({}, account);

    expect(await owner.listPlayers()).toMatchObject([
      { name: "Maya", userId: account.id, role: "owner", active: true },
    ]);
  });

  it("fills in the parameters that are omitted", async () => {
    const owner = await createCompetition({ system: "glicko1", params: { c: 20 } });

    expect((await owner.getCompetition()).params).toEqual({
      initial: 1500,
      initialRd: 350,
      c: 20,
      minRd: 30,
    });
  });

  it("counts a retry once", async () => {
    const account = await createAccount();
    const id = randomUUID();

    await Promise.all([createCompetition({ id }, account), createCompetition({ id }, account)]);

    expect(await account.client.listCompetitions()).toMatchObject([{ id }]);
  });

  it("refuses the id of someone else's competition", async () => {
    const { competitionId } = await createCompetition();

    await expectFieldError(createCompetition({ id: competitionId }), "id");
  });

  it("accepts a name of 60 and a description of 500 characters", async () => {
    const settings = { name: "n".repeat(60), description: "d".repeat(500) };

    const owner = await createCompetition(settings);

    expect(await owner.getCompetition()).toMatchObject(settings);
  });

  it.each([
    ["a blank name", { name: " " }, "name"],
    ["a name of 61 characters", { name: "n".repeat(61) }, "name"],
    ["a description of 501 characters", { description: "d".repeat(501) }, "description"],
    ["a parameter out of range", { params: { k: 0 } }, "params.k"],
    ["a parameter of another system", { params: { tau: 0.5 } }, "params.tau"],
  ])("refuses %s", async (_name, input, path) => {
    await expectFieldError(createCompetition(input), path);
  });
});

describe("the list", () => {
  it("is empty for a new account", async () => {
    await createCompetition();
    const { client } = await createAccount();

    expect(await client.listCompetitions()).toEqual([]);
  });

  it("gives the caller's role and standing", async () => {
    const { owner, a } = await createLeague();
    const member = await addMember(owner);
    await member.submitWin(a, member.playerId, getDayTime(1));

    expect(await member.listCompetitions()).toMatchObject([
      {
        role: "member",
        playerCount: 6,
        rankedCount: 2,
        matchCount: 1,
        lastPlayedAt: getDayTime(1),
        standing: { rating: 1484, rank: 2, lastChange: -16, sparkline: [1500, 1484] },
      },
    ]);
  });

  it("tells how the last match was entered", async () => {
    const { owner, a, b } = await createLeague();

    await owner.submitMatch({ ...createScoredMatch([a, b], [70, 72]), scoreOrder: "ascending" });

    expect(await owner.listCompetitions()).toMatchObject([{ lastScoreOrder: "ascending" }]);
  });
});

describe("the parameter lock", () => {
  it.each([
    ["system", { system: "glicko2" }],
    ["params", { params: { k: 16 } }],
  ] as const)("refuses a change of %s while a confirmed match exists", async (path, changes) => {
    const { owner, a, b } = await createLeague();
    await owner.submitWin(a, b);

    await expectFieldError(owner.updateCompetition(changes), path, "system_locked");
  });

  it("accepts other changes that repeat the locked values", async () => {
    const { owner, a, b } = await createLeague();
    await owner.submitWin(a, b);

    const competition = await owner.updateCompetition({
      name: "Spring",
      system: "elo",
      params: { k: 32 },
    });

    expect(competition).toMatchObject({ name: "Spring", locked: true });
  });

  it("lifts when the last confirmed match is voided", async () => {
    const { owner, a, b } = await createLeague();
    await owner.voidMatch((await owner.submitWin(a, b)).id);

    expect(await owner.updateCompetition({ system: "glicko2" })).toMatchObject({
      system: "glicko2",
      locked: false,
    });
  });

  it("resets every player's starting state on a change before the first match", async () => {
    const { owner, a } = await createLeague();

    await owner.updateCompetition({ system: "glicko2", params: { initial: 1000, initialRd: 200 } });

    expect(await owner.getPlayer(a)).toMatchObject({ rating: 1000, rd: 200, vol: 0.06 });
  });
});

describe("the mode", () => {
  it("can become team after matches", async () => {
    const { owner, a, b } = await createLeague();
    await owner.submitWin(a, b);

    expect(await owner.updateCompetition({ mode: "team" })).toMatchObject({ mode: "team" });
  });

  it("can become individual when the only team match is voided", async () => {
    const { owner, a, b, c } = await createLeague({ mode: "team" });
    await owner.submitWin(a, b);
    await owner.voidMatch((await owner.submitMatch(createTeamWin([a, b], [c]))).id);

    expect(await owner.updateCompetition({ mode: "individual" })).toMatchObject({
      mode: "individual",
    });
  });

  it.each(["open", "approval"] as const)(
    "stays team after a team match reported under policy %s",
    async (reportingPolicy) => {
      const { owner, a, b } = await createLeague({ mode: "team", reportingPolicy });
      const member = await addMember(owner);
      await member.submitMatch(createTeamWin([member.playerId], [a, b]));

      await expectError(owner.updateCompetition({ mode: "individual" }), 422, "team_matches_exist");
    },
  );
});
