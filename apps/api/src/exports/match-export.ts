import { getDisplayedChange } from "@laurel/core";
import { Semaphore } from "async-mutex";
import { withSnapshot, type Database, type Transaction } from "../db/database";
import { loadMatchDetails, type MatchDetails } from "../matches/details";
import { readAllMatches } from "../matches/listing";
import { formatInstant, roundRating, type CsvRow, type CsvWriter } from "./csv";

const HEADER = [
  "Match",
  "Played (UTC)",
  "Status",
  "Side",
  "Placement",
  "Score",
  "Player",
  "Rating before",
  "Rating after",
  "Change",
  "RD after",
  "Entered by",
  "Void reason",
];

// An export holds a connection for as long as its client downloads, so only a few run at once.
const exportSlots = new Semaphore(4);

export function exportMatches(
  database: Database,
  competitionId: string,
  writeRows: CsvWriter,
): Promise<void> {
  return exportSlots.runExclusive(() =>
    withSnapshot(database, (transaction) => writeRows(readRows(transaction, competitionId))),
  );
}

async function* readRows(
  transaction: Transaction,
  competitionId: string,
): AsyncGenerator<CsvRow[]> {
  yield [HEADER];
  for await (const matchRows of readAllMatches(transaction, competitionId)) {
    yield (await loadMatchDetails(transaction, competitionId, matchRows)).flatMap(toCsvRows);
  }
}

function toCsvRows(match: MatchDetails): CsvRow[] {
  return match.sides.flatMap((side, sideIndex) =>
    side.members.map(({ name, ratingChange: change }) => [
      match.id,
      formatInstant(match.playedAt),
      match.status,
      sideIndex + 1,
      side.placement,
      side.score,
      name,
      roundRating(change?.before),
      roundRating(change?.after),
      change && getDisplayedChange(change.before, change.after),
      roundRating(change?.rdAfter),
      match.enteredBy.name,
      match.voidReason,
    ]),
  );
}
