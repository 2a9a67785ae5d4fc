import { lt } from "drizzle-orm";
import { deleteDueAccounts } from "./accounts/deletion";
import type { Context } from "./context";
import { passwordResetCodes, sessions } from "./db/schema";
import { HOUR_MS } from "./durations";

/** Deletes due accounts and expired credentials. Several instances may run it at once. */
export async function runCleanup(context: Context): Promise<void> {
  const now = context.getCurrentTime();
  await context.database.delete(sessions).where(lt(sessions.expiresAt, now));
  await context.database.delete(passwordResetCodes).where(lt(passwordResetCodes.expiresAt, now));
  await deleteDueAccounts(context);
}

/** Runs the cleanup now and every hour. The returned function stops it after the current run. */
export function startCleanupJob(context: Context): () => Promise<void> {
  let currentRun = Promise.resolve();

  function scheduleRun(): void {
    currentRun = currentRun
      .then(() => runCleanup(context))
      .catch((error: unknown) => context.logger.error({ err: error }, "Cleanup failed"));
  }

  scheduleRun();
  const timer = setInterval(scheduleRun, HOUR_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
