import fc from "fast-check";
import { expect, it } from "vitest";
import {
  getNameKey,
  normalizeName,
  normalizeUsername,
  suggestUsername,
  USERNAME_PATTERN,
} from "../src";

it("trims a name and collapses its spaces", () => {
  expect(normalizeName("  Fela \t Kuti\n")).toBe("Fela Kuti");
});

it("composes a name's accents", () => {
  expect(normalizeName("Zoe\u0308")).toBe("Zo\u00eb");
});

it("removes the invisible characters of pasted text", () => {
  expect(normalizeName("\u202aFela \u200b Kuti\u202c")).toBe("Fela Kuti");
});

it("keeps the joiner of an emoji sequence", () => {
  expect(normalizeName("\u{1f469}\u200d\u{1f680}")).toBe("\u{1f469}\u200d\u{1f680}");
});

it.each([
  ["Fela", "fela "],
  ["Zo\u00eb", "ZOE\u0308"],
  ["Strauß", "STRAUSS"],
  ["O'Brien", "O\u2019Brien"],
  ['"Ace" Lee', "\u201cAce\u201d Lee"],
  ["Οδυσσευς", "οδυσσευσ"],
])("gives %j and %j the same key", (name, otherName) => {
  expect(getNameKey(name)).toBe(getNameKey(otherName));
});

it("gives names that differ by an accent different keys", () => {
  expect(getNameKey("Zoë")).not.toBe(getNameKey("Zoe"));
});

it("accepts a username with spaces, capitals and a leading @", () => {
  expect(normalizeUsername(" @Maya.K ")).toBe("maya.k");
});

it.each([
  ["Tomás Reyes", "tomas"],
  ["Jo Li", "joli"],
  ["Søren", "soren"],
  ["Łukasz", "lukasz"],
  ["Strauß", "strauss"],
  ["山田太郎", "player"],
])("suggests for %j the username %j", (displayName, expected) => {
  expect(suggestUsername(displayName)).toBe(expected);
});

it("suggests a valid username for any display name", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "grapheme-ascii", maxLength: 40, size: "max" }),
      fc.string({ unit: "grapheme" }),
      (prefix, suffix) => {
        const username = suggestUsername(prefix + suffix);

        expect(username).toMatch(USERNAME_PATTERN);
        expect(username).toMatch(/^.{3,20}$/);
      },
    ),
    { seed: 1 },
  );
});
