import { dropDatabase } from "../../apps/api/dev/local-database";

export default async function tearDown(): Promise<void> {
  if (process.env.E2E_DATABASE_URL) await dropDatabase(process.env.E2E_DATABASE_URL);
}
