import { describe, expect, it } from "vitest";
import { expectError, expectFieldError } from "../support/assertions";
import { addAdmin, addMember, createCompetition, createLeague } from "../support/factories";
import { pool } from "../support/server";

describe("adding a player", () => {
  it("creates an active unlinked member with the starting state", async () => {
    const owner = await createCompetition({ system: "glicko1" });

    expect(await owner.addPlayer("Fela")).toMatchObject({
      name: "Fela",
      userId: null,
      role: "member",
      active: true,
      rating: 1500,
      rd: 350,
      vol: null,
      played: 0,
    });
  });

  it("trims and normalizes the name", async () => {
    const owner = await createCompetition();

    expect((await owner.addPlayer(" Zoe\u0308 ")).name).toBe("Zo\u00eb");
  });

  it("refuses a name that differs only in case and spaces", async () => {
    const owner = await createCompetition();
    await owner.addPlayer("Fela");

    await expectFieldError(owner.addPlayer("fela "), "name", "name_taken");
  });

  it("stores one of two simultaneous players of the same name", async () => {
    const owner = await createCompetition();

    const results = await Promise.allSettled([owner.addPlayer("Fela"), owner.addPlayer("FELA")]);

    expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
      { reason: { status: 422 } },
    ]);
  });

  it.each(["", " ", "\u200b", "a\u0000b", "n".repeat(41)])("refuses the name %j", async (name) => {
    const owner = await createCompetition();

    await expectFieldError(owner.addPlayer(name), "name");
  });

  it("refuses player 10,001", async () => {
    const owner = await createCompetition();
    await pool.query(
      `insert into players (competition_id, name, name_key, rating)
       select $1, number::text, number::text, 1500 from generate_series(1, 9998) as number`,
      [owner.competitionId],
    );
    await owner.addPlayer("Last");

    await expectError(owner.addPlayer("Excess"), 422, "player_limit_reached");
  });
});

describe("renaming", () => {
  it("shows the new name in past matches", async () => {
    const { owner, a, b } = await createLeague();
    const match = await owner.submitWin(a, b);

    await owner.updatePlayer(a, { name: "Ada" });

    expect((await owner.getMatch(match.id)).sides[0]?.members).toMatchObject([{ name: "Ada" }]);
  });

  it("may change only the case", async () => {
    const { owner, a } = await createLeague();

    expect(await owner.updatePlayer(a, { name: "a" })).toMatchObject({ name: "a" });
  });

  it("refuses another player's name", async () => {
    const { owner, a } = await createLeague();

    await expectFieldError(owner.updatePlayer(a, { name: "b" }), "name", "name_taken");
  });
});

it("updates a Deleted player while another player has that name in lower case", async () => {
  const owner = await createCompetition();
  const { id } = await owner.addPlayer("Deleted player");
  await owner.addPlayer("deleted player");

  expect(await owner.updatePlayer(id, { active: false })).toMatchObject({ active: false });
});

describe("roles", () => {
  it("let an admin promote a member", async () => {
    const owner = await createCompetition();
    const [admin, member] = [await addAdmin(owner), await addMember(owner)];

    await admin.updatePlayer(member.playerId, { role: "admin" });

    expect((await member.getCompetition()).role).toBe("admin");
  });

  it("end a demoted admin's rights at once", async () => {
    const owner = await createCompetition();
    const admin = await addAdmin(owner);

    await owner.updatePlayer(admin.playerId, { role: "member" });

    await expectError(admin.addPlayer("Fela"), 403, "forbidden");
  });

  it("keep an unlinked player from being an admin", async () => {
    const { owner, a } = await createLeague();

    await expectFieldError(owner.updatePlayer(a, { role: "admin" }), "role", "player_not_linked");
  });

  it.each([{ role: "member" }, { active: false }, { name: "Fela" }] as const)(
    "keep an admin from setting %j on another admin",
    async (changes) => {
      const owner = await createCompetition();
      const [admin, otherAdmin] = [await addAdmin(owner), await addAdmin(owner)];

      await expectError(admin.updatePlayer(otherAdmin.playerId, changes), 403, "forbidden");
    },
  );

  it("keep an admin from removing another admin", async () => {
    const owner = await createCompetition();
    const [admin, otherAdmin] = [await addAdmin(owner), await addAdmin(owner)];

    await expectError(admin.removePlayer(otherAdmin.playerId), 403, "forbidden");
  });

  it("keep an admin from deactivating the owner", async () => {
    const owner = await createCompetition();
    const admin = await addAdmin(owner);

    await expectError(admin.updatePlayer(owner.playerId, { active: false }), 403, "forbidden");
  });

  it("keep the owner from demoting themselves", async () => {
    const owner = await createCompetition();

    await expectError(
      owner.updatePlayer(owner.playerId, { role: "admin" }),
      422,
      "ownership_transfer_required",
    );
  });

  it("stay with an owner who deactivates their own player", async () => {
    const owner = await createCompetition();

    await owner.updatePlayer(owner.playerId, { active: false });

    expect(await owner.getCompetition()).toMatchObject({
      role: "owner",
      standing: { active: false },
    });
  });
});

it("unlinks, demotes and deactivates a removed admin", async () => {
  const owner = await createCompetition();
  const admin = await addAdmin(owner);

  expect(await owner.removePlayer(admin.playerId)).toMatchObject({
    userId: null,
    role: "member",
    active: false,
  });
});
