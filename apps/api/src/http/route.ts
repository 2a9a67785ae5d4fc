import type { Request, Response } from "express";
import type { z } from "zod";
import type { Context } from "../context";
import type { Access } from "./access";
import { getPathId, parseInput, readJsonBody } from "./request-input";

/** What the OpenAPI document says about a route. */
export type RouteDescription = {
  operationId: string;
  summary: string;
  method: "get" | "post" | "patch" | "delete";
  /** With `{name}` placeholders, each of which is a UUID. */
  path: string;
  access: Pick<Access<unknown>, "level">;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Defaults to 200, or to 204 for a route without `response`. */
  status?: 201;
  response?: z.ZodType | "csv";
};

export type Route = RouteDescription & {
  serveRequest(context: Context, request: Request, response: Response): Promise<void>;
};

type HandlerInput<Caller, Query, Body> = {
  context: Context;
  caller: Caller;
  query: Query;
  body: Body;
  getPathId: (name: string) => string;
  /** For a handler that streams its response. */
  response: Response;
};

type RouteDefinition<Caller, Query extends z.ZodObject, Body, Result> = RouteDescription & {
  access: Access<Caller>;
  query?: Query;
  body?: z.ZodType<Body>;
  bodyLimit?: string;
  response?: z.ZodType<Result> | "csv";
  handleRequest(input: HandlerInput<Caller, z.output<Query>, Body>): Promise<NoInfer<Result>>;
};

/** Defines a route once, for authorization, validation, the handler's types and OpenAPI. */
export function defineRoute<Caller, Query extends z.ZodObject, Body, Result = void>(
  definition: RouteDefinition<Caller, Query, Body, Result>,
): Route {
  async function serveRequest(
    context: Context,
    request: Request,
    response: Response,
  ): Promise<void> {
    const caller = await definition.access.authorizeRequest(context, request);
    const query = definition.query && parseInput(definition.query, request.query);
    const body =
      definition.body &&
      parseInput(definition.body, await readJsonBody(request, response, definition.bodyLimit));

    response.status(getSuccessStatus(definition)).set("Cache-Control", "no-store");
    const result = await definition.handleRequest({
      context,
      caller,
      // Without a schema these are undefined, and their types give the handler nothing to read.
      query: query as z.output<Query>,
      body: body as Body,
      getPathId: (name) => getPathId(request, name),
      response,
    });

    // Parsing drops every field that the schema does not name, such as a row's password hash.
    if (typeof definition.response === "object") response.json(definition.response.parse(result));
    else response.end();
  }

  return { ...definition, serveRequest };
}

export function getSuccessStatus(route: RouteDescription): number {
  return route.status ?? (route.response ? 200 : 204);
}
