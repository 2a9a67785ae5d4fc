import { DELETED_PLAYER_NAME } from "@laurel/core";
import type { Actor, Match, MatchStatus } from "@/api/generated/types.gen";
import { formatRelativeDateTime } from "@/format/dates";
import { formatCount, formatNumber } from "@/format/numbers";
import { formatList, getFirstName } from "@/format/text";

/** What a saved match and a previewed one have in common. */
type NamedSide = { placement: number; score: number | null; members: { name: string }[] };

const MAX_LISTED_NAME_COUNT = 3;
const MAX_FULL_NAMES_LENGTH = 28;

const STATUS_LABELS: Record<MatchStatus, string> = {
  pending: "Pending",
  confirmed: "Confirmed",
  rejected: "Rejected",
  voided: "Voided",
};

export function sortByPlacement<Side extends { placement: number }>(sides: Side[]): Side[] {
  return [...sides].sort((a, b) => a.placement - b.placement);
}

/** "Ada, Ben and Cy", or "Ada, Ben and 4 others". */
export function formatNames(members: { name: string }[]): string {
  const names = members.map(({ name }) => name);
  if (names.length <= MAX_LISTED_NAME_COUNT) return formatList(names);
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return formatList([...listedNames, formatCount(names.length - listedNames.length, "other")]);
}

function shortenName(name: string): string {
  return name === DELETED_PLAYER_NAME ? name : getFirstName(name);
}

export function formatFirstNames(members: { name: string }[]): string {
  return formatNames(members.map(({ name }) => ({ name: shortenName(name) })));
}

/** Falls back to first names when the full ones would crowd a sentence. */
function formatShortNames(members: { name: string }[]): string {
  const fullNames = formatNames(members);
  return fullNames.length <= MAX_FULL_NAMES_LENGTH ? fullNames : formatFirstNames(members);
}

/** "11–8". Null unless exactly two sides have scores. */
export function formatScoreline(sides: NamedSide[]): string | null {
  const scores = sortByPlacement(sides).flatMap(({ score }) => score ?? []);
  if (scores.length !== 2) return null;
  // A dash between negative numbers would read as another minus sign.
  return scores.map(formatNumber).join(scores.some((score) => score < 0) ? " to " : "–");
}

/** "Maya Chen wins", "Ada and Ben share first place", "Draw". */
export function formatOutcome(sides: NamedSide[]): string {
  const firstSides = sides.filter(({ placement }) => placement === 1);
  const winners = firstSides.flatMap(({ members }) => members);

  if (firstSides.length === sides.length) return "Draw";
  if (firstSides.length > 1) return `${formatShortNames(winners)} share first place`;
  return `${formatShortNames(winners)} ${winners.length === 1 ? "wins" : "win"}`;
}

/** "Maya Chen wins 11–8" */
export function formatHeadline(sides: NamedSide[]): string {
  const scoreline = formatScoreline(sides);
  return scoreline ? `${formatOutcome(sides)} ${scoreline}` : formatOutcome(sides);
}

/** Identifies a match in a sentence: "Maya Chen 11–9 Jonas Weber, today 12:15". */
export function formatSummary({ sides, playedAt }: Match, now = new Date()): string {
  const time = formatRelativeDateTime(playedAt, now);
  const [first, second] = sortByPlacement(sides);
  if (!first || !second || sides.length > 2) return `${formatHeadline(sides)}, ${time}`;

  const verb = first.placement === second.placement ? "drew with" : "beat";
  const result = formatScoreline(sides) ?? verb;
  return `${formatShortNames(first.members)} ${result} ${formatShortNames(second.members)}, ${time}`;
}

/** "you", or the actor's first name. */
export function formatActor(actor: Actor, ownPlayerId: string): string {
  return actor.playerId === ownPlayerId ? "you" : shortenName(actor.name);
}

/** The server stores a withdrawal as a rejection by whoever entered the match. */
export function getStatusLabel({ status, enteredBy, reviewedBy }: Match): string {
  const isWithdrawn = status === "rejected" && reviewedBy?.playerId === enteredBy.playerId;
  return isWithdrawn ? "Withdrawn" : STATUS_LABELS[status];
}

export function isStruckThrough({ status }: Match): boolean {
  return status === "voided" || status === "rejected";
}

/** Says why a voided or rejected match does not count. */
export function formatStatusNote(match: Match, ownPlayerId: string): string | null {
  if (match.voidedBy) {
    return `Voided by ${formatActor(match.voidedBy, ownPlayerId)}: ${match.voidReason}`;
  }
  if (match.status !== "rejected" || !match.reviewedBy) return null;
  return `${getStatusLabel(match)} by ${formatActor(match.reviewedBy, ownPlayerId)}`;
}
