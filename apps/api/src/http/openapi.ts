import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponseObject,
} from "zod-openapi";
import { pathIdSchema } from "./request-input";
import { getSuccessStatus, type RouteDescription } from "./route";

const errorSchema = z
  .object({
    code: z.string(),
    message: z.string().describe("Text for users."),
    detail: z.string().describe("Text for developers."),
    fieldErrors: z
      .record(z.string(), z.string())
      .optional()
      .describe("Field path to text for users."),
  })
  .meta({ id: "ErrorBody" });

const ACCESS_DESCRIPTIONS = {
  public: "Needs no session.",
  user: "Needs a session.",
  member: "For members of the competition.",
  admin: "For the competition's admins and owner.",
  owner: "For the competition's owner.",
};

export function createOpenApiDocument(routes: readonly RouteDescription[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Laurel API", version: "1.0.0" },
    components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    paths,
  });
}

function describeOperation(route: RouteDescription): ZodOpenApiOperationObject {
  const pathIdNames = route.path.match(/(?<=\{)\w+/g) ?? [];
  const path = z.object(Object.fromEntries(pathIdNames.map((name) => [name, pathIdSchema])));
  return {
    operationId: route.operationId,
    summary: route.summary,
    description: ACCESS_DESCRIPTIONS[route.access.level],
    security: route.access.level === "public" ? [] : [{ session: [] }],
    requestParams: { path, ...(route.query && { query: route.query }) },
    ...(route.body && { requestBody: { required: true, content: describeJson(route.body) } }),
    responses: {
      [getSuccessStatus(route)]: describeSuccess(route),
      default: { description: "Error", content: describeJson(errorSchema) },
    },
  };
}

function describeSuccess({ response }: RouteDescription): ZodOpenApiResponseObject {
  if (!response) return { description: "Done" };
  if (response === "csv") {
    return { description: "A CSV file", content: { "text/csv": { schema: z.string() } } };
  }
  return { description: "Success", content: describeJson(response) };
}

function describeJson(schema: z.ZodType): { "application/json": { schema: z.ZodType } } {
  return { "application/json": { schema } };
}
