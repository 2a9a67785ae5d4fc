import { signUp } from "../src/auth/password-sign-in";
import { createCompetition } from "../src/competitions/creation";
import { getMembership, type Membership } from "../src/competitions/membership";
import type { Context } from "../src/context";
import type { UserRow } from "../src/db/schema";
import { addMilliseconds, MINUTE_MS } from "../src/durations";
import { acceptInvitation } from "../src/invitations/responses";
import { inviteUser } from "../src/invitations/sending";
import { submitMatch } from "../src/matches/submission";
import { voidMatch } from "../src/matches/transitions";
import { addPlayer, updatePlayer } from "../src/players/management";
import { DEMO_ACCOUNTS, DEMO_COMPETITIONS, DEMO_PASSWORD, type DemoCompetition } from "./demo-data";
import { generateMatches } from "./demo-matches";
import { createRandom } from "./random";

type Accounts = ReadonlyMap<string, UserRow>;

const VOID_REASONS = ["Scores were swapped", "Entered twice", "That was a warm-up game"];
const VOID_INTERVAL = 37;

export async function seedDemoData(context: Context): Promise<void> {
  const accounts = new Map<string, UserRow>();
  for (const [username, displayName] of Object.entries(DEMO_ACCOUNTS)) {
    const email = `${username}@example.com`;
    const { user } = await signUp(context, {
      email,
      username,
      displayName,
      password: DEMO_PASSWORD,
    });
    accounts.set(username, user);
  }
  for (const demo of DEMO_COMPETITIONS) await seedCompetition(context, accounts, demo);
}

async function seedCompetition(
  context: Context,
  accounts: Accounts,
  demo: DemoCompetition,
): Promise<void> {
  const { id: competitionId } = await createCompetition(
    context,
    accounts.get(demo.owner)!,
    demo.settings,
  );

  function getMembershipOf(username: string): Promise<Membership> {
    const userId = accounts.get(username)!.id;
    return getMembership(context.database, { competitionId, userId, requiredRole: "member" });
  }

  const owner = await getMembershipOf(demo.owner);
  const playerIds = await seedRoster(context, accounts, demo, owner);
  const admins = await Promise.all([demo.owner, ...demo.admins].map(getMembershipOf));
  await seedHistory(context, demo, admins, playerIds);

  if (demo.settings.reportingPolicy === "approval") {
    const member = await getMembershipOf(demo.members.at(-1)!);
    const scores = demo.winningScore ? [demo.winningScore, 7] : [1, 0];
    const sides = [member, owner].map(({ player }, index) => ({
      playerIds: [player.id],
      score: scores[index],
    }));
    await submitMatch(context, member, { sides });
  }
}

/** Returns the player ids in the order of `demo.playerNames`. */
async function seedRoster(
  context: Context,
  accounts: Accounts,
  demo: DemoCompetition,
  owner: Membership,
): Promise<string[]> {
  const playerIds = new Map([[DEMO_ACCOUNTS[demo.owner], owner.player.id]]);
  for (const name of demo.playerNames) {
    if (!playerIds.has(name)) {
      playerIds.set(name, (await addPlayer(context.database, owner, name)).id);
    }
  }

  for (const username of [...demo.admins, ...demo.members, ...demo.invitees]) {
    const playerId = playerIds.get(DEMO_ACCOUNTS[username])!;
    const invitation = await inviteUser(context, owner, { emailOrUsername: username, playerId });
    if (!demo.invitees.includes(username)) {
      await acceptInvitation(context.database, accounts.get(username)!, invitation.id);
    }
    if (demo.admins.includes(username)) {
      await updatePlayer(context.database, owner, playerId, { role: "admin" });
    }
  }
  return demo.playerNames.map((name) => playerIds.get(name)!);
}

async function seedHistory(
  context: Context,
  demo: DemoCompetition,
  admins: Membership[],
  playerIds: string[],
): Promise<void> {
  const random = createRandom(demo.dayCount);
  const matches = generateMatches(demo, playerIds, context.getCurrentTime(), random);
  for (const [index, input] of matches.entries()) {
    const admin = admins[random.getInteger(admins.length)]!;
    const pastContext = {
      ...context,
      getCurrentTime: () => addMilliseconds(input.playedAt, MINUTE_MS),
    };
    const match = await submitMatch(pastContext, admin, input);
    if ((matches.length - index) % VOID_INTERVAL === 3) {
      await voidMatch(pastContext, admin, match.id, VOID_REASONS[index % VOID_REASONS.length]!);
    }
  }
}
