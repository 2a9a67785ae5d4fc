import type { Actor, Match, MatchSide } from "@/api/generated/types.gen";

// Plain objects for the tests of pure modules. A player's id is their name.

export function createActor(name: string): Actor {
  return { playerId: name, name };
}

export function createSide(
  names: string[],
  placement: number,
  score: number | null = null,
): MatchSide {
  const members = names.map((name) => ({ ...createActor(name), ratingChange: null }));
  return { placement, score, members };
}

export function createMatch(overrides: Partial<Match> = {}): Match {
  return {
    id: "match",
    playedAt: "2024-03-08T12:00:00.000Z",
    seq: 1,
    status: "confirmed",
    scoreOrder: null,
    sides: [createSide(["Ada"], 1), createSide(["Ben"], 2)],
    correctedMatchId: null,
    createdAt: "2024-03-08T12:00:00.000Z",
    enteredBy: createActor("Ada"),
    reviewedBy: null,
    reviewedAt: null,
    voidedBy: null,
    voidedAt: null,
    voidReason: null,
    ...overrides,
  };
}
