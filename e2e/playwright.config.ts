import path from "node:path";
import { defineConfig } from "@playwright/test";
import which from "which";
import { createDatabaseUrl } from "./support/database";
import type { TestOptions } from "./support/test";

const API_PORT = 3100;
const PREVIEW_PORT = 8182;

// Set E2E_PREVIEW_URL and TEST_API_URL to test servers that are already running.
const shouldStartServers = !process.env.E2E_PREVIEW_URL;
const previewUrl = process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;

// Workers load this file again, and inherit these values through the environment.
const apiUrl = (process.env.TEST_API_URL ??= `http://127.0.0.1:${API_PORT}`);
const databaseUrl = (process.env.E2E_DATABASE_URL ??= createDatabaseUrl());

const repositoryRoot = path.join(__dirname, "..");

export default defineConfig<TestOptions>({
  outputDir: "output/results",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: "en-GB",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  projects: [
    { name: "acceptance", testDir: "acceptance" },
    { name: "bench", testDir: "bench" },
    { name: "screens-light", testDir: "screens" },
    { name: "screens-dark", testDir: "screens", use: { colorScheme: "dark" } },
    {
      name: "screens-narrow",
      testDir: "screens",
      use: { viewport: { width: 320, height: 693 }, hasLongNames: true },
    },
  ],
  ...(shouldStartServers && {
    globalTeardown: "./support/tearDown.ts",
    // The preview starts first, so that a failed export leaves no database behind.
    webServer: [
      {
        command: `npx expo export --platform web && npx sirv dist --single --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        cwd: path.join(repositoryRoot, "dev/preview"),
        env: { EXPO_PUBLIC_API_URL: apiUrl },
        url: previewUrl,
        timeout: 600_000,
      },
      {
        command: "npx tsx dev/main.ts",
        cwd: path.join(repositoryRoot, "apps/api"),
        env: { DATABASE_URL: databaseUrl, HOST: "127.0.0.1", PORT: String(API_PORT) },
        url: `${apiUrl}/health`,
        timeout: 180_000,
      },
    ],
  }),
});
