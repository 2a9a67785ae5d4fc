type OptionalPart = string | false | null | undefined;

/** Joins the parts that are present into a line such as "Elo · teams · played today". */
export function joinDetails(...parts: OptionalPart[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the parts that are present into one accessibility label. */
export function joinLabelParts(...parts: OptionalPart[]): string {
  return parts.filter(Boolean).join(", ");
}

// Hermes has no Intl.ListFormat.
export function formatList(items: string[]): string {
  if (items.length <= 2) return items.join(" and ");
  return `${items.slice(0, -1).join(", ")} and ${items.slice(-1).join("")}`;
}

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? name;
}

export function getInitials(name: string): string {
  const words = splitWords(name);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  // Array.from splits by code point, which keeps a surrogate pair whole.
  return outerWords.map((word) => Array.from(word)[0]?.toUpperCase() ?? "").join("");
}
