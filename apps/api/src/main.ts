import { createApp } from "./app";
import { createGoogleVerifier } from "./auth/google-verifier";
import { startCleanupJob } from "./cleanup-job";
import { parseConfig, serverConfigSchema } from "./config";
import type { Context } from "./context";
import { connectDatabase } from "./db/connection";
import { startServer, stopServer } from "./http/server";
import { createLogger } from "./logger";
import { createSmtpMailer } from "./mailer";
import { createPostgresRateLimiter, DEFAULT_RATE_LIMITS } from "./rate-limiter";

async function runServer(): Promise<void> {
  const config = parseConfig(serverConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const { database, pool } = connectDatabase(config.DATABASE_URL, logger);
  const context: Context = {
    database,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    googleVerifier:
      config.GOOGLE_CLIENT_IDS.length > 0 ? createGoogleVerifier(config.GOOGLE_CLIENT_IDS) : null,
    rateLimiter: createPostgresRateLimiter(pool, {
      ...DEFAULT_RATE_LIMITS,
      requestsPerAccount: { points: config.RATE_LIMIT_PER_MINUTE, duration: 60 },
    }),
    getCurrentTime: () => new Date(),
  };

  const app = createApp(context, { trustedProxyCount: config.TRUST_PROXY });
  const server = await startServer(app, config.HOST, config.PORT);
  const stopCleanupJob = startCleanupJob(context);
  logger.info({ address: server.address() }, "Server listening");

  const signal = await new Promise((resolve) => {
    process.once("SIGTERM", resolve).once("SIGINT", resolve);
  });
  logger.info({ signal }, "Finishing open requests");
  await Promise.all([stopServer(server), stopCleanupJob()]);
  await pool.end();
}

try {
  await runServer();
} catch (error) {
  createLogger("fatal").fatal({ err: error }, "Server failed");
  process.exitCode = 1;
}
