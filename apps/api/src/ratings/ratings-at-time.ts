import type { Context } from "../context";
import { withSnapshot } from "../db/database";
import type { CompetitionRow } from "../db/schema";
import { createNotFoundError } from "../errors";
import { getMatchRow } from "../matches/storage";
import { findPlayers } from "../players/roster";
import { getEarliestPosition, getPosition, MAX_SEQ } from "./position";
import { advanceStandings, countMatches } from "./rating-changes";
import { loadStandings, type Standing } from "./standings";

type RatingsQuery = { playerIds: string[]; asOfTime?: Date; correctedMatchId?: string };
type RatingsAtTime = { items: (Standing & { playerId: string })[]; laterMatchCount: number };

/** Returns the states from which a new match, or a correction, played at `asOfTime` is rated. */
export function getRatingsAtTime(
  context: Context,
  competition: CompetitionRow,
  { playerIds, asOfTime, correctedMatchId }: RatingsQuery,
): Promise<RatingsAtTime> {
  return withSnapshot(context.database, async (transaction) => {
    const knownPlayers = await findPlayers(transaction, competition.id, playerIds);
    const unknownId = playerIds.find((playerId) => !knownPlayers.has(playerId));
    if (unknownId) throw createNotFoundError("player", unknownId);

    const original = correctedMatchId
      ? await getMatchRow(transaction, competition.id, correctedMatchId)
      : undefined;
    const target = {
      playedAt: asOfTime ?? original?.playedAt ?? context.getCurrentTime(),
      seq: original?.seq ?? MAX_SEQ,
    };

    // When a correction moves a match later, the matches in between are rated without it.
    const start = getEarliestPosition([target, original ?? target]);
    const end = getPosition(target);
    const standings = await loadStandings(transaction, competition, playerIds, start);
    await advanceStandings(
      transaction,
      competition,
      { start, end, excludedMatchId: correctedMatchId },
      standings,
    );

    return {
      items: playerIds.map((playerId) => ({ playerId, ...standings.get(playerId)! })),
      laterMatchCount: await countMatches(transaction, competition.id, {
        start: end,
        excludedMatchId: correctedMatchId,
      }),
    };
  });
}
