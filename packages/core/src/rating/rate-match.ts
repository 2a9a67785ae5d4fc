import { createComposite, toCompetitor } from "./composite";
import type { Competitor, Pairing, RatingState, RatingSystem } from "./types";

export type SideState = { placement: number; members: readonly RatingState[] };

type Team = { placement: number; members: Competitor[]; composite: Competitor };

/** Rates one match as one rating period. Returns the new states, indexed by side and member. */
export function rateMatch(system: RatingSystem, sides: readonly SideState[]): RatingState[][] {
  const teams = sides.map((side) => createTeam(system, side));
  // A canonical order makes the floating-point sums independent of the order of `sides`.
  const sortedTeams = [...teams].sort(compareTeams);

  return teams.map((team) => {
    const pairings = getPairings(team, sortedTeams);
    const teamUpdate = system.computeUpdate(team.composite, pairings);
    return team.members.map((member) => {
      const { rd, vol } =
        member === team.composite ? teamUpdate : system.computeUpdate(member, pairings);
      return { rating: member.rating + teamUpdate.delta, rd, vol };
    });
  });
}

function createTeam(system: RatingSystem, side: SideState): Team {
  const members = side.members.map((state) => {
    const { rating, rd, vol } = toCompetitor(state);
    return { rating, rd: system.inflateRd(rd), vol };
  });
  return { placement: side.placement, members, composite: createComposite(members) };
}

function compareTeams(a: Team, b: Team): number {
  return (
    a.placement - b.placement ||
    a.composite.rating - b.composite.rating ||
    a.composite.rd - b.composite.rd
  );
}

function getPairings(team: Team, teams: readonly Team[]): Pairing[] {
  return teams
    .filter((other) => other !== team)
    .map((other) => ({ opponent: other.composite, score: getScore(team, other) }));
}

function getScore(team: Team, opponent: Team): number {
  if (team.placement === opponent.placement) return 0.5;
  return team.placement < opponent.placement ? 1 : 0;
}
