import { LIMITS } from "./limits";

// Leaves room for the digits that make a taken username unique.
const SUGGESTED_USERNAME_LENGTH = 20;

export const DELETED_PLAYER_NAME = "Deleted player";

/** Matches a username after it has been trimmed and lower-cased. */
export const USERNAME_PATTERN = /^[a-z0-9][a-z0-9._-]*$/;

export function normalizeName(name: string): string {
  return name.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Returns the value by which two names count as the same. */
export function getNameKey(name: string): string {
  // Upper-casing first also folds "ß" with "SS" and the two lower-case sigmas.
  return normalizeName(name).toUpperCase().toLowerCase();
}

/** Accepts a username as people type it: with spaces around it, capitals or a leading "@". */
export function normalizeUsername(username: string): string {
  return username.trim().toLowerCase().replace(/^@/, "");
}

/** Derives a valid username from a display name: "Tomás Reyes" gives "tomas". */
export function suggestUsername(displayName: string): string {
  const words = displayName
    .normalize("NFKD")
    .toLowerCase()
    .split(/\s+/)
    .map((word) => word.replace(/[^a-z0-9]/g, ""));
  const candidates = [words[0] ?? "", words.join("")];
  const username = candidates.find((candidate) => candidate.length >= LIMITS.usernameMinLength);
  return username?.slice(0, SUGGESTED_USERNAME_LENGTH) ?? "player";
}
