export type ApiErrorKind =
  | "timeout"
  | "unreachable"
  | "server"
  | "invalidResponse"
  | "unauthorized"
  | "conflict"
  | "refusal";

type ApiErrorFields = {
  kind: ApiErrorKind;
  message: string;
  detail: string;
  status?: number;
  code?: string;
  fieldErrors?: Record<string, string>;
};

/** Any failed API call. `message` is written for users, `detail` for developers. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly kind: ApiErrorKind;
  readonly detail: string;
  readonly status: number | undefined;
  readonly code: string | undefined;
  /** Field path → message. */
  readonly fieldErrors: Record<string, string>;
  /** Whether the same request may succeed when sent again. */
  readonly isRetryable: boolean;

  constructor({ kind, message, detail, status, code, fieldErrors = {} }: ApiErrorFields) {
    super(message);
    this.kind = kind;
    this.detail = detail;
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.isRetryable = status === 429 || (kind !== "refusal" && kind !== "unauthorized");
  }
}

const FAULT_MESSAGES = {
  timeout: "The server took too long to answer.",
  unreachable: "Couldn’t reach the server. Check your connection.",
  server: "Something went wrong on our side.",
  invalidResponse: "The server’s answer couldn’t be read.",
} satisfies Partial<Record<ApiErrorKind, string>>;

/** Creates the error for a failure that comes with no message from the server. */
export function createFault(kind: keyof typeof FAULT_MESSAGES, detail: string): ApiError {
  return new ApiError({ kind, message: FAULT_MESSAGES[kind], detail });
}
