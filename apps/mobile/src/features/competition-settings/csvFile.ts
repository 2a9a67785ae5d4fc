import { getLocalDayKey } from "@/format/dates";
import type { SharedFile } from "@/services/types";

const BYTE_ORDER_MARK = "\uFEFF";

export type ExportKind = "leaderboard" | "matches";

type CsvFileInput = { competitionName: string; kind: ExportKind; csv: string; exportedAt: Date };

export function createCsvFile({
  competitionName,
  kind,
  csv,
  exportedAt,
}: CsvFileInput): SharedFile {
  // Keeps the letters of any script, and no ASCII character that is special in a path or URL.
  const words = competitionName.split(/[^\w\u00C0-\uFFFF]+/).filter(Boolean);
  return {
    name: `${[...words, kind, getLocalDayKey(exportedAt)].join("-")}.csv`,
    mimeType: "text/csv",
    // Spreadsheets need the mark to read UTF-8, and decoding a response may have dropped it.
    content: csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
  };
}
