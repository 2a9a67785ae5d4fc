import { LIMITS } from "./limits";

// Leaves room for the digits that make a taken username unique.
const SUGGESTED_USERNAME_LENGTH = 20;

// The soft hyphen, zero-width spaces and directional marks that text copied from a contact or a chat
// carries. The zero-width joiners stay, because emoji and some scripts need them.
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

// Latin letters that Unicode does not decompose into a base letter and an accent.
const ASCII_SPELLINGS: Record<string, string> = {
  æ: "ae",
  ð: "d",
  đ: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  þ: "th",
};

export const DELETED_PLAYER_NAME = "Deleted player";

/** Matches a username after it has been trimmed and lower-cased. */
export const USERNAME_PATTERN = /^[a-z0-9][a-z0-9._-]*$/;

export function normalizeName(name: string): string {
  return name.replace(INVISIBLE_CHARACTER_PATTERN, "").normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Returns the value by which two names count as the same. */
export function getNameKey(name: string): string {
  // The iOS keyboard types curly quotes where Android's types straight ones.
  const unifiedName = normalizeName(name).replace(/[‘’]/g, "'").replace(/[“”„]/g, '"');
  // Upper-casing first also folds "ß" with "SS" and the two lower-case sigmas.
  return unifiedName.toUpperCase().toLowerCase();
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
    .map((word) => word.replace(/[^a-z0-9]/g, (character) => ASCII_SPELLINGS[character] ?? ""));
  const candidates = [words[0] ?? "", words.join("")];
  const username = candidates.find((candidate) => candidate.length >= LIMITS.usernameMinLength);
  return username?.slice(0, SUGGESTED_USERNAME_LENGTH) ?? "player";
}
