export const ROLES = ["owner", "admin", "member"] as const;
export const MODES = ["individual", "team"] as const;
export const REPORTING_POLICIES = ["admins", "approval", "open"] as const;

export type Role = (typeof ROLES)[number];
export type Mode = (typeof MODES)[number];
export type ReportingPolicy = (typeof REPORTING_POLICIES)[number];

/** Whether `role` has at least the rights of `requiredRole`. */
export function hasRole(role: Role, requiredRole: Role): boolean {
  return ROLES.indexOf(role) <= ROLES.indexOf(requiredRole);
}

export function canEnterResults(role: Role, policy: ReportingPolicy): boolean {
  return hasRole(role, "admin") || policy !== "admins";
}

export function needsApproval(role: Role, policy: ReportingPolicy): boolean {
  return !hasRole(role, "admin") && policy === "approval";
}

/** Admins manage members, unlinked players and themselves. Only the owner manages other admins. */
export function canManagePlayer(
  actor: { id: string; role: Role },
  player: { id: string; role: Role },
): boolean {
  if (actor.role === "admin") return player.role === "member" || player.id === actor.id;
  return actor.role === "owner";
}
