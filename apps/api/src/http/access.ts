import type { Role } from "@laurel/core";
import type { Request } from "express";
import { authenticateSession, type Session } from "../auth/sessions";
import { getMembership, type Membership } from "../competitions/membership";
import type { Context } from "../context";
import type { RateLimitRule } from "../rate-limiter";
import { getPathId } from "./request-input";

/** Who may call a route, and what the route's handler then knows about the caller. */
export type Access<Caller> = {
  level: "public" | "user" | Role;
  authorizeRequest(context: Context, request: Request): Promise<Caller>;
};

export const PUBLIC: Access<void> = { level: "public", authorizeRequest: () => Promise.resolve() };

export const SIGNED_IN: Access<Session> = {
  level: "user",
  async authorizeRequest(context, request) {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
    const session = await authenticateSession(context, token);
    const { id, rateLimitPerMinute } = session.user;
    await context.rateLimiter.enforceLimit("requestsPerAccount", id, rateLimitPerMinute);
    return session;
  },
};

export const MEMBER = createRoleAccess("member");
export const ADMIN = createRoleAccess("admin");
export const OWNER = createRoleAccess("owner");

/** Public access, within a rate limit per IP address. */
export function createLimitedAccess(rule: RateLimitRule): Access<void> {
  return {
    level: "public",
    authorizeRequest: ({ rateLimiter }, request) =>
      rateLimiter.enforceLimit(rule, request.ip ?? "unknown"),
  };
}

function createRoleAccess(requiredRole: Role): Access<Membership> {
  return {
    level: requiredRole,
    async authorizeRequest(context, request) {
      const { user } = await SIGNED_IN.authorizeRequest(context, request);
      const competitionId = getPathId(request, "competitionId");
      return getMembership(context.database, { competitionId, userId: user.id, requiredRole });
    },
  };
}
