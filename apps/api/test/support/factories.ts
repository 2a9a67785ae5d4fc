import { randomBytes } from "node:crypto";
import { createUser } from "../../src/accounts/users";
import { hashSecret } from "../../src/auth/secrets";
import { startSession } from "../../src/auth/sessions";
import { Client } from "./client";
import { CompetitionClient } from "./competition-client";
import { anonymous, context } from "./server";
import type { Competition, CompetitionInput } from "./types";

export type Account = { id: string; email: string; username: string; client: Client };

/** A competition's owner and the ids of its unlinked players A, B, C and D. */
export type League = { owner: CompetitionClient; a: string; b: string; c: string; d: string };

export const PASSWORD = "correct horse battery";
export const COMPETITION_INPUT: CompetitionInput = {
  name: "Office ladder",
  system: "elo",
  mode: "individual",
  reportingPolicy: "open",
};

// Hashed once, because argon2 is slow by design.
const passwordHash = await hashSecret(PASSWORD);

export function createUsername(): string {
  return `user${randomBytes(6).toString("hex")}`;
}

export function createEmail(): string {
  return `${createUsername()}@example.com`;
}

export async function createAccount(displayName = "Maya"): Promise<Account> {
  const user = await createUser(context, {
    email: createEmail(),
    username: createUsername(),
    displayName,
    passwordHash,
  });
  const { token } = await startSession(context, user);
  return {
    id: user.id,
    email: user.email,
    username: user.username,
    client: new Client(anonymous.serverUrl, token),
  };
}

/** Without `account`, the owner is a new user called Owner. */
export async function createCompetition(
  input: Partial<CompetitionInput> = {},
  account?: Account,
): Promise<CompetitionClient> {
  const { client } = account ?? (await createAccount("Owner"));
  const { id, playerId } = await client.sendRequest<Competition>("post", "/v1/competitions", {
    ...COMPETITION_INPUT,
    ...input,
  });
  return new CompetitionClient(client, id, playerId);
}

export async function createLeague(input: Partial<CompetitionInput> = {}): Promise<League> {
  const owner = await createCompetition(input);
  return {
    owner,
    a: (await owner.addPlayer("A")).id,
    b: (await owner.addPlayer("B")).id,
    c: (await owner.addPlayer("C")).id,
    d: (await owner.addPlayer("D")).id,
  };
}

export async function addPlayers(owner: CompetitionClient, playerCount: number): Promise<string[]> {
  const playerIds = [];
  for (let number = 1; number <= playerCount; number++) {
    playerIds.push((await owner.addPlayer(`Player ${number}`)).id);
  }
  return playerIds;
}

/** Without `account`, the member is a new user called Member. */
export async function addMember(
  owner: CompetitionClient,
  account?: Account,
): Promise<CompetitionClient> {
  const { client, email } = account ?? (await createAccount("Member"));
  const invitation = await owner.inviteUser(email);
  const { playerId } = await client.closeInvitation(invitation.id, "accept");
  return new CompetitionClient(client, owner.competitionId, playerId!);
}

export async function addAdmin(owner: CompetitionClient): Promise<CompetitionClient> {
  const admin = await addMember(owner, await createAccount("Admin"));
  await owner.updatePlayer(admin.playerId, { role: "admin" });
  return admin;
}
