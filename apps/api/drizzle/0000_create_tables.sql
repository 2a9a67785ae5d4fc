CREATE TYPE "public"."competition_mode" AS ENUM('individual', 'team');--> statement-breakpoint
CREATE TYPE "public"."invitation_status" AS ENUM('pending', 'accepted', 'declined', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."match_outcome" AS ENUM('win', 'draw', 'loss');--> statement-breakpoint
CREATE TYPE "public"."match_status" AS ENUM('pending', 'confirmed', 'rejected', 'voided');--> statement-breakpoint
CREATE TYPE "public"."player_role" AS ENUM('owner', 'admin', 'member');--> statement-breakpoint
CREATE TYPE "public"."rating_system" AS ENUM('elo', 'glicko1', 'glicko2');--> statement-breakpoint
CREATE TYPE "public"."reporting_policy" AS ENUM('admins', 'approval', 'open');--> statement-breakpoint
CREATE TYPE "public"."score_order" AS ENUM('descending', 'ascending');--> statement-breakpoint
CREATE TABLE "competitions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"description" text,
	"owner_id" uuid NOT NULL,
	"system" "rating_system" NOT NULL,
	"params" jsonb NOT NULL,
	"mode" "competition_mode" NOT NULL,
	"reporting_policy" "reporting_policy" NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"match_count" integer DEFAULT 0 NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_score_order" "score_order",
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"competition_id" uuid NOT NULL,
	"invitee_user_id" uuid NOT NULL,
	"player_id" uuid,
	"invited_by" uuid NOT NULL,
	"status" "invitation_status" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid NOT NULL,
	"competition_id" uuid NOT NULL,
	"played_at" timestamp (3) with time zone NOT NULL,
	"seq" integer NOT NULL,
	"revision" integer NOT NULL,
	"status" "match_status" NOT NULL,
	"sides" json NOT NULL,
	"score_order" "score_order",
	"input_hash" text NOT NULL,
	"corrected_match_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"entered_by" uuid NOT NULL,
	"reviewed_by" uuid,
	"reviewed_at" timestamp (3) with time zone,
	"voided_by" uuid,
	"voided_at" timestamp (3) with time zone,
	"void_reason" text,
	CONSTRAINT "matches_pkey" PRIMARY KEY("id","competition_id")
);
--> statement-breakpoint
CREATE TABLE "password_reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "players" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"competition_id" uuid NOT NULL,
	"user_id" uuid,
	"former_user_id" uuid,
	"name" text NOT NULL,
	"name_key" text,
	"role" "player_role" DEFAULT 'member' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"rating" double precision NOT NULL,
	"rd" double precision,
	"vol" double precision,
	"played" integer DEFAULT 0 NOT NULL,
	"wins" integer DEFAULT 0 NOT NULL,
	"draws" integer DEFAULT 0 NOT NULL,
	"losses" integer DEFAULT 0 NOT NULL,
	"previous_rating" double precision,
	"last_played_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "rating_changes" (
	"competition_id" uuid NOT NULL,
	"match_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	"played_at" timestamp (3) with time zone NOT NULL,
	"seq" integer NOT NULL,
	"outcome" "match_outcome" NOT NULL,
	"before" double precision NOT NULL,
	"after" double precision NOT NULL,
	"rd_before" double precision,
	"rd_after" double precision,
	"vol_after" double precision,
	"wins" integer NOT NULL,
	"draws" integer NOT NULL,
	"losses" integer NOT NULL,
	CONSTRAINT "rating_changes_player_id_played_at_seq_pk" PRIMARY KEY("player_id","played_at","seq")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "side_members" (
	"match_id" uuid NOT NULL,
	"competition_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	"side_index" integer NOT NULL,
	"placement" integer NOT NULL,
	"played_at" timestamp (3) with time zone NOT NULL,
	"seq" integer NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "side_members_match_id_player_id_pk" PRIMARY KEY("match_id","player_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"username" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text,
	"google_subject" text,
	"email_verified" boolean DEFAULT false NOT NULL,
	"rate_limit_per_minute" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_username_unique" UNIQUE("username"),
	CONSTRAINT "users_google_subject_unique" UNIQUE("google_subject")
);
--> statement-breakpoint
ALTER TABLE "competitions" ADD CONSTRAINT "competitions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invitee_user_id_users_id_fk" FOREIGN KEY ("invitee_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_codes" ADD CONSTRAINT "password_reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "players" ADD CONSTRAINT "players_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "players" ADD CONSTRAINT "players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "players" ADD CONSTRAINT "players_former_user_id_users_id_fk" FOREIGN KEY ("former_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "side_members" ADD CONSTRAINT "side_members_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "side_members" ADD CONSTRAINT "side_members_match_fk" FOREIGN KEY ("match_id","competition_id") REFERENCES "public"."matches"("id","competition_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "competitions_by_owner" ON "competitions" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_pending_unique" ON "invitations" USING btree ("invitee_user_id","competition_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "invitations_by_competition" ON "invitations" USING btree ("competition_id");--> statement-breakpoint
CREATE INDEX "invitations_by_player" ON "invitations" USING btree ("player_id");--> statement-breakpoint
CREATE UNIQUE INDEX "matches_in_order" ON "matches" USING btree ("competition_id","played_at","seq","revision");--> statement-breakpoint
CREATE INDEX "matches_by_status" ON "matches" USING btree ("competition_id","status","played_at","seq","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "players_name_unique" ON "players" USING btree ("competition_id","name_key");--> statement-breakpoint
CREATE UNIQUE INDEX "players_user_unique" ON "players" USING btree ("user_id","competition_id") WHERE user_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "players_owner_unique" ON "players" USING btree ("competition_id") WHERE role = 'owner';--> statement-breakpoint
CREATE INDEX "players_by_former_user" ON "players" USING btree ("former_user_id") WHERE former_user_id is not null;--> statement-breakpoint
CREATE INDEX "rating_changes_in_order" ON "rating_changes" USING btree ("competition_id","played_at","seq");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "side_members_by_player" ON "side_members" USING btree ("player_id","played_at","seq","revision");