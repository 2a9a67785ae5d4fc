import type { Mode } from "./competition";
import { LIMITS } from "./limits";
import { getPlacementsFromScores, normalizePlacements, type ScoreOrder } from "./placements";

export type SideDraft = { playerIds: string[]; placement?: number; score?: number };
export type MatchDraft = { playedAt: Date; scoreOrder?: ScoreOrder; sides: readonly SideDraft[] };
export type MatchSide = { playerIds: string[]; placement: number; score: number | null };
export type MatchResult = { scoreOrder: ScoreOrder | null; sides: MatchSide[] };

export type MatchRules = {
  mode: Mode;
  now: Date;
  eligiblePlayerIds: ReadonlySet<string>;
  /** The reporter's own player, when the reporter may only enter matches they took part in. */
  requiredPlayerId?: string;
};

/** `path` is a dotted field path such as "sides.1.score". `message` is shown to users. */
export type ValidationIssue = { path: string; message: string };

export function validateMatch(match: MatchDraft, rules: MatchRules): ValidationIssue[] {
  const timeIssues = validatePlayedAt(match.playedAt, rules.now);
  const sizeIssues = validateSize(match.sides);
  if (sizeIssues.length > 0) return [...sizeIssues, ...timeIssues];
  return [...validatePlayers(match.sides, rules), ...validateResult(match.sides), ...timeIssues];
}

/** Derives the stored placements from a match that `validateMatch` accepts. */
export function resolveMatchResult(match: Omit<MatchDraft, "playedAt">): MatchResult {
  const scoreOrder = isEnteredByScore(match.sides) ? (match.scoreOrder ?? "descending") : null;
  const values = match.sides.map((side) => side.score ?? side.placement ?? Infinity);
  const placements = scoreOrder
    ? getPlacementsFromScores(values, scoreOrder)
    : normalizePlacements(values);
  const sides = match.sides.map((side, index) => ({
    playerIds: side.playerIds,
    placement: placements[index]!,
    score: side.score ?? null,
  }));
  return { scoreOrder, sides };
}

export function getParticipantIds(match: { sides: readonly SideDraft[] | MatchSide[] }): string[] {
  return match.sides.flatMap((side) => side.playerIds);
}

function isEnteredByScore(sides: readonly SideDraft[]): boolean {
  return sides.some((side) => side.score !== undefined);
}

function validateSize(sides: readonly SideDraft[]): ValidationIssue[] {
  if (sides.length < 2) return [{ path: "sides", message: "A match needs at least two sides" }];
  const limit = LIMITS.participantsPerMatch;
  if (sides.length > limit || getParticipantIds({ sides }).length > limit) {
    return [{ path: "sides", message: `A match can have at most ${limit} players` }];
  }
  return [];
}

function validatePlayers(sides: readonly SideDraft[], rules: MatchRules): ValidationIssue[] {
  const seenPlayerIds = new Set<string>();
  const issues: ValidationIssue[] = [];
  for (const [index, { playerIds }] of sides.entries()) {
    const message = getLineupMessage(playerIds, seenPlayerIds, rules);
    if (message) issues.push({ path: `sides.${index}.playerIds`, message });
    for (const playerId of playerIds) seenPlayerIds.add(playerId);
  }
  if (rules.requiredPlayerId && !seenPlayerIds.has(rules.requiredPlayerId)) {
    issues.push({ path: "sides", message: "You can only enter matches you played in" });
  }
  return issues;
}

function getLineupMessage(
  playerIds: readonly string[],
  seenPlayerIds: ReadonlySet<string>,
  rules: MatchRules,
): string | null {
  if (playerIds.length === 0) return "Choose a player for this side";
  if (playerIds.some((id) => seenPlayerIds.has(id))) return "A player can only be on one side";
  if (new Set(playerIds).size < playerIds.length) return "A player is on this side twice";
  if (rules.mode === "individual" && playerIds.length > 1) {
    return "This competition has one player per side";
  }
  if (playerIds.some((id) => !rules.eligiblePlayerIds.has(id))) {
    return "Only active players of this competition can play";
  }
  return null;
}

function validateResult(sides: readonly SideDraft[]): ValidationIssue[] {
  const field = isEnteredByScore(sides) ? "score" : "placement";
  return sides.flatMap((side, index) => {
    const message =
      field === "score" ? getScoreMessage(side) : getPlacementMessage(side, sides.length);
    return message ? [{ path: `sides.${index}.${field}`, message }] : [];
  });
}

function getScoreMessage({ score, placement }: SideDraft): string | null {
  if (placement !== undefined) return "Enter either scores or placements, not both";
  if (score === undefined) return "Enter a score";
  if (Number.isNaN(score)) return "Enter the score as a number";
  return Math.abs(score) > LIMITS.scoreMagnitude ? "This score is too large" : null;
}

function getPlacementMessage({ placement }: SideDraft, sideCount: number): string | null {
  if (placement === undefined) return sideCount === 2 ? "Choose who won" : "Choose a placement";
  const isInRange = Number.isInteger(placement) && placement >= 1 && placement <= sideCount;
  return isInRange ? null : `Placements go from 1 to ${sideCount}`;
}

function validatePlayedAt(playedAt: Date, now: Date): ValidationIssue[] {
  if (playedAt.getTime() > now.getTime() + LIMITS.futureMinutes * 60_000) {
    return [{ path: "playedAt", message: "The played time can't be in the future" }];
  }
  if (playedAt.getUTCFullYear() >= LIMITS.earliestYear) return [];
  return [{ path: "playedAt", message: `Choose a date in ${LIMITS.earliestYear} or later` }];
}
