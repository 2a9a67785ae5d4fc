import { randomUUID } from "node:crypto";
import { createClient, type Client } from "@/api/generated/client";
import * as api from "@/api/generated/sdk.gen";
import type {
  Competition,
  CompetitionInput,
  Invitation,
  Match,
  MatchInput,
  Player,
  Session,
  User,
} from "@/api/generated/types.gen";

// These create data through the API at TEST_API_URL. The end-to-end tests use them too.

export type TestUser = User & {
  password: string;
  session: Session;
  /** Pass it to any SDK function to call the API as this user. */
  client: Client;
};

export const DEFAULT_PASSWORD = "correct horse battery";

export function getTestApiUrl(): string {
  if (!process.env.TEST_API_URL) throw new Error("TEST_API_URL is unset");
  return process.env.TEST_API_URL;
}

function createApiClient(token?: string): Client {
  const client = createClient({ baseUrl: getTestApiUrl(), auth: token, throwOnError: true });
  client.interceptors.error.use(
    (error, _response, { method, url }) =>
      new Error(
        `${method} ${url} failed: ${error instanceof Error ? error.message : JSON.stringify(error)}`,
      ),
  );
  return client;
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function createUser(
  overrides: { displayName?: string; email?: string; username?: string } = {},
): Promise<TestUser> {
  const body = {
    displayName: "Maya Chen",
    email: createEmail(),
    password: DEFAULT_PASSWORD,
    ...overrides,
  };
  const { data: session } = await api.signUp({ client: createApiClient(), body });
  return {
    ...session.user,
    password: body.password,
    session,
    client: createApiClient(session.token),
  };
}

export async function createCompetition(
  { client }: TestUser,
  overrides: Partial<CompetitionInput> = {},
): Promise<Competition> {
  const { data } = await api.createCompetition({
    client,
    body: {
      name: "Office Table Tennis",
      system: "elo",
      mode: "individual",
      reportingPolicy: "open",
      ...overrides,
    },
  });
  return data;
}

export async function addPlayer(
  { client }: TestUser,
  competition: Competition,
  name: string,
): Promise<Player> {
  const path = { competitionId: competition.id };
  const { data } = await api.addPlayer({ client, path, body: { name } });
  return data;
}

export async function inviteUser(
  { client }: TestUser,
  competition: Competition,
  invitee: TestUser,
  playerId?: string,
): Promise<Invitation> {
  const path = { competitionId: competition.id };
  const body = { emailOrUsername: invitee.email, playerId };
  const { data } = await api.inviteUser({ client, path, body });
  return data;
}

/** Creates a user who has joined `competition`. */
export async function addMember(
  admin: TestUser,
  competition: Competition,
  displayName = "Jonas Weber",
): Promise<TestUser & { playerId: string }> {
  const user = await createUser({ displayName });
  const { client } = user;
  const invitation = await inviteUser(admin, competition, user);
  await api.acceptInvitation({ client, path: { invitationId: invitation.id } });
  const { data } = await api.getCompetition({ client, path: { competitionId: competition.id } });
  return { ...user, playerId: data.playerId };
}

export async function submitMatch(
  { client }: TestUser,
  competition: Competition,
  body: MatchInput,
): Promise<Match> {
  const { data } = await api.submitMatch({ client, path: { competitionId: competition.id }, body });
  return data;
}

export function submitWin(
  user: TestUser,
  competition: Competition,
  winnerId: string,
  loserId: string,
  playedAt?: string,
): Promise<Match> {
  const sides = [
    { playerIds: [winnerId], placement: 1 },
    { playerIds: [loserId], placement: 2 },
  ];
  return submitMatch(user, competition, { sides, playedAt });
}

type Ladder = {
  owner: TestUser;
  competition: Competition;
  ada: Player;
  ben: Player;
};

/** Creates an owner (Maya Chen) and her competition, with the unlinked players Ada and Ben. */
export async function createLadder(overrides: Partial<CompetitionInput> = {}): Promise<Ladder> {
  const owner = await createUser();
  const competition = await createCompetition(owner, overrides);
  const ada = await addPlayer(owner, competition, "Ada");
  const ben = await addPlayer(owner, competition, "Ben");
  return { owner, competition, ada, ben };
}
