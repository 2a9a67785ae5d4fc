const MINUS_SIGN = "\u2212";
// toLocaleString would build a native formatter on every call, which is slow in Hermes.
const countFormat = new Intl.NumberFormat("en-US");

/** Formats a score or parameter as entered, with a true minus sign. */
export function formatNumber(value: number): string {
  return String(value).replace("-", MINUS_SIGN);
}

export function formatRating(rating: number): string {
  return formatNumber(Math.round(rating));
}

export function formatRd(rd: number): string {
  return `RD ${Math.round(rd)}`;
}

export function formatChange(change: number): string {
  if (change === 0) return "±0";
  return change > 0 ? `+${change}` : formatNumber(change);
}

/** The screen-reader form of formatChange. */
export function describeChange(change: number): string {
  if (change === 0) return "unchanged";
  return `${change > 0 ? "up" : "down"} ${Math.abs(change)}`;
}

export function formatPercent(probability: number): string {
  return `${Math.round(probability * 100)}%`;
}

// Hermes has no Intl.PluralRules.
export function formatOrdinal(rank: number): string {
  const isTeen = rank % 100 >= 11 && rank % 100 <= 13;
  const suffix = isTeen ? "th" : (["th", "st", "nd", "rd"][rank % 10] ?? "th");
  return `${rank}${suffix}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** Parses a decimal with a point or a comma. Returns null unless the whole text is a number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(",", ".").replace(MINUS_SIGN, "-");
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

export type WinRecord = { wins: number; draws: number; losses: number };

export function formatRecord({ wins, draws, losses }: WinRecord): string {
  return `${wins}–${draws}–${losses}`;
}

/** The screen-reader form of formatRecord. */
export function describeRecord({ wins, draws, losses }: WinRecord): string {
  return [
    formatCount(wins, "win"),
    formatCount(draws, "draw"),
    formatCount(losses, "loss", "losses"),
  ].join(", ");
}
