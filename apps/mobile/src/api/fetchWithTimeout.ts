import { createFault } from "./ApiError";

const TIMEOUT_MS = 15_000;

/** Reads the whole body before it resolves, so that the timeout also covers a stalled download. */
export const fetchWithTimeout: typeof fetch = async (input, init) => {
  const request = new Request(input, init);
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: AbortSignal.any([request.signal, timeout]) });
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (error) {
    const operation = `${request.method} ${request.url}`;
    throw timeout.aborted
      ? createFault("timeout", `${operation} exceeded ${TIMEOUT_MS} ms`)
      : createFault("unreachable", `${operation} failed: ${String(error)}`);
  }
};
