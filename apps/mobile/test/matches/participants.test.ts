import { collapseParticipants, listParticipants } from "@/features/matches/participants";
import { createMatch, createSide } from "../support/matchObjects";

function getCollapsedNames(names: string[], focusPlayerId: string): string[] {
  const sides = names.map((name, index) => createSide([name], index + 1));
  return collapseParticipants(listParticipants(createMatch({ sides })), focusPlayerId).map(
    ({ name }) => name,
  );
}

it("lists the best placement first and marks each side's first member", () => {
  const sides = [createSide(["Cy"], 2), createSide(["Ada", "Ben"], 1)];

  expect(listParticipants(createMatch({ sides }))).toMatchObject([
    { name: "Ada", isFirstOfSide: true },
    { name: "Ben", isFirstOfSide: false },
    { name: "Cy", isFirstOfSide: true },
  ]);
});

it("takes the change from the rounded ratings", () => {
  const ratingChange = {
    before: 1500.4,
    after: 1500.6,
    rdBefore: null,
    rdAfter: null,
    volAfter: null,
  };
  const side = {
    placement: 1,
    score: null,
    members: [{ playerId: "Ada", name: "Ada", ratingChange }],
  };

  expect(listParticipants(createMatch({ sides: [side] }))).toMatchObject([{ change: 1 }]);
});

it("leaves a match of four players whole", () => {
  expect(getCollapsedNames(["A", "B", "C", "D"], "Z")).toEqual(["A", "B", "C", "D"]);
});

it("collapses a longer match to its best three", () => {
  expect(getCollapsedNames(["A", "B", "C", "D", "E"], "B")).toEqual(["A", "B", "C"]);
});

it("keeps the focused player in a collapsed match", () => {
  expect(getCollapsedNames(["A", "B", "C", "D", "E"], "E")).toEqual(["A", "B", "C", "E"]);
});
