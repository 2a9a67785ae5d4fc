import { getDisplayedChange } from "@laurel/core";
import { formatFirstNames, sortByPlacement } from "@/features/matches/matchTexts";
import { formatCount, formatPercent } from "@/format/numbers";
import type { PreviewSide } from "./computePreview";

type PreviewHighlight = { change: number; caption: string };

// Within this distance of 50%, neither side counts as the favourite.
const EVEN_MARGIN = 0.025;

function getSideChange({ members: [member] }: PreviewSide): number {
  return member ? getDisplayedChange(member.before.rating, member.after.rating) : 0;
}

/** The number on the preview's panel, which is the best-placed side's, and a line about it. */
export function getPreviewHighlight(sides: PreviewSide[]): PreviewHighlight {
  const byGain = [...sides].sort((a, b) => getSideChange(b) - getSideChange(a));
  const side = sortByPlacement(byGain)[0]!;
  const change = getSideChange(side);
  const name = formatFirstNames(side.members);
  const firstSides = sides.filter(({ placement }) => placement === 1);
  const isShared = firstSides.length > 1;

  function getCaption(): string {
    if (side.winProbability === null) {
      if (isShared) {
        const isEqualForAll = firstSides.every((other) => getSideChange(other) === change);
        return isEqualForAll ? "For each of them." : `For ${name}, who gains the most.`;
      }
      return `Ahead of ${formatCount(sides.length - 1, side.members.length > 1 ? "team" : "other")}.`;
    }
    const chance = `the ratings gave ${name} ${formatPercent(side.winProbability)}.`;
    if (Math.abs(side.winProbability - 0.5) < EVEN_MARGIN) return `An even match: ${chance}`;
    if (isShared) return `The underdog gains: ${chance}`;
    return `${side.winProbability < 0.5 ? "An upset" : "As expected"}: ${chance}`;
  }

  return { change, caption: getCaption() };
}
