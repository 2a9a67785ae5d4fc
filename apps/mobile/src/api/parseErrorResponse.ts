import { z } from "zod";
import { ApiError, createFault, type ApiErrorKind } from "./ApiError";

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  detail: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});

const KINDS_BY_STATUS: Record<number, ApiErrorKind> = { 401: "unauthorized", 409: "conflict" };

export function parseErrorResponse(status: number, body: unknown): ApiError {
  if (status >= 500) return createFault("server", `Response has status ${status}`);

  const { data, error } = errorBodySchema.safeParse(body);
  if (error) return createFault("invalidResponse", `Status ${status}: ${z.prettifyError(error)}`);
  return new ApiError({ ...data, status, kind: KINDS_BY_STATUS[status] ?? "refusal" });
}
