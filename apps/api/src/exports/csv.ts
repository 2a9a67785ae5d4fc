import { pipeline } from "node:stream/promises";
import { stringify } from "csv-stringify/sync";
import type { Response } from "express";

export type CsvRow = (string | number | null)[];

/** Rows in batches. The first row is the header. */
type CsvBatches = Iterable<CsvRow[]> | AsyncIterable<CsvRow[]>;
export type CsvWriter = (batches: CsvBatches) => Promise<void>;

const STALLED_CLIENT_TIMEOUT_MS = 30_000;
const BYTE_ORDER_MARK = "\uFEFF";

export async function sendCsv(
  response: Response,
  fileName: string,
  batches: CsvBatches,
): Promise<void> {
  response.attachment(fileName).setTimeout(STALLED_CLIENT_TIMEOUT_MS);
  await pipeline(formatBatches(batches), response);
}

// Spreadsheets read UTF-8 only after a byte order mark, run text that starts like a formula, and
// in some locales split cells at semicolons.
async function* formatBatches(batches: CsvBatches): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  for await (const rows of batches) {
    yield stringify(rows, {
      escape_formulas: true,
      record_delimiter: "windows",
      quoted_match: ";",
    });
  }
}

export function roundRating(value: number | null | undefined): number | null {
  return typeof value === "number" ? Math.round(value) : null;
}

/** UTC in the form that spreadsheets read as a date and time. */
export function formatInstant(instant: Date | null): string | null {
  return instant && instant.toISOString().slice(0, 19).replace("T", " ");
}
