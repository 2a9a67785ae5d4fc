import { execFileSync } from "node:child_process";

/** Some tests run the built server and the built operator commands as child processes. */
export function setup(): void {
  execFileSync("npm", ["run", "build"]);
}
