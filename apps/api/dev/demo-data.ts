import type { CompetitionSettings } from "../src/competitions/creation";

export const DEMO_PASSWORD = "laurel-demo";

/** Username to display name. Each account's e-mail address is USERNAME@example.com. */
export const DEMO_ACCOUNTS = {
  maya: "Maya Chen",
  priya: "Priya Nair",
  tomas: "Tomás Reyes",
  jonas: "Jonas Weber",
  sofia: "Sofia Rossi",
  ken: "Ken Watanabe",
  ada: "Ada Okafor",
};

export const DEMO_LOGINS = ["maya@example.com (owner)", "jonas@example.com (member)"];

export type DemoUsername = keyof typeof DEMO_ACCOUNTS;

export type DemoCompetition = {
  settings: CompetitionSettings;
  owner: DemoUsername;
  admins: DemoUsername[];
  members: DemoUsername[];
  /** Invited, without an answer yet. */
  invitees: DemoUsername[];
  /** The roster, strongest player first. */
  playerNames: string[];
  /** Plays only in the last few days. */
  newcomerName?: string;
  dayCount: number;
  /** Days of the week with play; 0 is Sunday. */
  weekdays: number[];
  startHour: number;
  maxMatchesPerDay: number;
  sideCounts: number[];
  sideSize: number;
  /** Without it, matches are entered by placement. */
  winningScore?: number;
};

export const DEMO_COMPETITIONS: DemoCompetition[] = [
  {
    settings: {
      name: "Office Table Tennis",
      description: "One game to 11, on the table by the kitchen.",
      system: "glicko2",
      mode: "individual",
      reportingPolicy: "approval",
    },
    owner: "maya",
    admins: ["priya"],
    members: ["tomas", "jonas", "sofia", "ken"],
    invitees: ["ada"],
    playerNames: [
      "Priya Nair",
      "Tomás Reyes",
      "Maya Chen",
      "Ada Okafor",
      "Jonas Weber",
      "Sofia Rossi",
      "Ken Watanabe",
      "Lena Fischer",
      "Omar Haddad",
    ],
    newcomerName: "Ada Okafor",
    dayCount: 120,
    weekdays: [1, 2, 3, 4, 5],
    startHour: 12,
    maxMatchesPerDay: 4,
    sideCounts: [2],
    sideSize: 1,
    winningScore: 11,
  },
  {
    settings: {
      name: "Friday Foosball",
      description: "Two against two, first to 10. No spinning.",
      system: "elo",
      mode: "team",
      reportingPolicy: "open",
    },
    owner: "tomas",
    admins: ["maya"],
    members: ["jonas", "ken", "sofia"],
    invitees: [],
    playerNames: [
      "Maya Chen",
      "Ken Watanabe",
      "Tomás Reyes",
      "Noor Rahman",
      "Sofia Rossi",
      "Jonas Weber",
      "Felix Braun",
      "Iris Novak",
    ],
    dayCount: 150,
    weekdays: [5],
    startHour: 17,
    maxMatchesPerDay: 7,
    sideCounts: [2],
    sideSize: 2,
    winningScore: 10,
  },
  {
    settings: {
      name: "Board Game Night",
      description: "Whatever is on the table on Sunday.",
      system: "glicko1",
      params: { c: 20 },
      mode: "individual",
      reportingPolicy: "admins",
    },
    owner: "sofia",
    admins: [],
    members: ["maya", "jonas", "ada"],
    invitees: [],
    playerNames: [
      "Ada Okafor",
      "Sofia Rossi",
      "Zoë Lindqvist",
      "Jonas Weber",
      "Maya Chen",
      "Mateo Silva",
    ],
    dayCount: 200,
    weekdays: [0],
    startHour: 19,
    maxMatchesPerDay: 2,
    sideCounts: [4, 5, 6],
    sideSize: 1,
  },
  {
    settings: {
      name: "Riverside Chess Club",
      description: "Tuesday rapid, 15 minutes each.",
      system: "elo",
      mode: "individual",
      reportingPolicy: "approval",
    },
    owner: "priya",
    admins: [],
    members: ["ken"],
    invitees: ["maya"],
    playerNames: ["Ken Watanabe", "Priya Nair", "Maya Chen", "Viktor Hale", "Amara Diallo"],
    dayCount: 60,
    weekdays: [2],
    startHour: 18,
    maxMatchesPerDay: 4,
    sideCounts: [2],
    sideSize: 1,
  },
];
