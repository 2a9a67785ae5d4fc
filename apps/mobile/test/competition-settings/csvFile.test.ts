import { createCsvFile } from "@/features/competition-settings/csvFile";

const INPUT = {
  competitionName: "Chess",
  kind: "matches",
  csv: "Name",
  exportedAt: new Date(2026, 0, 8),
} as const;

it("restores a byte order mark that decoding dropped", () => {
  expect(createCsvFile(INPUT).content).toBe("\uFEFFName");
});

it("adds no second byte order mark", () => {
  expect(createCsvFile({ ...INPUT, csv: "\uFEFFName" }).content).toBe("\uFEFFName");
});

it.each([
  ["Office Table Tennis", "Office-Table-Tennis-matches-2026-01-08.csv"],
  ["../2v2: 50% #1?", "2v2-50-1-matches-2026-01-08.csv"],
  ["Échecs 将棋", "Échecs-将棋-matches-2026-01-08.csv"],
  ["???", "matches-2026-01-08.csv"],
])("names the export of %j %s", (competitionName, expectedName) => {
  expect(createCsvFile({ ...INPUT, competitionName }).name).toBe(expectedName);
});
