/** A player's stored rating. `rd` and `vol` are null in systems that lack them. */
export type RatingState = { rating: number; rd: number | null; vol: number | null };

/** A player or a team's composite, as it enters a rating period. */
export type Competitor = { rating: number; rd: number; vol: number };

/** `score` is 1 for a win over `opponent`, 0.5 for a draw and 0 for a loss. */
export type Pairing = { opponent: Competitor; score: number };

export type RatingUpdate = { delta: number; rd: number | null; vol: number | null };

export type RatingSystem = {
  initialState: RatingState;
  /** Returns the RD with which a participant enters a match. */
  inflateRd(rd: number): number;
  computeUpdate(competitor: Competitor, pairings: readonly Pairing[]): RatingUpdate;
};
