import type { SystemName } from "@laurel/core";
import type { Random } from "../../dev/random";
import type { CompetitionClient } from "./competition-client";
import { addMember, addPlayers, createCompetition } from "./factories";
import { createRandomMatch } from "./match-inputs";

/** A team competition under the approval policy, and the match ids that the server has returned. */
export type History = {
  owner: CompetitionClient;
  member: CompetitionClient;
  playerIds: string[];
  /** The ids that no operation has taken yet, so that concurrent operations never share one. */
  confirmedIds: string[];
  pendingIds: string[];
  acknowledgedIds: string[];
};

export async function createEmptyHistory(system: SystemName): Promise<History> {
  const owner = await createCompetition({ system, mode: "team", reportingPolicy: "approval" });
  return {
    owner,
    member: await addMember(owner),
    playerIds: await addPlayers(owner, 8),
    confirmedIds: [],
    pendingIds: [],
    acknowledgedIds: [],
  };
}

/** Appends, back-dates, reports, approves, voids or corrects a match. */
export async function applyRandomOperation(history: History, random: Random): Promise<void> {
  const { owner, member, confirmedIds, pendingIds, acknowledgedIds } = history;
  const input = createRandomMatch(random, history.playerIds);

  function takeId(ids: string[]): string {
    return ids.splice(random.getInteger(ids.length), 1)[0]!;
  }

  function recordMatch(ids: string[], { id }: { id: string }): void {
    ids.push(id);
    acknowledgedIds.push(id);
  }

  const [operation] = random.pickItems(
    ["append", "backDate", "backDate", "report", "approve", "void", "correct"],
    1,
  );
  if (operation === "void" && confirmedIds.length > 0) {
    await owner.voidMatch(takeId(confirmedIds));
  } else if (operation === "correct" && confirmedIds.length > 0) {
    recordMatch(confirmedIds, await owner.correctMatch(takeId(confirmedIds), input));
  } else if (operation === "approve" && pendingIds.length > 0) {
    confirmedIds.push((await owner.approveMatch(takeId(pendingIds))).id);
  } else if (operation === "report") {
    input.sides[0]!.playerIds.push(member.playerId);
    recordMatch(pendingIds, await member.submitMatch(input));
  } else {
    const playedAt = operation === "append" ? undefined : input.playedAt;
    recordMatch(confirmedIds, await owner.submitMatch({ ...input, playedAt }));
  }
}
