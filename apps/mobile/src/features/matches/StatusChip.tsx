import type { ReactElement } from "react";
import type { Match, MatchStatus } from "@/api/generated/types.gen";
import { Chip, type ChipTone } from "@/ui/Chip";
import { isWithdrawn } from "./matchTexts";

const appearances: Record<MatchStatus, { label: string; tone: ChipTone }> = {
  pending: { label: "Pending", tone: "accent" },
  confirmed: { label: "Confirmed", tone: "positive" },
  rejected: { label: "Rejected", tone: "neutral" },
  voided: { label: "Voided", tone: "negative" },
};

export function getStatusLabel(match: Match): string {
  return isWithdrawn(match) ? "Withdrawn" : appearances[match.status].label;
}

export function StatusChip({ match }: { match: Match }): ReactElement {
  return <Chip label={getStatusLabel(match)} tone={appearances[match.status].tone} />;
}
