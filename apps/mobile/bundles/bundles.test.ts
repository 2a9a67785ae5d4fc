import { spawnSync, type SpawnSyncReturns } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { z } from "zod";

const MAX_BYTECODE_BYTES = 5_500_000;
const EXPORT_TIMEOUT_MS = 900_000;
const outputDirectory = mkdtempSync(path.join(tmpdir(), "laurel-bundles-"));

function exportBundles(apiUrl: string): SpawnSyncReturns<string> {
  return spawnSync("npx", ["expo", "export", "--source-maps", "--output-dir", outputDirectory], {
    cwd: path.join(__dirname, ".."),
    env: { ...process.env, NODE_ENV: "production", EXPO_PUBLIC_API_URL: apiUrl },
    encoding: "utf8",
  });
}

function findBundleFile(platform: string, extension: string): string {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${directory} has no ${extension} file`);
  return path.join(directory, fileName);
}

function readSourcePaths(platform: string): string[] {
  const sourceMap: unknown = JSON.parse(readFileSync(findBundleFile(platform, ".hbc.map"), "utf8"));
  return z.object({ sources: z.array(z.string()) }).parse(sourceMap).sources;
}

afterAll(() => rmSync(outputDirectory, { recursive: true }));

it("refuses to build a release with an http API address", { timeout: EXPORT_TIMEOUT_MS }, () => {
  const { status, stderr } = exportBundles("http://api.example.com");

  expect(stderr).toContain("A release build needs an https URL in EXPO_PUBLIC_API_URL");
  expect(status).not.toBe(0);
});

describe("release bundles", () => {
  beforeAll(() => {
    const { status, stderr } = exportBundles("https://api.example.com");
    if (status !== 0) throw new Error(`expo export exited with ${status}: ${stderr}`);
  }, EXPORT_TIMEOUT_MS);

  describe.each(["ios", "android"])("%s", (platform) => {
    it("stays within 5.5 MB of bytecode", () => {
      expect(statSync(findBundleFile(platform, ".hbc")).size).toBeLessThanOrEqual(
        MAX_BYTECODE_BYTES,
      );
    });

    it("holds the app's screens", () => {
      expect(readSourcePaths(platform)).toContainEqual(expect.stringContaining("SignInScreen.tsx"));
    });

    it("holds nothing from a dev directory", () => {
      const ownPaths = readSourcePaths(platform).filter(
        (source) => !source.includes("node_modules"),
      );

      expect(ownPaths.filter((source) => /(^|\/)dev\//.test(source))).toEqual([]);
    });
  });
});
