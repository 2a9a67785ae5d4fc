import { groupByDay } from "@/features/matches/list/groupByDay";
import { createMatch } from "../support/matchObjects";

it("starts a new group at local midnight", () => {
  const matches = [
    createMatch({ id: "c", playedAt: new Date(2024, 2, 8, 23, 59).toISOString() }),
    createMatch({ id: "b", playedAt: new Date(2024, 2, 8, 0, 0).toISOString() }),
    createMatch({ id: "a", playedAt: new Date(2024, 2, 7, 23, 59).toISOString() }),
  ];

  expect(groupByDay(matches)).toMatchObject([
    { day: new Date(2024, 2, 8) },
    { key: "c" },
    { key: "b" },
    { day: new Date(2024, 2, 7) },
    { key: "a" },
  ]);
});
