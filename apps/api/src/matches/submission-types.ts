import type { ScoreOrder, SideDraft } from "@laurel/core";
import type { MatchRow } from "../db/schema";

export type MatchInput = {
  id?: string;
  playedAt?: Date;
  scoreOrder?: ScoreOrder;
  sides: SideDraft[];
};

export type Submission = {
  input: MatchInput;
  /** Where `input` is in the request's body, for field errors: "", "match." or "matches.3.". */
  pathPrefix: string;
  /** The match that this one corrects. */
  original?: MatchRow;
};
