import { z } from "zod";
import { DEFAULT_RATE_LIMITS } from "./rate-limiter";

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string("is required").regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: "must be an smtp:// or smtps:// URL",
  }),
  MAIL_FROM: z.string("is required").regex(/\S@\S/, "must contain an e-mail address"),
  HOST: z.string().default("127.0.0.1"),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  GOOGLE_CLIENT_IDS: z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .default([]),
  TRUST_PROXY: createIntegerSchema(0, 10).default(0),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1e9).default(
    DEFAULT_RATE_LIMITS.requestsPerAccount.points,
  ),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

/** Reads environment variables. An empty variable counts as unset. */
export function parseConfig<Config>(schema: z.ZodType<Config>, env: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(env).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(
    ({ path, message }) => `${path.join(".")} ${message}`,
  );
  throw new Error(`Invalid configuration: ${descriptions.join("; ")}`);
}

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}
