import type { ValidationIssue } from "@laurel/core";

export type ErrorBody = {
  code: string;
  /** Shown to users. */
  message: string;
  /** Technical English that names the parameters and values, secrets excepted. */
  detail: string;
  /** Field path to text that is shown to users. */
  fieldErrors?: Record<string, string>;
};

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
    readonly headers: Record<string, string> = {},
  ) {
    super(body.detail);
  }
}

const MAX_REPORTED_ISSUES = 50;

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError(404, {
    code: `${resourceName}_not_found`,
    message: `This ${resourceName} is no longer available`,
    detail: `No ${resourceName} with id ${id} is visible to the caller`,
  });
}

export function createForbiddenError(message: string, detail: string): ApiError {
  return new ApiError(403, { code: "forbidden", message, detail });
}

/** A 422. With `field`, the app shows `message` beside that field. */
export function createRefusalError({ field, ...body }: ErrorBody & { field?: string }): ApiError {
  return new ApiError(422, field ? { ...body, fieldErrors: { [field]: body.message } } : body);
}

export function createValidationError(issues: readonly ValidationIssue[]): ApiError {
  const reportedIssues = issues.slice(0, MAX_REPORTED_ISSUES);
  const fieldErrors: Record<string, string> = {};
  for (const { path, message } of reportedIssues) fieldErrors[path] ??= message;
  const descriptions = reportedIssues.map(({ path, message }) => `${path} (${message})`);
  return new ApiError(422, {
    code: "invalid_input",
    message: issues[0]?.message ?? "Check what you entered",
    detail: `Invalid fields: ${descriptions.join(", ")}`,
    fieldErrors,
  });
}
