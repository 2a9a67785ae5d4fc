import { expect, it } from "vitest";
import openApiDocument from "../../openapi.json" with { type: "json" };
import { expectError } from "../support/assertions";
import { COMPETITION_INPUT, createAccount, createLeague } from "../support/factories";
import { createWin } from "../support/match-inputs";
import { anonymous } from "../support/server";

it("serves the committed OpenAPI document", async () => {
  expect(await anonymous.sendRequest("get", "/openapi.json")).toEqual(openApiDocument);
});

it("answers an unknown route with a JSON error", async () => {
  await expectError(anonymous.sendRequest("get", "/v1/unknown"), 404, "route_not_found");
});

it.each(["/health", "/v1/me"])("sends HSTS for at least a year with %s", async (path) => {
  const response = await anonymous.createRequest("get", path);

  const maxAge = /max-age=(\d+)/.exec(response.get("Strict-Transport-Security") ?? "")?.[1];
  expect(Number(maxAge)).toBeGreaterThanOrEqual(31_536_000);
});

it("keeps a user's data out of caches", async () => {
  const { client } = await createAccount();

  const response = await client.createRequest("get", "/v1/me");

  expect(response.get("Cache-Control")).toBe("no-store");
});

it("reads JSON that is sent with a form's content type, as curl sends it", async () => {
  const { client } = await createAccount();

  const { status } = await client
    .createRequest("post", "/v1/competitions")
    .type("form")
    .send(JSON.stringify(COMPETITION_INPUT));

  expect(status).toBe(201);
});

it("refuses a body that is not in its declared encoding", async () => {
  const { status } = await anonymous
    .createRequest("post", "/v1/auth/sign-in")
    .set("Content-Encoding", "gzip")
    .send({});

  expect(status).toBe(400);
});

it("limits a body to 100 kB", async () => {
  const { owner, a, b } = await createLeague();
  const body = { ...createWin(a, b), padding: "x".repeat(103_000) };

  await expectError(owner.submitMatch(body), 413, "body_too_large");
});

it("refuses a batch of 500,000 empty items without listing an error for each", async () => {
  const { owner } = await createLeague();
  const matches = Array.from({ length: 500_000 }, () => ({}));

  const { status, text } = await owner
    .createRequest("post", `${owner.path}/matches/batch`)
    .send({ matches });

  expect(status).toBe(422);
  expect(text.length).toBeLessThan(10_000);
});

it("does not quote a malformed body, which may hold a password", async () => {
  const { text } = await anonymous
    .createRequest("post", "/v1/auth/sign-in")
    .type("json")
    .send('{"password":hunter22}');

  expect(text).not.toContain("hunter22");
});
