import { pipeline } from "node:stream/promises";
import { stringify } from "csv-stringify";
import type { Response } from "express";

export type CsvRow = (string | number | null)[];

/** Receives the header row, then the data rows. */
export type CsvWriter = (rows: Iterable<CsvRow> | AsyncIterable<CsvRow>) => Promise<void>;

const STALLED_CLIENT_TIMEOUT_MS = 30_000;

export async function sendCsv(
  response: Response,
  fileName: string,
  rows: Parameters<CsvWriter>[0],
): Promise<void> {
  response.attachment(fileName).setTimeout(STALLED_CLIENT_TIMEOUT_MS);
  // Spreadsheets read UTF-8 only after a byte order mark, and run text that starts like a formula.
  const csvStream = stringify({
    bom: true,
    escape_formulas: true,
    record_delimiter: "windows",
    quoted_match: /[\r\n;\t]/,
  });
  await pipeline(rows, csvStream, response);
}

export function roundRating(value: number | null | undefined): number | null {
  return typeof value === "number" ? Math.round(value) : null;
}

/** UTC in the form that spreadsheets read as a date and time. */
export function formatInstant(instant: Date | null): string | null {
  return instant && instant.toISOString().slice(0, 19).replace("T", " ");
}
