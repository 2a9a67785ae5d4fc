import { sql } from "drizzle-orm";
import { z } from "zod";
import { ApiError } from "../errors";
import { PUBLIC } from "../http/access";
import { defineRoute, type Route } from "../http/route";

export const healthRoutes: Route[] = [
  defineRoute({
    operationId: "getHealth",
    summary: "Check that the server reaches its database",
    method: "get",
    path: "/health",
    access: PUBLIC,
    response: z.object({ status: z.string() }),
    async handleRequest({ context }) {
      try {
        await context.database.execute(sql`select 1`);
        return { status: "ok" };
      } catch (error) {
        context.logger.error({ err: error }, "Health check failed");
        throw new ApiError(503, {
          code: "database_unavailable",
          message: "Laurel is unavailable right now",
          detail: "The database at DATABASE_URL did not answer",
        });
      }
    },
  }),
];
