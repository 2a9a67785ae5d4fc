import { Command, InvalidArgumentError } from "commander";
import { DrizzleQueryError } from "drizzle-orm";
import { setAccountRateLimit } from "./accounts/users";
import { databaseConfigSchema, parseConfig } from "./config";
import { connectDatabase, type Connection } from "./db/connection";
import { migrateDatabase } from "./db/migrate";
import { createLogger } from "./logger";
import { rebuildRatings, verifyRatings } from "./ratings/verification";

const program = new Command("laurel").description("Operator commands. They read DATABASE_URL.");

program
  .command("migrate")
  .description("apply the pending database migrations")
  .action(() =>
    withConnection(async ({ pool }) => {
      await migrateDatabase(pool);
      console.log("The database is up to date");
    }),
  );

program
  .command("verify-ratings <competitionId>")
  .description("compare the stored ratings with a fresh replay; exits with 1 if they differ")
  .action((competitionId: string) =>
    withConnection(async ({ database }) => {
      const { matchCount, differenceCount, examples } = await verifyRatings(
        database,
        competitionId,
      );
      for (const example of examples) console.log(example);
      console.log(`Replayed ${matchCount} matches and found ${differenceCount} differences`);
      if (differenceCount > 0) process.exitCode = 1;
    }),
  );

program
  .command("rebuild-ratings <competitionId>")
  .description("replace the stored ratings with a fresh replay")
  .action((competitionId: string) =>
    withConnection(async ({ database }) => {
      await rebuildRatings(database, competitionId);
      console.log(`Rebuilt the ratings of competition ${competitionId}`);
    }),
  );

program
  .command("set-rate-limit")
  .description("set an account's request limit")
  .argument("<email>", "the account's e-mail address")
  .argument("<limit>", 'requests per minute, or "default"', parseRateLimit)
  .action((email: string, limit: number | "default") =>
    withConnection(async ({ database }) => {
      await setAccountRateLimit(database, email, limit === "default" ? null : limit);
      console.log(`Requests per minute for ${email}: ${limit}`);
    }),
  );

function parseRateLimit(text: string): number | "default" {
  if (text === "default") return text;
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Expected an integer from 1 to 999999999, or "default".');
}

async function withConnection(run: (connection: Connection) => Promise<void>): Promise<void> {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const connection = connectDatabase(DATABASE_URL, createLogger("error"));
  try {
    await run(connection);
  } finally {
    await connection.pool.end();
  }
}

try {
  await program.parseAsync();
} catch (error) {
  program.error(String(error instanceof DrizzleQueryError ? error.cause : error));
}
