import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";

// A ratings query names up to 500 player ids, which Node's default of 16 kB cannot hold.
const MAX_HEADER_BYTES = 32 * 1024;
// Longer than a proxy's usual 60 s, so that the proxy never reuses a socket that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export async function startServer(
  app: RequestListener,
  host: string,
  port: number,
): Promise<Server> {
  const options = { maxHeaderSize: MAX_HEADER_BYTES, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  const server = createServer(options, app).listen(port, host);
  await once(server, "listening");
  return server;
}

/** Stops accepting connections, and resolves when every open request has its response. */
export async function stopServer(server: Server): Promise<void> {
  // A keep-alive connection that is busy now would otherwise stay open after its response.
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), "close");
  clearInterval(timer);
}
