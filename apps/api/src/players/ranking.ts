import { getDisplayedChange } from "@laurel/core";
import { sql } from "drizzle-orm";
import { players, type PlayerRow } from "../db/schema";

/**
 * A lateral subquery that summarizes the roster around a row of `players`, so that one player's
 * rank needs no transfer of the roster. The rank agrees with core's rankPlayers.
 */
export const ROSTER_SUMMARY = sql`(
  select count(*) filter (where active)::integer as player_count,
    count(*) filter (where active and played > 0)::integer as ranked_count,
    count(*) filter (where active and played > 0 and floor(rating + 0.5) > floor(players.rating + 0.5))::integer
      as higher_count,
    max(last_played_at) as last_played_at
  from players as other
  where competition_id = players.competition_id
) as roster`;

export const ROSTER_SUMMARY_FIELDS = {
  playerCount: sql<number>`roster.player_count`,
  rankedCount: sql<number>`roster.ranked_count`,
  rank: sql<
    number | null
  >`case when players.active and players.played > 0 then roster.higher_count + 1 end`,
  lastPlayedAt: sql`roster.last_played_at`.mapWith(players.lastPlayedAt),
};

export function getLastChange({
  previousRating,
  rating,
}: Pick<PlayerRow, "previousRating" | "rating">): number | null {
  return previousRating === null ? null : getDisplayedChange(previousRating, rating);
}
