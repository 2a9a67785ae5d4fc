import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { z } from "zod";
import { getTestApiUrl } from "./factories";

export type Fault = {
  kind: "delay" | "timeout" | "unreachable" | "invalid" | "401" | "409" | "500";
  method?: "GET" | "POST" | "PATCH" | "DELETE";
  /** A regular expression that the request's path must match. */
  path?: string;
  delayMs?: number;
  /** Serves the request, and fails only its response. */
  afterHandling?: boolean;
};

/** Starts the in-memory server, sets TEST_API_URL, and returns the function that stops it. */
export async function startServer(): Promise<() => Promise<void>> {
  const server = spawn(process.execPath, ["--import", "tsx", "dev/in-memory-server.ts"], {
    cwd: path.join(__dirname, "../../../api"),
    stdio: ["pipe", "pipe", "inherit"],
  });
  const firstLine: unknown[] = await once(createInterface(server.stdout), "line");
  process.env.TEST_API_URL = String(firstLine[0]);
  return async () => {
    server.stdin.end();
    await once(server, "exit");
  };
}

/** Makes matching requests fail until `clearFault` or the end of the test. */
export async function setFault(fault: Fault): Promise<void> {
  await fetch(`${getTestApiUrl()}/dev/fault`, {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(fault),
  });
}

export async function clearFault(): Promise<void> {
  await fetch(`${getTestApiUrl()}/dev/fault`, { method: "DELETE" });
}

export async function readLastMail(recipient: string): Promise<string> {
  const response = await fetch(`${getTestApiUrl()}/dev/mail?to=${encodeURIComponent(recipient)}`);
  return z.object({ text: z.string() }).parse(await response.json()).text;
}
