import { constants } from "node:zlib";
import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";
import type { Context } from "./context";
import { createErrorHandler, handleUnknownRoute } from "./http/error-handler";
import { createOpenApiDocument } from "./http/openapi";
import { createRequestLogger } from "./http/request-logger";
import { routes } from "./routes";

export type AppOptions = {
  /** How many reverse proxies stand in front of the server. */
  trustedProxyCount?: number;
};

export function createApp(context: Context, { trustedProxyCount = 0 }: AppOptions = {}): Express {
  const app = express();
  app.set("trust proxy", trustedProxyCount);
  app.set("etag", false);
  app.use(createRequestLogger(context.logger), helmet());
  // Higher levels take twice as long on a large leaderboard, and save little.
  app.use(compression({ level: constants.Z_BEST_SPEED }));

  const openApiDocument = createOpenApiDocument(routes);
  app.get("/openapi.json", (_request, response) => response.json(openApiDocument));
  for (const route of routes) {
    const path = route.path.replaceAll(/\{(\w+)\}/g, ":$1");
    app[route.method](path, (request, response) => route.serveRequest(context, request, response));
  }

  app.use(handleUnknownRoute, createErrorHandler(context.logger));
  return app;
}
