import type { Competition } from "@/api/generated/types.gen";
import { addMember, createLadder, submitWin, type TestUser } from "../support/factories";
import { renderApp, type RenderedApp } from "../support/renderApp";

export type LadderWithMatch = Awaited<ReturnType<typeof createLadder>> & {
  matchPath: { competitionId: string; matchId: string };
};

/** Ada beats Ben. */
export async function createConfirmedMatch(): Promise<LadderWithMatch> {
  const ladder = await createLadder();
  const match = await submitWin(ladder.owner, ladder.competition, ladder.ada.id, ladder.ben.id);
  return { ...ladder, matchPath: { competitionId: ladder.competition.id, matchId: match.id } };
}

/** The member Jonas Weber reports a win over Ada. */
export async function createPendingMatch(): Promise<LadderWithMatch & { member: TestUser }> {
  const ladder = await createLadder({ reportingPolicy: "approval" });
  const member = await addMember(ladder.owner, ladder.competition, "Jonas Weber");
  const match = await submitWin(member, ladder.competition, member.playerId, ladder.ada.id);
  return {
    ...ladder,
    member,
    matchPath: { competitionId: ladder.competition.id, matchId: match.id },
  };
}

export function openMatches(
  { owner, competition }: { owner: TestUser; competition: Competition },
  user = owner,
): Promise<RenderedApp> {
  return renderApp(user, `/competitions/${competition.id}/matches`);
}
