import type { Role } from "@laurel/core";
import { listPlayerActions, type PlayerAction } from "@/features/players/playerActions";
import type { RosterPlayer } from "@/features/players/roster";
import { buildInvitation, buildPlayer } from "./factories";

const PLAYERS = {
  "an unlinked player": buildPlayer("Ada"),
  "an invited player": buildPlayer("Ada", { invitation: buildInvitation("ada") }),
  "a deactivated player": buildPlayer("Ada", { active: false }),
  "a member": buildPlayer("Ada", { userId: "ada" }),
  "an admin": buildPlayer("Ada", { userId: "ada", role: "admin" }),
  "the owner": buildPlayer("Ada", { userId: "ada", role: "owner" }),
};

function buildOwnPlayer(role: Role): RosterPlayer {
  return buildPlayer("Maya", { userId: "maya", role });
}

function listActions(role: Role, player: RosterPlayer, archived = false): PlayerAction[] {
  return listPlayerActions({ playerId: "Maya", role, archived }, player);
}

it.each<[Role, keyof typeof PLAYERS, PlayerAction[]]>([
  ["owner", "an admin", ["rename", "demote", "deactivate", "remove"]],
  ["admin", "an unlinked player", ["invite", "rename", "deactivate"]],
  ["admin", "an invited player", ["revoke", "rename", "deactivate"]],
  ["admin", "a deactivated player", ["invite", "rename", "reactivate"]],
  ["admin", "a member", ["rename", "promote", "deactivate", "remove"]],
  ["admin", "an admin", []],
  ["admin", "the owner", []],
  ["member", "an unlinked player", []],
])("offers role %s, for %s, the actions %j", (role, playerKey, expectedActions) => {
  expect(listActions(role, PLAYERS[playerKey])).toEqual(expectedActions);
});

it.each<[Role, PlayerAction[]]>([
  ["owner", ["rename", "deactivate"]],
  ["admin", ["rename", "stepDown", "deactivate", "leave"]],
  ["member", ["leave"]],
])("offers role %s, for their own player, the actions %j", (role, expectedActions) => {
  expect(listActions(role, buildOwnPlayer(role))).toEqual(expectedActions);
});

it("still offers revoking in an archived competition", () => {
  expect(listActions("owner", PLAYERS["an invited player"], true)).toEqual(["revoke"]);
});

it("still offers leaving in an archived competition", () => {
  expect(listActions("admin", buildOwnPlayer("admin"), true)).toEqual(["leave"]);
});
