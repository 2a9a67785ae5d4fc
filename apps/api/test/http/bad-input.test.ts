import fc from "fast-check";
import type supertest from "supertest";
import { describe, expect, it } from "vitest";
import type { ErrorBody } from "../../src/errors";
import {
  createRouteFixture,
  createRouteRequest,
  OPERATIONS,
  PLACEHOLDER_VALUES,
  sendRouteRequest,
  type Operation,
} from "../support/route-requests";

const BAD_TEXTS = [
  "",
  "a\u0000b",
  "x".repeat(5000),
  "'\"\\{,}%",
  "2024-02-30T00:00:00Z",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59-23:59",
  "1e400",
  "9999999999999_9999999999_0",
  "00000000-0000-0000-0000-000000000000",
];

const BAD_VALUES: unknown[] = [
  ...BAD_TEXTS,
  "\ud800",
  undefined,
  null,
  true,
  -1,
  1.5,
  2 ** 31,
  1e308,
  5e-324,
  [],
  [null],
  {},
  ...fc.sample(fc.jsonValue({ stringUnit: "binary" }), { seed: 1, numRuns: 4 }),
];

const MALFORMED_IDS = ["7", "%00", "%E0%A4%A", "null", "'", "x".repeat(5000)];

/** The path of `value` itself and of everything nested in it. */
function listPaths(value: unknown): string[][] {
  const entries = typeof value === "object" && value !== null ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map((path) => [key, ...path]))];
}

function replaceAtPath(root: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = structuredClone(root) as Record<string, unknown>;
  copy[key] = replaceAtPath(copy[key], rest, value);
  return copy;
}

/** The input is either acceptable, or refused with a client error status. */
function expectNoServerError(response: supertest.Response, description: string): void {
  if (response.ok) return;
  const { code, fieldErrors } = response.body as ErrorBody;
  expect([400, 401, 404, 422], description).toContain(response.status);
  if (code === "invalid_input") expect(Object.keys(fieldErrors ?? {}), description).not.toEqual([]);
}

function listOperationsWith(part: "body" | "query"): Operation[] {
  return OPERATIONS.filter((operation) => createRouteRequest(operation, PLACEHOLDER_VALUES)[part]);
}

describe.each(listOperationsWith("body"))("the body of $operationId", (operation) => {
  it("never causes a 500 with a bad value in any field", async () => {
    let fixture = await createRouteFixture();

    for (const path of listPaths(createRouteRequest(operation, fixture.values).body)) {
      for (const value of BAD_VALUES) {
        const request = createRouteRequest(operation, fixture.values);
        const body = replaceAtPath(request.body, path, value);
        const response = await sendRouteRequest(fixture.clients.owner, { ...request, body });

        expectNoServerError(response, `${path.join(".")} = ${JSON.stringify(value)?.slice(0, 40)}`);
        // A match is voided once, so further requests would not reach the database's checks.
        if (response.ok && operation.path.includes("{matchId}")) {
          fixture = await createRouteFixture();
        }
      }
    }
  });
});

describe("with one fixture, since nothing is stored", async () => {
  const { clients, values } = await createRouteFixture();

  describe.each(listOperationsWith("body"))("the body of $operationId", (operation) => {
    const { method, path } = createRouteRequest(operation, values);

    it.each([
      ["truncated JSON", '{"name":', 400],
      ["over 2 MB", JSON.stringify({ name: "x".repeat(2_200_000) }), 413],
      ["nested 20,000 deep", "[".repeat(20_000) + "]".repeat(20_000), 422],
    ])("is refused when it is %s", async (_name, text, expectedStatus) => {
      const { status } = await clients.owner.createRequest(method, path).type("json").send(text);

      expect(status).toBe(expectedStatus);
    });
  });

  it.each(listOperationsWith("query"))(
    "the query of $operationId never causes a 500",
    async (operation) => {
      const request = createRouteRequest(operation, values);

      for (const name of Object.keys(request.query ?? {})) {
        for (const text of BAD_TEXTS) {
          const query = { ...request.query, [name]: text };
          expectNoServerError(
            await sendRouteRequest(clients.owner, { ...request, query }),
            `${name}=${text.slice(0, 40)}`,
          );
        }
        expectNoServerError(
          await sendRouteRequest(clients.owner, request).query(`${name}=1`),
          `${name} repeated`,
        );
      }
    },
  );

  it.each(OPERATIONS.filter(({ path }) => path.includes("{")))(
    "a malformed id in the path of $operationId is refused",
    async (operation) => {
      for (const [placeholder] of operation.path.matchAll(/\{\w+\}/g)) {
        for (const id of MALFORMED_IDS) {
          const request = createRouteRequest(
            { ...operation, path: operation.path.replace(placeholder, id) },
            values,
          );

          const { status } = await sendRouteRequest(clients.owner, request);

          expect([400, 404], `${placeholder} = ${id.slice(0, 40)}`).toContain(status);
        }
      }
    },
  );
});
