import { expect, it } from "vitest";
import {
  canEnterResults,
  canManagePlayer,
  hasRole,
  needsApproval,
  REPORTING_POLICIES,
  ROLES,
} from "../src";

it.each([
  ["owner", ["owner"]],
  ["admin", ["owner", "admin"]],
  ["member", ["owner", "admin", "member"]],
] as const)("grants the rights of %s to %j", (requiredRole, expected) => {
  expect(ROLES.filter((role) => hasRole(role, requiredRole))).toEqual(expected);
});

it.each([
  ["owner", ["admins", "approval", "open"]],
  ["admin", ["admins", "approval", "open"]],
  ["member", ["approval", "open"]],
] as const)("lets role %s enter results under %j", (role, expected) => {
  expect(REPORTING_POLICIES.filter((policy) => canEnterResults(role, policy))).toEqual(expected);
});

it.each([
  ["owner", []],
  ["admin", []],
  ["member", ["approval"]],
] as const)("requires approval for role %s under %j", (role, expected) => {
  expect(REPORTING_POLICIES.filter((policy) => needsApproval(role, policy))).toEqual(expected);
});

it.each([
  ["owner", ["owner", "admin", "member"]],
  ["admin", ["member"]],
  ["member", []],
] as const)("lets role %s manage other players of roles %j", (actorRole, expected) => {
  const actor = { id: "actor", role: actorRole };

  expect(ROLES.filter((role) => canManagePlayer(actor, { id: "other", role }))).toEqual(expected);
});

it("lets an admin manage their own player", () => {
  const admin = { id: "admin", role: "admin" } as const;

  expect(canManagePlayer(admin, admin)).toBe(true);
});
