import type { Session } from "@/api/generated/types.gen";
import { zSession } from "@/api/generated/zod.gen";
import type { TokenStorage } from "@/services/types";

const STORAGE_KEY = "session";

export async function readSession(storage: TokenStorage): Promise<Session | null> {
  try {
    const text = await storage.getItem(STORAGE_KEY);
    return text === null ? null : zSession.parse(JSON.parse(text));
  } catch {
    // Android's keystore can lose its key. Signing in again replaces the unreadable value.
    return null;
  }
}

/** The user is stored with the token, so that the app opens without a connection. */
export function writeSession(storage: TokenStorage, session: Session | null): Promise<void> {
  return session
    ? storage.setItem(STORAGE_KEY, JSON.stringify(session))
    : storage.removeItem(STORAGE_KEY);
}
