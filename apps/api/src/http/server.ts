import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { Socket } from "node:net";

// A ratings query names up to 500 player ids, which Node's default of 16 kB cannot hold.
const MAX_HEADER_BYTES = 32 * 1024;
// Longer than a proxy's usual 60 s, so that the proxy never reuses a socket that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// A closed server enforces no request timeout, so a stalled client could keep it running.
const SHUTDOWN_TIMEOUT_MS = 60_000;

const openSockets = new WeakMap<Server, Set<Socket>>();

export async function startServer(
  app: RequestListener,
  host: string,
  port: number,
): Promise<Server> {
  const options = { maxHeaderSize: MAX_HEADER_BYTES, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  const server = createServer(options, app).listen(port, host);
  const sockets = new Set<Socket>();
  openSockets.set(server, sockets);
  server.on("connection", (socket) => {
    sockets.add(socket);
    socket.once("close", () => sockets.delete(socket));
  });
  await once(server, "listening");
  return server;
}

/** Stops accepting connections, and resolves when every open request has its response. */
export async function stopServer(server: Server): Promise<void> {
  // A keep-alive connection that is busy now would otherwise stay open after its response.
  const idleTimer = setInterval(() => closeIdleSockets(server), IDLE_CHECK_INTERVAL_MS);
  const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}

function closeIdleSockets(server: Server): void {
  server.closeIdleConnections();
  // Node counts a connection as busy until its first request ends, even if it has sent nothing.
  for (const socket of openSockets.get(server) ?? []) {
    if (socket.bytesRead === 0) socket.destroy();
  }
}
