import type { ErrorRequestHandler, Request } from "express";
import type { Logger } from "pino";
import { z } from "zod";
import { ApiError } from "../errors";

/** What Express throws for a body or URL that it cannot read. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().default("url.decode.failed"),
  limit: z.number().optional(),
});

export function handleUnknownRoute(request: Request): never {
  throw new ApiError(404, {
    code: "route_not_found",
    message: "This is not available",
    detail: `No route matches ${request.method} ${request.path}`,
  });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { status, headers, body } = toApiError(error);
    if (status >= 500) logger.error({ err: error }, "Request failed");
    // Only a broken connection tells a client that a streamed response is incomplete.
    if (response.headersSent) response.destroy();
    else response.status(status).set(headers).type("json").json(body);
  };
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413) {
    return new ApiError(413, {
      code: "body_too_large",
      message: "This is too much to send at once",
      detail: `The request body exceeds the limit of ${clientError.limit} bytes`,
    });
  }
  if (clientError) {
    // The parser's own message quotes the body, which may hold a password.
    return new ApiError(400, {
      code: "malformed_request",
      message: "The request could not be read",
      detail: `Expected a percent-encoded URL and a UTF-8 JSON body (${clientError.type})`,
    });
  }
  return new ApiError(500, {
    code: "internal_error",
    message: "Something went wrong on our side",
    detail: "Unexpected server error; the server's log has the cause",
  });
}
