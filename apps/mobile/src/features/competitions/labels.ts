import type { Role, SystemName } from "@laurel/core";

export const systemLabels: Record<SystemName, string> = {
  elo: "Elo",
  glicko1: "Glicko-1",
  glicko2: "Glicko-2",
};

export const roleLabels: Record<Role, string> = {
  owner: "Owner",
  admin: "Admin",
  member: "Member",
};
