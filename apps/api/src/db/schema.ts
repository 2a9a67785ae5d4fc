import {
  MODES,
  OUTCOMES,
  REPORTING_POLICIES,
  ROLES,
  SCORE_ORDERS,
  SYSTEMS,
  type MatchSide,
  type RatingParams,
} from "@laurel/core";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  json,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";

// Millisecond precision, so that an instant survives a round trip through Date.
const INSTANT = { withTimezone: true, precision: 3 } as const;
const CASCADE = { onDelete: "cascade" } as const;

export const ratingSystem = pgEnum("rating_system", SYSTEMS);
export const competitionMode = pgEnum("competition_mode", MODES);
export const reportingPolicy = pgEnum("reporting_policy", REPORTING_POLICIES);
export const playerRole = pgEnum("player_role", ROLES);
export const scoreOrder = pgEnum("score_order", SCORE_ORDERS);
export const matchOutcome = pgEnum("match_outcome", OUTCOMES);
export const matchStatus = pgEnum("match_status", ["pending", "confirmed", "rejected", "voided"]);
export const invitationStatus = pgEnum("invitation_status", [
  "pending",
  "accepted",
  "declined",
  "revoked",
]);

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique("users_email_unique"),
  username: text().notNull().unique("users_username_unique"),
  displayName: text().notNull(),
  /** Null for an account that signs in with Google only. */
  passwordHash: text(),
  googleSubject: text().unique("users_google_subject_unique"),
  /** Set once Google or a reset code has proven the address. */
  emailVerified: boolean().notNull().default(false),
  /** Null means the server's default. */
  rateLimitPerMinute: integer(),
  createdAt: timestamp(INSTANT).notNull(),
  deletionRequestedAt: timestamp(INSTANT),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index("sessions_by_user").on(table.userId)],
);

export const passwordResetCodes = pgTable("password_reset_codes", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, CASCADE),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});

/** The layout that rate-limiter-flexible expects. A migration makes the table unlogged. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

export const competitions = pgTable(
  "competitions",
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    description: text(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    system: ratingSystem().notNull(),
    params: jsonb().$type<RatingParams>().notNull(),
    mode: competitionMode().notNull(),
    reportingPolicy: reportingPolicy().notNull(),
    archived: boolean().notNull().default(false),
    /** Confirmed matches. Stored so that no read has to count a long history. */
    matchCount: integer().notNull().default(0),
    lastSeq: integer().notNull().default(0),
    /** How the last match was entered. Null means by placement. */
    lastScoreOrder: scoreOrder(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index("competitions_by_owner").on(table.ownerId)],
);

export const players = pgTable(
  "players",
  {
    id: uuid().primaryKey().defaultRandom(),
    competitionId: uuid()
      .notNull()
      .references(() => competitions.id, CASCADE),
    userId: uuid().references(() => users.id),
    /** The account behind an unlinked player, so that rejoining and account deletion find it. */
    formerUserId: uuid().references(() => users.id),
    name: text().notNull(),
    /** Null for a deleted account's player, whose name need not be unique. */
    nameKey: text(),
    role: playerRole().notNull().default("member"),
    active: boolean().notNull().default(true),
    rating: doublePrecision().notNull(),
    rd: doublePrecision(),
    vol: doublePrecision(),
    played: integer().notNull().default(0),
    wins: integer().notNull().default(0),
    draws: integer().notNull().default(0),
    losses: integer().notNull().default(0),
    /** The rating before the player's last match. */
    previousRating: doublePrecision(),
    lastPlayedAt: timestamp(INSTANT),
  },
  (table) => [
    uniqueIndex("players_name_unique").on(table.competitionId, table.nameKey),
    uniqueIndex("players_user_unique")
      .on(table.userId, table.competitionId)
      .where(sql`user_id is not null`),
    uniqueIndex("players_owner_unique")
      .on(table.competitionId)
      .where(sql`role = 'owner'`),
    index("players_by_former_user")
      .on(table.formerUserId)
      .where(sql`former_user_id is not null`),
  ],
);

export const invitations = pgTable(
  "invitations",
  {
    id: uuid().primaryKey().defaultRandom(),
    competitionId: uuid()
      .notNull()
      .references(() => competitions.id, CASCADE),
    inviteeUserId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    playerId: uuid().references(() => players.id, CASCADE),
    invitedBy: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    status: invitationStatus().notNull().default("pending"),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    uniqueIndex("invitations_pending_unique")
      .on(table.inviteeUserId, table.competitionId)
      .where(sql`status = 'pending'`),
    index("invitations_by_competition").on(table.competitionId),
    index("invitations_by_player").on(table.playerId),
  ],
);

export const matches = pgTable(
  "matches",
  {
    /** Chosen by the client, so it is unique only within a competition. */
    id: uuid().notNull(),
    competitionId: uuid()
      .notNull()
      .references(() => competitions.id, CASCADE),
    playedAt: timestamp(INSTANT).notNull(),
    seq: integer().notNull(),
    /** A correction inherits `seq` and increments this. */
    revision: integer().notNull(),
    status: matchStatus().notNull(),
    /** Immutable. Embedded, and as json, so that a replay reads it without a join or a conversion. */
    sides: json().$type<MatchSide[]>().notNull(),
    scoreOrder: scoreOrder(),
    /** Tells a retried submit from a different match with the same id. */
    inputHash: text().notNull(),
    correctedMatchId: uuid(),
    createdAt: timestamp(INSTANT).notNull(),
    // The three actors are player ids. A player is deleted only with its competition, and foreign
    // keys here would make that deletion scan the matches once per player.
    enteredBy: uuid().notNull(),
    reviewedBy: uuid(),
    reviewedAt: timestamp(INSTANT),
    voidedBy: uuid(),
    voidedAt: timestamp(INSTANT),
    voidReason: text(),
  },
  (table) => [
    primaryKey({ name: "matches_pkey", columns: [table.id, table.competitionId] }),
    uniqueIndex("matches_in_order").on(
      table.competitionId,
      table.playedAt,
      table.seq,
      table.revision,
    ),
    index("matches_by_status").on(
      table.competitionId,
      table.status,
      table.playedAt,
      table.seq,
      table.revision,
    ),
  ],
);

/** One row per participant of `matches.sides`, for reading a player's matches in order. */
export const sideMembers = pgTable(
  "side_members",
  {
    matchId: uuid().notNull(),
    competitionId: uuid().notNull(),
    playerId: uuid()
      .notNull()
      .references(() => players.id, CASCADE),
    sideIndex: integer().notNull(),
    placement: integer().notNull(),
    playedAt: timestamp(INSTANT).notNull(),
    seq: integer().notNull(),
    revision: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.matchId, table.playerId] }),
    foreignKey({
      name: "side_members_match_fk",
      columns: [table.matchId, table.competitionId],
      foreignColumns: [matches.id, matches.competitionId],
    }).onDelete("cascade"),
    index("side_members_by_player").on(table.playerId, table.playedAt, table.seq, table.revision),
  ],
);

/**
 * Derived by replay. Each row holds the player's whole standing after the match, so a replay can
 * resume from it. Foreign keys or a third index would dominate the time of a replay.
 */
export const ratingChanges = pgTable(
  "rating_changes",
  {
    competitionId: uuid().notNull(),
    matchId: uuid().notNull(),
    playerId: uuid().notNull(),
    playedAt: timestamp(INSTANT).notNull(),
    seq: integer().notNull(),
    outcome: matchOutcome().notNull(),
    before: doublePrecision().notNull(),
    after: doublePrecision().notNull(),
    rdBefore: doublePrecision(),
    rdAfter: doublePrecision(),
    volAfter: doublePrecision(),
    wins: integer().notNull(),
    draws: integer().notNull(),
    losses: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.playerId, table.playedAt, table.seq] }),
    index("rating_changes_in_order").on(table.competitionId, table.playedAt, table.seq),
  ],
);

export type UserRow = typeof users.$inferSelect;
export type CompetitionRow = typeof competitions.$inferSelect;
export type PlayerRow = typeof players.$inferSelect;
export type InvitationRow = typeof invitations.$inferSelect;
export type MatchRow = typeof matches.$inferSelect;
export type RatingChangeRow = typeof ratingChanges.$inferSelect;
