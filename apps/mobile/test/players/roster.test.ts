import type { Invitation, Player } from "@/api/generated/types.gen";
import { attachInvitations, buildRosterItems, isInvitable } from "@/features/players/roster";
import { searchPlayers } from "@/features/players/searchPlayers";
import { buildInvitation, buildPlayer } from "./factories";

function listItemIds(players: Player[], invitations: Invitation[], searchText = ""): string[] {
  const rosterPlayers = attachInvitations(players, invitations);
  return buildRosterItems(rosterPlayers, invitations, searchText).map(({ id }) => id);
}

describe("buildRosterItems", () => {
  it("lists deactivated players in a section of their own", () => {
    const players = [buildPlayer("Ada", { active: false }), buildPlayer("Ben")];

    expect(listItemIds(players, [])).toEqual(["Active", "Ben", "Deactivated", "Ada"]);
  });

  it("gives an invitation for a new player a row", () => {
    expect(listItemIds([], [buildInvitation("cy")])).toEqual(["Invited", "@cy"]);
  });

  it("gives an invitation for an unlinked player no second row", () => {
    expect(listItemIds([buildPlayer("Ada")], [buildInvitation("ada", "Ada")])).toEqual([
      "Active",
      "Ada",
    ]);
  });

  it("gives an invitation a row once someone else has taken its player", () => {
    const players = [buildPlayer("Ada", { userId: "other" })];

    expect(listItemIds(players, [buildInvitation("ada", "Ada")])).toEqual([
      "Invited",
      "@ada",
      "Active",
      "Ada",
    ]);
  });

  it("omits the sections that a search empties", () => {
    const players = [buildPlayer("Ada"), buildPlayer("Ben", { active: false })];

    expect(listItemIds(players, [buildInvitation("cy")], "ben")).toEqual(["Deactivated", "Ben"]);
  });
});

describe("isInvitable", () => {
  it("accepts an unlinked player", () => {
    expect(isInvitable(buildPlayer("Ada"))).toBe(true);
  });

  it.each([
    ["a linked player", buildPlayer("Ada", { userId: "ada" })],
    ["an invited player", buildPlayer("Ada", { invitation: buildInvitation("ada") })],
    ["the player of a deleted account", buildPlayer("Deleted player")],
  ])("rejects %s", (_description, player) => {
    expect(isInvitable(player)).toBe(false);
  });
});

describe("searchPlayers", () => {
  const players = [buildPlayer("Tomás Reyes"), buildPlayer("Александра", { username: "sasha" })];

  it.each([
    ["TOMAS", "Tomás Reyes"],
    [" reyes ", "Tomás Reyes"],
    ["алекс", "Александра"],
    ["@sas", "Александра"],
  ])("matches %j to %s", (searchText, expectedName) => {
    expect(searchPlayers(players, searchText).map(({ name }) => name)).toEqual([expectedName]);
  });
});
