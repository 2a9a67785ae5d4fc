import { describe, expect, it } from "vitest";
import { routes } from "../../src/routes";
import type { ErrorBody } from "../../src/errors";
import {
  createRouteFixture,
  createRouteRequest,
  OPERATIONS,
  PLACEHOLDER_VALUES,
  sendRouteRequest,
} from "../support/route-requests";
import { CALLERS, ROUTE_TABLE } from "../support/route-table";

const NESTED_ID_NAMES = ["playerId", "unlinkedPlayerId", "matchId", "pendingMatchId"] as const;

function getSortedIds(operations: readonly { operationId: string }[]): string[] {
  return operations.map(({ operationId }) => operationId).sort();
}

it("has a row for every route of openapi.json", () => {
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(getSortedIds(OPERATIONS));
});

it("finds every route of the server in openapi.json", () => {
  expect(getSortedIds(OPERATIONS)).toEqual(getSortedIds(routes));
});

describe("each caller gets the status of the table", () => {
  it.each(OPERATIONS)("$operationId", async (operation) => {
    let fixture;
    const statuses: Record<string, number> = {};

    for (const caller of CALLERS) {
      fixture ??= await createRouteFixture();
      const request = createRouteRequest(operation, fixture.values);
      const response = await sendRouteRequest(fixture.clients[caller], request);
      statuses[caller] = response.status;
      // A successful write in the competition would change what the next caller may do.
      if (response.ok && operation.method !== "get" && operation.path.includes("{")) {
        fixture = undefined;
      }
    }

    const expectedStatuses = ROUTE_TABLE[operation.operationId]?.statuses;
    expect(statuses).toEqual(
      Object.fromEntries(CALLERS.map((caller, index) => [caller, expectedStatuses?.[index]])),
    );
  });
});

describe("an owner cannot use another competition's id", async () => {
  const [fixture, otherFixture] = [await createRouteFixture(), await createRouteFixture()];
  const cases = OPERATIONS.flatMap((operation) => {
    const requestText = JSON.stringify(createRouteRequest(operation, PLACEHOLDER_VALUES));
    return [...NESTED_ID_NAMES, "competitionId" as const, "invitationId" as const]
      .filter((idName) => requestText.includes(PLACEHOLDER_VALUES[idName]))
      .map((idName) => ({ ...operation, idName }));
  });

  it.each(cases)("$operationId with a foreign $idName", async ({ idName, ...operation }) => {
    const request = createRouteRequest(operation, {
      ...fixture.values,
      [idName]: otherFixture.values[idName],
    });

    const response = await sendRouteRequest(fixture.clients.owner, request);

    // A match's participants are fields of a form, so there the refusal is a field error.
    const { code, fieldErrors = {} } = response.body as ErrorBody;
    expect(`${response.status} ${code} ${Object.keys(fieldErrors).join()}`).toMatch(
      /^404 \w+_not_found|^422 invalid_input .*playerIds$/,
    );
  });
});
