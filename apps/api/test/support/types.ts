import type { z } from "zod";
import type { sessionSchema, userSchema } from "../../src/routes/schemas/accounts";
import type * as competitions from "../../src/routes/schemas/competitions";
import type { invitationSchema } from "../../src/routes/schemas/invitations";
import type * as matches from "../../src/routes/schemas/matches";
import type * as players from "../../src/routes/schemas/players";

/** `Value` after JSON.stringify and JSON.parse. */
type Serialized<Value> = Value extends Date
  ? string
  : Value extends object
    ? { [Key in keyof Value]: Serialized<Value[Key]> }
    : Value;

type Body<Schema extends z.ZodType> = Serialized<z.output<Schema>>;

export type List<Item> = { items: Item[]; nextCursor: string | null };
export type User = Body<typeof userSchema>;
export type Session = Body<typeof sessionSchema>;
export type Competition = Body<typeof competitions.competitionSchema>;
export type Invitation = Body<typeof invitationSchema>;
export type Match = Body<typeof matches.matchSchema>;
export type VoidPreview = Body<typeof matches.voidPreviewSchema>;
export type Player = Body<typeof players.playerSchema>;
export type PlayerDetail = Body<typeof players.playerDetailSchema>;
export type RatingHistory = Body<typeof players.ratingHistorySchema>;
export type Ratings = Body<typeof players.ratingsSchema>;
export type LeaderboardEntry = Body<typeof players.leaderboardSchema>["items"][number];

export type CompetitionInput = z.input<typeof competitions.competitionInputSchema>;
export type CompetitionChanges = z.input<typeof competitions.competitionChangesSchema>;
export type DuplicationInput = z.input<typeof competitions.duplicationInputSchema>;
export type MatchInput = z.input<typeof matches.matchInputSchema>;
export type PlayerChanges = z.input<typeof players.playerChangesSchema>;
