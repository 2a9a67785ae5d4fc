import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import { z } from "zod";
import { createNotFoundError, createValidationError } from "../errors";

const DEFAULT_BODY_LIMIT = "100kb";

// More than the largest valid batch holds. Validation time grows with the number of elements.
const MAX_ARRAY_ELEMENTS = 25_000;

export const pathIdSchema = z.guid().toLowerCase();

/** Reads a path parameter such as "matchId". A malformed id names nothing, so it is a 404. */
export function getPathId(request: Request, name: string): string {
  const value = request.params[name];
  const result = pathIdSchema.safeParse(value);
  if (!result.success) throw createNotFoundError(name.replace(/Id$/, ""), JSON.stringify(value));
  return result.data;
}

export async function readJsonBody(
  request: Request,
  response: Response,
  limit = DEFAULT_BODY_LIMIT,
): Promise<unknown> {
  // Every body is JSON, also from a client that names another content type, as curl does.
  await promisify(express.json({ limit, type: () => true }))(request, response);
  const body: unknown = request.body ?? {};
  if (countArrayElements(body) > MAX_ARRAY_ELEMENTS) {
    throw createValidationError([{ path: "body", message: "This request holds too many items" }]);
  }
  return body;
}

export function parseInput<Input>(schema: z.ZodType<Input>, value: unknown): Input {
  const result = schema.safeParse(value, {
    error: (issue) => (issue.input === undefined ? "This is required" : undefined),
  });
  if (result.success) return result.data;
  throw createValidationError(
    result.error.issues.map(({ path, message }) => ({ path: path.join(".") || "body", message })),
  );
}

// Iterative, because a small body can nest deeper than the call stack allows.
function countArrayElements(root: unknown): number {
  let elementCount = 0;
  const stack = [root];
  while (stack.length > 0 && elementCount <= MAX_ARRAY_ELEMENTS) {
    const value = stack.pop();
    if (typeof value !== "object" || value === null) continue;
    if (Array.isArray(value)) elementCount += value.length;
    for (const child of Object.values(value)) stack.push(child);
  }
  return elementCount;
}
