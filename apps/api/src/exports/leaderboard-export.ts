import type { Database } from "../db/database";
import { getLeaderboard } from "../players/leaderboard";
import { formatInstant, roundRating, type CsvWriter } from "./csv";

const HEADER = [
  "Rank",
  "Player",
  "Rating",
  "RD",
  "Provisional",
  "Games",
  "Wins",
  "Draws",
  "Losses",
  "Last played (UTC)",
];

export async function exportLeaderboard(
  database: Database,
  competitionId: string,
  writeRows: CsvWriter,
): Promise<void> {
  const entries = await getLeaderboard(database, competitionId);
  const rows = entries.map((entry) => [
    entry.rank,
    entry.name,
    roundRating(entry.rating),
    roundRating(entry.rd),
    entry.provisional ? "yes" : "no",
    entry.played,
    entry.wins,
    entry.draws,
    entry.losses,
    formatInstant(entry.lastPlayedAt),
  ]);
  await writeRows([[HEADER], rows]);
}
