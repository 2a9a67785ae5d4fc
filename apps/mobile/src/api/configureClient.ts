import { ApiError, createFault } from "./ApiError";
import { fetchWithTimeout } from "./fetchWithTimeout";
import type { ResolvedRequestOptions } from "./generated/client";
import { client } from "./generated/client.gen";
import { parseErrorResponse } from "./parseErrorResponse";

type ClientOptions = {
  baseUrl: string;
  getToken: () => string | undefined;
  /** Called when the server rejects the current token. */
  onSessionRejected: () => void;
};

/** The client's own validation would throw a SyntaxError or ZodError past the error interceptor. */
async function validateResponse(
  response: Response,
  request: Request,
  options: ResolvedRequestOptions,
): Promise<Response> {
  const isCsv = response.headers.get("Content-Type")?.startsWith("text/csv");
  if (!response.ok || response.status === 204 || isCsv) return response;

  try {
    await options.responseValidator?.(await response.clone().json());
  } catch (error) {
    throw createFault("invalidResponse", `${request.method} ${request.url}: ${String(error)}`);
  }
  options.responseValidator = undefined;
  return response;
}

export function configureClient({ baseUrl, getToken, onSessionRejected }: ClientOptions): void {
  client.setConfig({ baseUrl, auth: getToken, fetch: fetchWithTimeout });

  client.interceptors.response.clear();
  client.interceptors.response.use(validateResponse);

  client.interceptors.error.clear();
  client.interceptors.error.use((error, response, request) => {
    if (error instanceof ApiError) return error;
    // A failed sign-in carries no token, and a late response may carry a previous session's.
    const hasCurrentToken = request.headers.get("Authorization") === `Bearer ${getToken()}`;
    if (response.status === 401 && hasCurrentToken) onSessionRejected();
    return parseErrorResponse(response.status, error);
  });
}
