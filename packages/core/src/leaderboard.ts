export const PROVISIONAL_RD = 110;
const IDLE_MS = 90 * 24 * 60 * 60 * 1000;

export function isProvisional(rd: number | null): boolean {
  return rd !== null && rd > PROVISIONAL_RD;
}

/** Whether a player's last match is more than 90 days older than the competition's latest. */
export function isIdle(lastPlayedAt: Date, competitionLastPlayedAt: Date): boolean {
  return competitionLastPlayedAt.getTime() - lastPlayedAt.getTime() > IDLE_MS;
}

/** The difference of the rounded ratings, so that the numbers on a screen add up. */
export function getDisplayedChange(before: number, after: number): number {
  return Math.round(after) - Math.round(before);
}

/**
 * Sorts players best first. Equal rounded ratings share a rank. Players without a match come
 * last, in input order and without a rank.
 */
export function rankPlayers<Player extends { rating: number; played: number }>(
  players: readonly Player[],
): (Player & { rank: number | null })[] {
  const rated = players.filter((player) => player.played > 0).sort((a, b) => b.rating - a.rating);
  const unrated = players.filter((player) => player.played === 0);

  let rank = 0;
  const ranked = rated.map((player, index) => {
    const previous = rated[index - 1];
    if (!previous || Math.round(previous.rating) !== Math.round(player.rating)) rank = index + 1;
    return { ...player, rank };
  });
  return [...ranked, ...unrated.map((player) => ({ ...player, rank: null }))];
}
