import { create } from "zustand";
import { configureClient } from "@/api/configureClient";
import { signOut as revokeSession } from "@/api/generated/sdk.gen";
import type { Session, User } from "@/api/generated/types.gen";
import { clearOfflineCache } from "@/api/offlineCache";
import { queryClient } from "@/api/queryClient";
import type { Services } from "@/services/types";
import { readSession, writeSession } from "./sessionStorage";

type SessionState = {
  isLoaded: boolean;
  session: Session | null;
  /** Why the last session ended, when the user did not simply sign out. */
  endReason: "expired" | "deletionRequested" | null;
};

export const useSessionStore = create<SessionState>(() => ({
  isLoaded: false,
  session: null,
  endReason: null,
}));

export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.session?.user);
  if (!user) throw new Error("useCurrentUser was called without a session");
  return user;
}

function getToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

/** Loads the stored session and stores every change to it. Returns the unsubscribe function. */
export function connectSession({ apiUrl, tokenStorage }: Services): () => void {
  configureClient({ baseUrl: apiUrl, getToken, onSessionRejected: () => endSession("expired") });
  void readSession(tokenStorage).then((session) => {
    useSessionStore.setState({ session, isLoaded: true });
  });
  return useSessionStore.subscribe(({ session }, previous) => {
    if (previous.isLoaded && session !== previous.session) void writeSession(tokenStorage, session);
  });
}

export function startSession(session: Session): void {
  // A write that finished after the previous session ended may have cached its response.
  queryClient.removeQueries();
  useSessionStore.setState({ session, endReason: null });
}

export function updateSessionUser(user: User): void {
  useSessionStore.setState(({ session }) => ({ session: session && { ...session, user } }));
}

export function endSession(endReason: SessionState["endReason"]): void {
  useSessionStore.setState({ session: null, endReason });
  void clearOfflineCache();
}

/** Works offline too: a session that the server was not told about expires on its own. */
export function signOut(): void {
  void revokeSession({ auth: getToken(), throwOnError: false });
  endSession(null);
}
