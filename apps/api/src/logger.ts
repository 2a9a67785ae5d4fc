import { DrizzleQueryError } from "drizzle-orm";
import { pino, stdSerializers, type DestinationStream, type Level, type Logger } from "pino";

export function createLogger(level: Level | "silent", destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

// Drizzle puts a query's parameters in its message, and pg puts row values in `detail`.
function serializeError(error: Error): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, cause: error.cause && serializeError(error.cause) };
  }
  const { type, message, stack } = stdSerializers.err(error);
  return { type, message, stack, code: "code" in error ? error.code : undefined };
}
