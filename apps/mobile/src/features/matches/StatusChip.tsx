import type { ReactElement } from "react";
import type { Match, MatchStatus } from "@/api/generated/types.gen";
import { Chip, type ChipTone } from "@/ui/Chip";
import { getStatusLabel } from "./matchTexts";

const STATUS_TONES: Record<MatchStatus, ChipTone> = {
  pending: "accent",
  confirmed: "positive",
  rejected: "neutral",
  voided: "negative",
};

export function StatusChip({ match }: { match: Match }): ReactElement {
  return <Chip label={getStatusLabel(match)} tone={STATUS_TONES[match.status]} />;
}
