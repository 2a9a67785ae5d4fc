import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { onTestFinished } from "vitest";
import { databaseUrl, getServerUrl } from "./server";

export type DatabaseProxy = { databaseUrl: string; startOutage(): void; endOutage(): void };

/** A TCP proxy in front of the test's database. An outage cuts every connection and refuses new ones. */
export async function startDatabaseProxy(): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) return void socket.destroy();
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function startOutage(): void {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }

  function endOutage(): void {
    isAvailable = true;
  }

  onTestFinished(() => {
    startOutage();
    server.close();
  });
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = new URL(getServerUrl(server)).host;
  return { databaseUrl: proxyUrl.href, startOutage, endOutage };
}
