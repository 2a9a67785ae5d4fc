import type { RequestHandler } from "express";
import type { Logger } from "pino";
import { pinoHttp, type StdSerializedResults } from "pino-http";

/** Logs one line per request. Headers and bodies stay out, because they carry credentials. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ method, url }: StdSerializedResults["req"]) => ({ method, path: url.split("?")[0] }),
      res: ({ statusCode }: StdSerializedResults["res"]) => ({ statusCode }),
    },
  });
}
