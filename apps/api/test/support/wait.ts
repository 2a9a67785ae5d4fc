import { vi } from "vitest";

/** Polls until `getValue` returns a truthy value. The timeout only ends a test that has failed. */
export function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
): Promise<Exclude<Value, false | "" | 0 | null | undefined>> {
  return vi.waitUntil(getValue, { timeout: 30_000, interval: 10 });
}
