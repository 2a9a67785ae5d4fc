import type { Actor, Match } from "@/api/generated/types.gen";
import { getStatusLabel } from "../matchTexts";

export type MatchEvent = { title: string; time: string; note?: string | null };

function getReviewVerb(match: Match): string {
  return match.status === "rejected" ? getStatusLabel(match) : "Approved";
}

/** Who entered, reviewed and voided the match, oldest first. */
export function listMatchEvents(match: Match, ownPlayerId: string): MatchEvent[] {
  function formatTitle(verb: string, actor: Actor): string {
    return `${verb} by ${actor.playerId === ownPlayerId ? "you" : actor.name}`;
  }

  const entryVerb = match.correctedMatchId ? "Entered as a correction" : "Entered";
  const events: MatchEvent[] = [
    { title: formatTitle(entryVerb, match.enteredBy), time: match.createdAt },
  ];
  if (match.reviewedBy && match.reviewedAt) {
    const title = formatTitle(getReviewVerb(match), match.reviewedBy);
    events.push({ title, time: match.reviewedAt });
  }
  if (match.voidedBy && match.voidedAt) {
    const title = formatTitle("Voided", match.voidedBy);
    events.push({ title, time: match.voidedAt, note: match.voidReason });
  }
  return events;
}
