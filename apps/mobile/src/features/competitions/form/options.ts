import type { Mode, ParamName, ReportingPolicy, SystemName } from "@laurel/core";
import type { RadioOption } from "@/ui/RadioList";
import { SYSTEM_LABELS } from "../labels";

export const SYSTEM_OPTIONS: RadioOption<SystemName>[] = [
  {
    value: "elo",
    label: SYSTEM_LABELS.elo,
    description: "The classic: the winner takes points from the loser.",
  },
  {
    value: "glicko1",
    label: SYSTEM_LABELS.glicko1,
    description: "Newcomers move fast, and regulars settle down.",
  },
  {
    value: "glicko2",
    label: SYSTEM_LABELS.glicko2,
    description: "Like Glicko-1, but also follows swings in form.",
  },
];

export const MODE_OPTIONS: RadioOption<Mode>[] = [
  { value: "individual", label: "Individuals", description: "Each side is one player." },
  {
    value: "team",
    label: "Teams",
    description: "Any line-up. Every player keeps their own rating.",
  },
];

export const REPORTING_POLICY_OPTIONS: RadioOption<ReportingPolicy>[] = [
  { value: "admins", label: "Admins only", description: "Players can look, but not report." },
  {
    value: "approval",
    label: "Players, with approval",
    description: "A result counts once an admin approves it.",
  },
  { value: "open", label: "Players, without approval", description: "A result counts at once." },
];

export const PARAM_TEXTS: Record<
  ParamName,
  { label: string; shortLabel: string; meaning: string }
> = {
  initial: {
    label: "Starting rating",
    shortLabel: "Start",
    meaning: "Where every player begins.",
  },
  k: {
    label: "K-factor",
    shortLabel: "K-factor",
    meaning: "The most that one match can move a rating.",
  },
  initialRd: {
    label: "Starting RD",
    shortLabel: "RD",
    meaning: "How unsure a newcomer’s rating is. Higher moves faster.",
  },
  c: {
    label: "RD growth (c)",
    shortLabel: "Growth",
    meaning: "The doubt added before each match. Higher keeps ratings moving.",
  },
  minRd: { label: "Lowest RD", shortLabel: "Min RD", meaning: "RD never falls below this." },
  initialVol: {
    label: "Starting volatility",
    shortLabel: "Volatility",
    meaning: "How much a newcomer’s form is expected to swing.",
  },
  tau: { label: "Tau", shortLabel: "Tau", meaning: "How quickly volatility can change." },
};
