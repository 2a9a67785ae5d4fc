import type { Role, SystemName } from "@laurel/core";

export const SYSTEM_LABELS: Record<SystemName, string> = {
  elo: "Elo",
  glicko1: "Glicko-1",
  glicko2: "Glicko-2",
};

export const ROLE_LABELS: Record<Role, string> = {
  owner: "Owner",
  admin: "Admin",
  member: "Member",
};
