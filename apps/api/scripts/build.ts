import { build } from "esbuild";
import packageJson from "../package.json" with { type: "json" };

// @laurel/core is TypeScript source and a development dependency, so it is bundled in.
await build({
  entryPoints: ["src/main.ts", "src/cli.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  external: Object.keys(packageJson.dependencies),
});
