import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { connect } from "node:net";
import { expect, it } from "vitest";
import { DAY_MS } from "../../src/durations";
import { Client } from "../support/client";
import { findTablesContaining } from "../support/database-contents";
import { createAccount, createLeague } from "../support/factories";
import { startProcess, startServerProcess } from "../support/processes";
import { pauseReplays } from "../support/replay-pause";
import { advanceClock } from "../support/server";
import { waitUntil } from "../support/wait";

it("exits with a message that names a missing variable", async () => {
  const server = startProcess(["dist/main.js"], { MAIL_FROM: "" });

  expect(await server.waitForExit()).toBe(1);
  expect(server.getOutput()).toContain("MAIL_FROM is required");
});

it("finishes an open request on SIGTERM, and then exits", async () => {
  const { owner, a, b } = await createLeague();
  const server = await startServerProcess();
  const pause = await pauseReplays(owner.competitionId);
  const submission = owner.connectTo(server.url).submitWin(a, b);
  await pause.waitForReplay();

  server.child.kill("SIGTERM");
  await waitUntil(() => server.getOutput().includes("SIGTERM"));
  await pause.resumeReplay();

  expect(await submission).toMatchObject({ status: "confirmed" });
  expect(await server.waitForExit()).toBe(0);
});

it("exits on SIGTERM while a client holds a connection without a request", async () => {
  const server = await startServerProcess();
  const { hostname, port } = new URL(server.url);
  await once(connect(Number(port), hostname), "connect");
  // Connections are accepted in order, so this response proves that the first one is open.
  await new Client(server.url).sendRequest("get", "/health");

  server.child.kill("SIGTERM");

  expect(await server.waitForExit()).toBe(0);
});

it("deletes due accounts when it starts", async () => {
  advanceClock(-15 * DAY_MS);
  const { client, email } = await createAccount();
  await client.requestDeletion();

  await startServerProcess();

  await expect.poll(() => findTablesContaining(email), { timeout: 30_000 }).toEqual([]);
});

it.each(["main", "cli"])(
  "builds dist/%s.js from the server's and core's sources only",
  async (name) => {
    const { sources } = JSON.parse(await readFile(`dist/${name}.js.map`, "utf8")) as {
      sources: string[];
    };

    expect(
      sources.filter((source) => !/^\.\.\/src\/|\/packages\/core\/src\//.test(source)),
    ).toEqual([]);
  },
);
