import { expect, it } from "vitest";
import { parseConfig, serverConfigSchema } from "../../src/config";

const REQUIRED_ENV = {
  DATABASE_URL: "postgres://localhost/laurel",
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "Laurel <laurel@example.com>",
};

it("has defaults for the optional variables, also when they are empty", () => {
  expect(parseConfig(serverConfigSchema, { ...REQUIRED_ENV, PORT: "" })).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 3000,
    GOOGLE_CLIENT_IDS: [],
    TRUST_PROXY: 0,
    RATE_LIMIT_PER_MINUTE: 600,
  });
});

it("splits GOOGLE_CLIENT_IDS at commas", () => {
  const config = parseConfig(serverConfigSchema, {
    ...REQUIRED_ENV,
    GOOGLE_CLIENT_IDS: "web, ios",
  });

  expect(config.GOOGLE_CLIENT_IDS).toEqual(["web", "ios"]);
});

it.each([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "mysql://localhost/laurel"],
  ["SMTP_URL", undefined],
  ["SMTP_URL", "https://localhost"],
  ["SMTP_URL", "smtp:localhost"],
  ["MAIL_FROM", undefined],
  ["MAIL_FROM", "Laurel"],
  ["PORT", "65536"],
  ["TRUST_PROXY", "true"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["LOG_LEVEL", "verbose"],
])("names %s when it is %j", (name, value) => {
  expect(() => parseConfig(serverConfigSchema, { ...REQUIRED_ENV, [name]: value })).toThrow(name);
});

it("does not quote an invalid URL, which may hold a password", () => {
  const env = { ...REQUIRED_ENV, DATABASE_URL: "mysql://laurel:hunter22@localhost" };

  expect(() => parseConfig(serverConfigSchema, env)).toThrow(
    /^Invalid configuration: DATABASE_URL must be a postgres:\/\/ URL$/,
  );
});
